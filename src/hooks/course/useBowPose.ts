import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { type BowPose, getBowPose } from '@/utils/course/bowPose';
import type { BowStroke } from '@/utils/course/types';

/** Duration of one cycle over the whole bow. */
const CYCLE_DURATIONS_MS: Record<BowStroke['speed'], number> = {
  slow: 8000,
  medium: 5000,
  fast: 3000,
};
/** A shorter stroke at the same speed takes less time. */
const SECTION_FRACTIONS: Record<BowStroke['section'], number> = {
  whole: 1,
  lowerHalf: 0.55,
  middle: 0.22,
  upperHalf: 0.55,
};
/** With reduced motion, the bow rests partway through its first stroke. */
const STATIC_PHASE = 0.15;

/** Repeats `stroke` on the UI thread while the screen has focus. */
export function useBowPose(stroke: BowStroke): DerivedValue<BowPose> {
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(STATIC_PHASE);
  const duration = CYCLE_DURATIONS_MS[stroke.speed] * SECTION_FRACTIONS[stroke.section];

  useFocusEffect(
    useCallback(() => {
      if (!isMotionReduced) {
        phase.set(0);
        phase.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1));
      }
      return () => cancelAnimation(phase);
    }, [duration, isMotionReduced, phase]),
  );

  return useDerivedValue(() => getBowPose(stroke, phase.get()));
}
