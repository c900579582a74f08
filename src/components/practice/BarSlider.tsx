import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { BarRange } from '@/utils/practice/types';

import { AppText } from '../ui/AppText';
import { NumberSlider } from './NumberSlider';

interface BarSliderProps {
  label: string;
  barNumber: number;
  range: BarRange;
  onChange: (barNumber: number) => void;
}

export function BarSlider({ label, barNumber, range, onChange }: BarSliderProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="bodyMedium">{label}</AppText>
        <AppText variant="heading" isTabular>
          {barNumber === 0 ? 'Upbeat' : barNumber}
        </AppText>
      </View>
      <NumberSlider
        name={label.toLowerCase()}
        value={barNumber}
        min={range.fromBar}
        max={range.toBar}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
}));
