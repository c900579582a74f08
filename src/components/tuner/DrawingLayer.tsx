import { type ReactElement, type ReactNode, useId } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { StringName } from '@/utils/music/types';
import type { TunerHint } from '@/utils/tuner/types';

export interface DrawingProps {
  isVisible: boolean;
  activeString: StringName | null;
  hint: TunerHint;
}

interface DrawingLayerProps {
  isVisible: boolean;
  accessibilityLabel: string;
  /** `varnishFill` shades a shape as curved, varnished wood. */
  children: (varnishFill: string) => ReactNode;
}

export const STRING_WIDTHS: Readonly<Record<StringName, number>> = {
  C: 2.6,
  G: 2.2,
  D: 1.8,
  A: 1.4,
};

const FADE_TIMING = { duration: 200 };
const LAYER_STYLE: ViewStyle = { position: 'absolute', width: '100%', height: '100%' };

/** A canvas 200 wide and 232 high, with x = 0 on the cello's centre line, that fades in and out. */
export function DrawingLayer({
  isVisible,
  accessibilityLabel,
  children,
}: DrawingLayerProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const gradientId = useId();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));

  return (
    <Animated.View
      accessible={isVisible}
      role="img"
      accessibilityLabel={accessibilityLabel}
      aria-hidden={!isVisible}
      style={[LAYER_STYLE, animatedStyle]}
    >
      <Svg width="100%" height="100%" viewBox="-100 0 200 232">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.varnishDark} />
            <Stop offset="0.18" stopColor={colors.varnish} />
            <Stop offset="0.45" stopColor={colors.varnishLight} />
            <Stop offset="0.8" stopColor={colors.varnish} />
            <Stop offset="1" stopColor={colors.varnishDark} />
          </LinearGradient>
        </Defs>
        {children(`url(#${gradientId})`)}
      </Svg>
    </Animated.View>
  );
}
