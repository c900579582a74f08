import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StepIndicatorProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepIndicator({ stepNumber, stepCount }: StepIndicatorProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={`Step ${stepNumber} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={styles.segment(index < stepNumber)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.sm },
  segment: (isReached: boolean) => ({
    flex: 1,
    height: 6,
    borderRadius: theme.radii.pill,
    backgroundColor: isReached ? theme.colors.accent : theme.colors.border,
  }),
}));
