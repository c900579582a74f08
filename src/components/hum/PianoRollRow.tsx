import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { PianoRollRow } from '@/utils/hum/pianoRollLayout';

import { AppText } from '../ui/AppText';

export const LABEL_WIDTH = 26;
const ROW_HEIGHT = 18;
/** Keeps repeated notes apart. */
const NOTE_GAP = 2;
const ROW_TIMING = { duration: 200 };

export const RowGuide = memo(function RowGuide({
  y,
  label,
}: Pick<PianoRollRow, 'y' | 'label'>): ReactElement {
  return (
    <RowAnchor y={y}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.line} />
    </RowAnchor>
  );
});

interface RowNotesProps {
  row: PianoRollRow;
  pointsPerSec: number;
  height: number;
}

export function RowNotes({ row, pointsPerSec, height }: RowNotesProps): ReactElement {
  return (
    <RowAnchor y={row.y}>
      {row.notes.map(({ onsetSec, offsetSec }, index) => {
        const left = onsetSec * pointsPerSec;
        const width = Math.max(height / 2, (offsetSec - onsetSec) * pointsPerSec - NOTE_GAP);
        return (
          <View key={index} testID="live-note" style={[styles.note, { left, width, height }]} />
        );
      })}
    </RowAnchor>
  );
}

/** Glides to `y` when a new pitch makes the rows move. */
function RowAnchor({ y, children }: { y: number; children: ReactNode }): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(y - ROW_HEIGHT / 2, ROW_TIMING) }],
  }));
  return <Animated.View style={[styles.row, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create((theme) => ({
  row: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: LABEL_WIDTH },
  line: { flex: 1, height: 1, backgroundColor: theme.colors.border },
  note: {
    position: 'absolute',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
  },
}));
