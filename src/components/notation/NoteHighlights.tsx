import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { type Frame, getHighlightFrames } from '@/utils/notation/frames';
import type { EngravedSystem } from '@/utils/notation/types';

import type { ScoreOverlayProps } from './types';

interface NoteHighlightsProps extends Pick<
  ScoreOverlayProps,
  'cursorNoteIndex' | 'highlightedNoteIndices'
> {
  system: EngravedSystem;
}

interface CursorProps {
  frames: Partial<Record<number, Frame>>;
  noteIndex: SharedValue<number>;
}

const EMPTY_FRAME: Frame = { left: 0, top: 0, width: 0, height: 0 };

/** The tinted bands behind the highlighted notes and the current note of one system. */
export const NoteHighlights = memo(function NoteHighlights({
  system,
  cursorNoteIndex,
  highlightedNoteIndices,
}: NoteHighlightsProps): ReactElement {
  const frames = useMemo(() => getHighlightFrames(system), [system]);
  return (
    <>
      {highlightedNoteIndices
        ?.filter((noteIndex) => noteIndex in frames)
        .map((noteIndex) => (
          <View
            key={noteIndex}
            testID={`highlight-${noteIndex}`}
            style={[styles.band, frames[noteIndex]]}
          />
        ))}
      {cursorNoteIndex && <Cursor frames={frames} noteIndex={cursorNoteIndex} />}
    </>
  );
});

function Cursor({ frames, noteIndex }: CursorProps): ReactElement {
  const frameStyle = useAnimatedStyle(() => ({ ...(frames[noteIndex.get()] ?? EMPTY_FRAME) }));
  return (
    <Animated.View testID="score-cursor" style={[styles.cursor, frameStyle]}>
      <View style={[styles.band, styles.cursorBand]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  band: {
    position: 'absolute',
    borderRadius: theme.spacing.sm,
    backgroundColor: theme.colors.accentMuted,
  },
  cursor: { position: 'absolute' },
  cursorBand: { width: '100%', height: '100%' },
}));
