import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { clampValue } from '@/utils/math/statistics';

interface ProgressBarProps {
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps): ReactElement {
  const percent = Math.round(100 * clampValue(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 6,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: theme.radii.pill, backgroundColor: theme.colors.accent },
}));
