import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../ui/IconButton';
import { Slider } from '../ui/Slider';

interface NumberSliderProps {
  /** In lower case, to follow "Increase" and "Decrease". */
  name: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A slider for whole numbers, between buttons that step by one. */
export function NumberSlider({ name, value, min, max, onChange }: NumberSliderProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        accessibilityLabel={`Decrease ${name}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.slider}>
        <Slider accessibilityLabel={name} value={value} min={min} max={max} onChange={onChange} />
      </View>
      <IconButton
        icon={Plus}
        accessibilityLabel={`Increase ${name}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  slider: { flex: 1 },
}));
