import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PracticeSession } from '@/utils/assessment/types';
import type { Score } from '@/utils/music/types';
import {
  describeMistunedStrings,
  describeTimingTendency,
  type Finding,
} from '@/utils/progress/findingText';
import { generateDrill } from '@/utils/progress/generateDrill';
import { createProgressReport, PROGRESS_DAY_COUNT } from '@/utils/progress/progressReport';

import { Notice } from '../ui/Notice';
import { AccuracyTrendCard } from './AccuracyTrendCard';
import { DrillCard } from './DrillCard';
import { FindingCard } from './FindingCard';
import { IntonationCard } from './IntonationCard';
import { PracticeTimeCard } from './PracticeTimeCard';

interface ProgressOverviewProps {
  recentSessions: readonly PracticeSession[];
  /** YYYY-MM-DD. */
  today: string;
  /** Today's drill, once it has been started. It then stays the same all day. */
  storedDrill: Score | null;
}

const NO_RECENT_PRACTICE: Finding = {
  title: `No practice in the last ${PROGRESS_DAY_COUNT} days`,
  detail: 'Play a lesson or a piece, and your map and trends will start again.',
};

export function ProgressOverview({
  recentSessions,
  today,
  storedDrill,
}: ProgressOverviewProps): ReactElement {
  const router = useRouter();
  const { locations, mistunedStrings, timingTendency, dailyTotals } = useMemo(
    () => createProgressReport(recentSessions, today),
    [recentSessions, today],
  );
  const drill = useMemo(
    () => storedDrill ?? generateDrill(locations, today),
    [storedDrill, locations, today],
  );
  if (recentSessions.length === 0) {
    return <FindingCard icon={CalendarDays} finding={NO_RECENT_PRACTICE} />;
  }

  return (
    <View style={styles.cards}>
      <IntonationCard locations={locations} />
      <DrillCard drill={drill} />
      {mistunedStrings.length > 0 && (
        <Notice
          icon={Gauge}
          message={describeMistunedStrings(mistunedStrings)}
          action={{ label: 'Tune', onPress: () => router.navigate('/tune') }}
        />
      )}
      <AccuracyTrendCard title="Pitch accuracy" days={dailyTotals} field="pitchAccuracy" />
      <AccuracyTrendCard title="Timing accuracy" days={dailyTotals} field="timingAccuracy" />
      <FindingCard icon={Timer} finding={describeTimingTendency(timingTendency)} />
      <PracticeTimeCard days={dailyTotals} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cards: { gap: theme.spacing.md },
}));
