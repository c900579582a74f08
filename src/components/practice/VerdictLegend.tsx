import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../ui/theme';
import { StripText } from './StripText';

const ENTRIES: readonly { color: ColorName; label: string }[] = [
  { color: 'inTune', label: 'In tune' },
  { color: 'offPitch', label: 'Off' },
  { color: 'unsure', label: 'Unclear' },
];

export function VerdictLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ color, label }) => (
        <View key={color} style={styles.entry}>
          <View style={styles.swatch(color)} />
          <StripText variant="caption" color="textSecondary">
            {label}
          </StripText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.sm,
    paddingRight: theme.spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  swatch: (color: ColorName) => ({
    width: 8,
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
}));
