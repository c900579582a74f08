import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { ColorName } from '@/components/ui/theme';
import { useRecentSessions } from '@/hooks/useRecentSessions';
import type { PracticeSession } from '@/utils/assessment/types';
import { compareDrill, type LocationComparison } from '@/utils/progress/drillComparison';
import { isDrillId } from '@/utils/progress/generateDrill';
import type { LocationStatistics } from '@/utils/progress/intonation';
import { formatLocationName } from '@/utils/progress/progressText';
import { formatSignedInteger } from '@/utils/summary/text';

import { SpreadBar } from './SpreadBar';

interface DrillComparisonProps {
  session: PracticeSession;
}

const OUTCOMES: Record<LocationComparison['outcome'], { label: string; color: ColorName }> = {
  inTune: { label: 'In tune', color: 'inTune' },
  closer: { label: 'Closer', color: 'text' },
  unchanged: { label: 'Much the same', color: 'offPitchText' },
  further: { label: 'Further off', color: 'offPitchText' },
  overcorrected: { label: 'Moved too far', color: 'offPitchText' },
};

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
  const loadedSessions = earlierSessions.status === 'loaded' ? earlierSessions.value : null;
  const comparisons = useMemo(
    () => loadedSessions && compareDrill(session, loadedSessions),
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
      {comparisons.map(({ before, after, outcome }) => (
        <View key={`${before.string}-${before.midi}`} accessible>
          <View style={styles.header}>
            <AppText variant="bodyMedium">{formatLocationName(before)}</AppText>
            <AppText variant="captionStrong" color={OUTCOMES[outcome].color}>
              {OUTCOMES[outcome].label}
            </AppText>
          </View>
          <ComparisonRow label="Before" location={before} color="textSecondary" />
          <ComparisonRow label="This drill" location={after} color="text" />
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {comparisons.length > 0
          ? 'Typical cents off, against your previous 30 days. The green band is in tune.'
          : 'Too few of the drill’s notes were heard to compare. Play it through to the end.'}
      </AppText>
    </>
  );
}

interface ComparisonRowProps {
  label: string;
  location: LocationStatistics;
  color: ColorName;
}

function ComparisonRow({ label, location, color }: ComparisonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <SpreadBar location={location} color={color} />
      </View>
      <AppText variant="captionStrong" color={color} isTabular style={styles.cents}>
        {`${formatSignedInteger(location.medianCents)} ¢`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: '26%' },
  bar: { flex: 1 },
  cents: { width: '20%', textAlign: 'right' },
}));
