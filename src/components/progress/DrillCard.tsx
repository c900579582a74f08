import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { useStartDrill } from '@/hooks/progress/useStartDrill';
import type { Score } from '@/utils/music/types';
import type { Finding } from '@/utils/progress/findingText';

import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Notice } from '../ui/Notice';
import { FindingCard } from './FindingCard';

const NO_DRILL: Finding = {
  title: 'More playing is needed',
  detail:
    'After a few practice sessions with fingered notes, Endpin writes a daily drill around your weakest ones.',
};

export function DrillCard({ drill }: { drill: Score | null }): ReactElement {
  return drill ? <DrillOffer drill={drill} /> : <FindingCard icon={Target} finding={NO_DRILL} />;
}

function DrillOffer({ drill }: { drill: Score }): ReactElement {
  const isPro = useIsPro();
  const { isSaving, hasFailed, startDrill } = useStartDrill(drill);
  return (
    <>
      {hasFailed && (
        <Notice
          tone="error"
          message="Couldn’t save today’s drill. Free some space on your phone, then try again."
        />
      )}
      <HeroCard
        overline="Today’s drill · 2 min"
        title={drill.description ?? drill.title}
        detail={drill.advice}
      >
        <Button
          variant="onHero"
          label={isPro ? 'Start drill' : 'Unlock with Pro'}
          icon={isPro ? undefined : Lock}
          isLoading={isSaving}
          onPress={startDrill}
        />
      </HeroCard>
    </>
  );
}
