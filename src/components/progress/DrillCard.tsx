import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { useIsPro } from '@/hooks/useAccess';
import { useStartDrill } from '@/hooks/useStartDrill';
import type { Score } from '@/utils/music/types';
import { generateDrill } from '@/utils/progress/generateDrill';
import type { LocationStatistics } from '@/utils/progress/intonation';
import { describePitchTendency, type Finding } from '@/utils/progress/findingText';

import { FindingCard } from './FindingCard';

interface DrillCardProps {
  locations: LocationStatistics[];
  /** YYYY-MM-DD. */
  today: string;
}

const NO_TENDENCY: Finding = {
  title: 'Work on your least steady notes',
  detail: 'So far no finger clearly runs sharp or flat.',
};

const NO_DRILL: Finding = {
  title: 'More playing is needed',
  detail:
    'After a few practice sessions with fingered notes, Endpin writes a daily drill around your weakest ones.',
};

export function DrillCard({ locations, today }: DrillCardProps): ReactElement {
  const drill = useMemo(() => generateDrill(locations, today), [locations, today]);
  if (!drill) {
    return <FindingCard icon={Target} finding={NO_DRILL} />;
  }
  return <DrillOffer drill={drill} finding={describePitchTendency(locations) ?? NO_TENDENCY} />;
}

function DrillOffer({ drill, finding }: { drill: Score; finding: Finding }): ReactElement {
  const isPro = useIsPro();
  const { status, startDrill } = useStartDrill(drill);
  return (
    <>
      <HeroCard overline="Today’s drill · 2 min" {...finding}>
        <Button
          variant="onHero"
          label={isPro ? 'Start drill' : 'Unlock with Pro'}
          icon={isPro ? undefined : Lock}
          isLoading={status === 'saving'}
          onPress={startDrill}
        />
      </HeroCard>
      {status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn’t save today’s drill. Free some space on your phone, then try again."
        />
      )}
    </>
  );
}
