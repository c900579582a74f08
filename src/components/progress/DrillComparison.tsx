import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useRecentSessions } from '@/hooks/progress/useRecentSessions';
import type { PracticeSession } from '@/utils/assessment/types';
import { compareDrill, selectBaselineSessions } from '@/utils/progress/drillComparison';
import { isDrillId } from '@/utils/progress/generateDrill';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { ComparisonChart } from './ComparisonChart';

interface DrillComparisonProps {
  session: PracticeSession;
}

/** Compares a drill with the 30 days before it. Renders nothing for any other practice session. */
export function DrillComparison({ session }: DrillComparisonProps): ReactElement | null {
  if (!isDrillId(session.scoreId)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary" role="heading">
        Before and after
      </AppText>
      <ComparisonList session={session} />
    </Card>
  );
}

function ComparisonList({ session }: DrillComparisonProps): ReactElement {
  const earlierSessions = useRecentSessions(session.localDate, session.startedAt);
  const loadedSessions =
    earlierSessions.status === 'loaded' ? earlierSessions.value.sessions : null;
  const comparisons = useMemo(
    () =>
      loadedSessions &&
      compareDrill(session, selectBaselineSessions(loadedSessions, session.scoreId)),
    [session, loadedSessions],
  );

  if (earlierSessions.status === 'failed') {
    const action = { label: 'Try again', onPress: earlierSessions.retry };
    return <Notice tone="error" message="Couldn’t load your earlier practice." action={action} />;
  }
  if (!comparisons) {
    return <Spinner />;
  }
  return (
    <>
      {comparisons.map((comparison) => (
        <ComparisonChart
          key={`${comparison.before.string}-${comparison.before.midi}`}
          comparison={comparison}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {comparisons.length > 0
          ? 'Typical cents off, against your previous 30 days. The green band is in tune.'
          : 'Too few of the drill’s notes were heard to compare. Play it through to the end.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
}));
