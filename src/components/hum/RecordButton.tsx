import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useLiveHumStore } from '@/context/liveHumStore';
import { clampValue } from '@/utils/math/statistics';
import { MIN_LEVEL_DBFS } from '@/utils/pitch/thresholds';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface RecordButtonProps {
  isRecording: boolean;
  onPress: () => void;
}

const BUTTON_SIZE = 80;
const RING_SIZE = 96;
/** The ring grows over this range, from the quietest level that gives a pitch. */
const LEVEL_RANGE_DB = 35;
const MAX_RING_GROWTH = 0.16;
const RING_TIMING = { duration: 120 };

export function RecordButton({ isRecording, onPress }: RecordButtonProps): ReactElement {
  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={isRecording ? 'Finish humming' : 'Start humming'}
        onPress={() => onPress()}
        style={styles.circle(RING_SIZE)}
      >
        <LevelRing />
        <View style={[styles.circle(BUTTON_SIZE), styles.button]}>
          {isRecording ? (
            <View style={styles.stopGlyph} />
          ) : (
            <Icon icon={Mic} size={32} color="onAccent" />
          )}
        </View>
      </Touchable>
      <AppText variant="caption" color="textSecondary" isCentered aria-hidden>
        {isRecording ? 'Tap when you’re done' : 'Tap to start'}
      </AppText>
    </View>
  );
}

/** Swells with the input level, to show that the microphone hears something. */
function LevelRing(): ReactElement {
  const level = useLiveHumStore(({ levelDbfs }) =>
    clampValue((levelDbfs - MIN_LEVEL_DBFS) / LEVEL_RANGE_DB, 0, 1),
  );
  const scale = useReducedMotion() ? 1 : 1 + MAX_RING_GROWTH * level;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, RING_TIMING) }],
  }));
  return (
    <Animated.View style={[styles.ringAnchor, scaleStyle]}>
      <View style={[styles.circle(RING_SIZE), styles.ring]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center', gap: theme.spacing.md },
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  }),
  button: { backgroundColor: theme.colors.accent },
  ringAnchor: { position: 'absolute' },
  ring: { backgroundColor: theme.colors.accent, opacity: 0.16 },
  stopGlyph: { width: 26, height: 26, borderRadius: 7, backgroundColor: theme.colors.onAccent },
}));
