import { memo, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { MetronomeBeat } from '@/utils/practice/timeline';

import { StripText } from './StripText';

/** A longer bar shows only the number, to leave room for the pitch trace. */
const MAX_DOTTED_BEATS = 6;
const PULSE_SCALE = 1.18;
const PULSE_MS = 180;

/** A dot for each beat of the bar, with the current one enlarged and numbered. */
export const BeatIndicator = memo(function BeatIndicator({
  beat,
}: {
  beat: MetronomeBeat;
}): ReactElement {
  const { number, beatsPerBar } = beat;
  const beatNumbers =
    beatsPerBar > MAX_DOTTED_BEATS
      ? [number]
      : Array.from({ length: beatsPerBar }, (_, index) => index + 1);

  return (
    <View accessible accessibilityLabel={`Beat ${number} of ${beatsPerBar}`} style={styles.row}>
      {beatNumbers.map((beatNumber) =>
        beatNumber === number ? (
          <CurrentBeat key={beatNumber} beat={beat} />
        ) : (
          <View key={beatNumber} style={styles.dot} />
        ),
      )}
    </View>
  );
});

/** Pulses on each beat, which is the only sign of it in a bar that is counted in one. */
function CurrentBeat({ beat }: { beat: MetronomeBeat }): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(PULSE_SCALE);
    scale.set(withTiming(1, { duration: PULSE_MS }));
  }, [beat, scale]);

  return (
    <Animated.View style={pulseStyle}>
      <View style={styles.currentBeat}>
        <StripText variant="heading" color="onAccent">
          {beat.number}
        </StripText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: theme.spacing.xs },
  dot: {
    width: 8,
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.textSecondary,
    opacity: 0.45,
  },
  currentBeat: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
  },
}));
