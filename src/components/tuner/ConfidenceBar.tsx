import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { TunerStore } from '@/context/tunerStore';

import { AppText } from '../ui/AppText';
import { scaleWithText } from '../ui/theme/typography';

/** Critically damped, and slow enough to average the confidence of a noisy room. */
const FILL_SPRING = { mass: 1, stiffness: 100, damping: 20 };
/** Of the label and the shortest track, at the default text size. */
const MIN_WIDTH = 130;

export function ConfidenceBar({ store }: { store: TunerStore }): ReactElement {
  const isLow = useStore(store, (state) => state.tuner.reading.hint === 'lowConfidence');
  const fraction = useSharedValue(0);

  useEffect(
    () =>
      store.subscribe(({ confidence }, previousState) => {
        if (confidence !== previousState.confidence)
          fraction.set(withSpring(confidence, FILL_SPRING));
      }),
    [fraction, store],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (fraction.get() - 1)}%` }],
  }));

  return (
    <View accessible accessibilityLabel={`Confidence ${isLow ? 'low' : 'high'}`} style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        Confidence
      </AppText>
      <View style={styles.track}>
        <Animated.View style={animatedStyle}>
          <View style={styles.fill} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexGrow: 1,
    // Without a basis, Yoga measures a row with a growing child as wide as its whole line.
    flexBasis: scaleWithText(MIN_WIDTH, runtime.fontScale),
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
  },
  track: {
    flexGrow: 1,
    minWidth: 48,
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
  fill: { height: 6, borderRadius: theme.radii.pill, backgroundColor: theme.colors.textSecondary },
}));
