import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { withUnistyles } from 'react-native-unistyles';

import { clampValue } from '@/utils/math/statistics';

interface SliderProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  /** What a screen reader says for `value`. */
  valueText?: string;
  onChange: (value: number) => void;
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const ThemedSlider = withUnistyles(NativeSlider, (theme) => ({
  minimumTrackTintColor: theme.colors.accent,
  maximumTrackTintColor: theme.colors.border,
  thumbTintColor: theme.colors.accent,
  style: { height: theme.sizes.touchTarget },
}));

/**
 * A slider for whole numbers. Screen readers adjust the outer view, because the native slider
 * gives VoiceOver neither its value nor its increment and decrement actions.
 */
export function Slider({
  accessibilityLabel,
  value,
  min,
  max,
  valueText = String(value),
  onChange,
}: SliderProps): ReactElement {
  function stepValue({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    onChange(clampValue(value + (actionName === 'increment' ? 1 : -1), min, max));
  }

  return (
    <View
      accessible
      // `role="slider"` maps to no trait on iOS.
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepValue}
    >
      <View aria-hidden>
        <ThemedSlider
          testID="native-slider"
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          disabled={min === max}
          tapToSeek
          onValueChange={onChange}
        />
      </View>
    </View>
  );
}
