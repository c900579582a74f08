import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useLiveHumStore } from '@/context/liveHumStore';
import { HUM_UPDATE_INTERVAL_SEC } from '@/utils/hum/createHumRecording';
import { layOutPianoRoll } from '@/utils/hum/pianoRollLayout';

import { MeasuredView, type Size } from '../notation/MeasuredView';
import { AppText } from '../ui/AppText';
import { LABEL_WIDTH, RowGuide, RowNotes } from './PianoRollRow';

const VISIBLE_DURATION_SEC = 7;
/** Between the playhead, once it has stopped moving, and the right edge. */
const PLAYHEAD_MARGIN = 16;
const SCROLL_TIMING = { duration: 1000 * HUM_UPDATE_INTERVAL_SEC, easing: Easing.linear };

/** The notes of the hum being recorded, by pitch and time. */
export function PianoRoll(): ReactElement {
  const hasNotes = useLiveHumStore(({ notes }) => notes.length > 0);
  return (
    <View style={styles.roll}>
      {hasNotes ? (
        <MeasuredView
          accessible
          role="img"
          accessibilityLabel="The notes hummed so far"
          style={styles.layer}
        >
          {(size) => <PianoRollContent {...size} />}
        </MeasuredView>
      ) : (
        <AppText color="textSecondary" isCentered>
          Your notes will appear here.
        </AppText>
      )}
    </View>
  );
}

/** The playhead crosses the roll and reveals the notes; then it stops, and they scroll past it. */
function PianoRollContent({ width, height }: Size): ReactElement {
  const { notes, elapsedSec } = useLiveHumStore();
  const { rows, noteHeight } = layOutPianoRoll(notes, height, elapsedSec - VISIBLE_DURATION_SEC);
  const viewportWidth = width - LABEL_WIDTH - PLAYHEAD_MARGIN;
  const pointsPerSec = viewportWidth / VISIBLE_DURATION_SEC;

  // Distance of time 0 from the left edge of a viewport that ends at the playhead.
  const targetOriginX = viewportWidth - elapsedSec * pointsPerSec;
  const originX = useSharedValue(targetOriginX);
  useEffect(() => {
    // Starting one update behind the target stops dropped frames from adding up to a delay.
    originX.set(targetOriginX + HUM_UPDATE_INTERVAL_SEC * pointsPerSec);
    originX.set(withTiming(targetOriginX, SCROLL_TIMING));
  }, [originX, targetOriginX, pointsPerSec]);
  const viewportStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.max(0, originX.get()) }],
  }));
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: originX.get() }] }));

  return (
    <>
      {rows.map((row) => (
        <RowGuide key={row.midi} y={row.y} label={row.label} />
      ))}
      <Animated.View style={[styles.viewport, { width: viewportWidth }, viewportStyle]}>
        <Animated.View style={[styles.layer, trackStyle]}>
          {rows.map((row) => (
            <RowNotes key={row.midi} row={row} pointsPerSec={pointsPerSec} height={noteHeight} />
          ))}
        </Animated.View>
        <View style={styles.playhead} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  roll: { flexGrow: 1, minHeight: 120, justifyContent: 'center' },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  viewport: { position: 'absolute', top: 0, bottom: 0, left: LABEL_WIDTH, overflow: 'hidden' },
  playhead: {
    flex: 1,
    alignSelf: 'flex-end',
    width: 2,
    borderRadius: 1,
    backgroundColor: theme.colors.text,
  },
}));
