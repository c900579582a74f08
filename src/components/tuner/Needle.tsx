import { type ReactElement, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { TunerStore } from '@/context/tunerStore';
import { clampValue } from '@/utils/math/statistics';
import { isMeasured } from '@/utils/tuner/updateTunerState';

import {
  DEGREES_PER_CENT,
  GAUGE_HEIGHT,
  GAUGE_WIDTH,
  MAX_GAUGE_CENTS,
  PIVOT_Y,
} from './gaugeGeometry';
import { HINT_STYLES } from './hintStyles';

/** Critically damped, so that the needle never swings past the pitch. */
const NEEDLE_SPRING = { mass: 1, stiffness: 225, damping: 30 };
const FADE_TIMING = { duration: 150 };

const ARM_WIDTH = 16;
const ARM_LENGTH = 2 * PIVOT_Y;
const NEEDLE_LINE = {
  x1: ARM_WIDTH / 2,
  y1: 23,
  x2: ARM_WIDTH / 2,
  y2: 68,
  strokeLinecap: 'round',
} as const;

/** A view rotates about its centre, so the arm extends as far below the pivot as above it. */
const ARM_STYLE: ViewStyle = {
  position: 'absolute',
  top: 0,
  alignSelf: 'center',
  width: `${(100 * ARM_WIDTH) / GAUGE_WIDTH}%`,
  height: `${(100 * ARM_LENGTH) / GAUGE_HEIGHT}%`,
};

/** Moves through shared values; it renders again only when its colour changes. */
export function Needle({ store }: { store: TunerStore }): ReactElement {
  const { colors } = useUnistyles().theme;
  const color = colors[useStore(store, (state) => HINT_STYLES[state.tuner.reading.hint].color)];
  const angleDegrees = useSharedValue(0);
  const opacity = useSharedValue(0);

  useEffect(
    () =>
      store.subscribe(({ tuner: { reading } }, previousState) => {
        if (isMeasured(reading)) {
          const cents = clampValue(reading.cents, -MAX_GAUGE_CENTS, MAX_GAUGE_CENTS);
          angleDegrees.set(withSpring(cents * DEGREES_PER_CENT, NEEDLE_SPRING));
        }
        if (isMeasured(reading) !== isMeasured(previousState.tuner.reading)) {
          opacity.set(withTiming(isMeasured(reading) ? 1 : 0, FADE_TIMING));
        }
      }),
    [angleDegrees, opacity, store],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));

  return (
    <Animated.View style={[ARM_STYLE, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ARM_WIDTH} ${ARM_LENGTH}`}>
        <Line {...NEEDLE_LINE} stroke={color} strokeWidth={14} strokeOpacity={0.2} />
        <Line {...NEEDLE_LINE} stroke={color} strokeWidth={5.5} />
      </Svg>
    </Animated.View>
  );
}
