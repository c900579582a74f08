import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { LocationComparison } from '@/utils/progress/drillComparison';
import { formatLocationName, formatSpokenLocationName } from '@/utils/progress/findingText';
import type { LocationStatistics } from '@/utils/progress/intonation';
import { formatSignedInteger } from '@/utils/text/formatSignedInteger';

import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/theme';
import { SpreadBar } from './SpreadBar';

const OUTCOMES: Record<LocationComparison['outcome'], { label: string; color: ColorName }> = {
  inTune: { label: 'In tune', color: 'inTune' },
  closer: { label: 'Closer', color: 'text' },
  unchanged: { label: 'Much the same', color: 'offPitchText' },
  further: { label: 'Further off', color: 'offPitchText' },
  overcorrected: { label: 'Moved too far', color: 'offPitchText' },
};

/** Shows one location before and during a drill. */
export function ComparisonChart({ comparison }: { comparison: LocationComparison }): ReactElement {
  const { before, after, outcome } = comparison;
  const { label, color } = OUTCOMES[outcome];
  const change = `${formatSignedInteger(before.medianCents)} cents before, ${formatSignedInteger(after.medianCents)} in this drill`;
  return (
    <View
      accessible
      accessibilityLabel={`${formatSpokenLocationName(before)}: ${change}. ${label}.`}
    >
      <View style={styles.header}>
        <AppText variant="bodyMedium">{formatLocationName(before)}</AppText>
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </View>
      <ComparisonRow label="Before" location={before} color="textSecondary" />
      <ComparisonRow label="This drill" location={after} color="text" />
    </View>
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
