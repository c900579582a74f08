import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getViewportFraction, type Viewport } from '@/utils/fingering/fingerboardLayout';
import type { StringName } from '@/utils/music/types';

import { AppText } from '../ui/AppText';
import { BoardAnchor } from './BoardAnchor';

interface FingerboardSurfaceProps {
  viewport: Viewport;
  /** Distance between adjacent strings, in points. */
  rowHeight: number;
  activeString?: StringName | null;
  /** Reports the width that a viewport fraction of 1 spans. */
  onWidthChange?: (width: number) => void;
  /** Markers, positioned absolutely over the strings. */
  children: ReactNode;
}

const STRINGS_FROM_TOP: readonly StringName[] = ['A', 'D', 'G', 'C'];
const STRING_THICKNESSES: Record<StringName, number> = { A: 1, D: 1.5, G: 2, C: 2.5 };
/** A learner's tapes: fingers 1, 3 and 4 in first position, 4th position, and half the string. */
const TAPE_OFFSETS = [2, 4, 5, 7, 12];
const TAPE_WIDTH = 3;
const NUT_WIDTH = 7;

/** Returns the distance in points from the top of the fingerboard to the middle of a string. */
export function getStringTop(string: StringName, rowHeight: number): number {
  return (STRINGS_FROM_TOP.indexOf(string) + 0.5) * rowHeight;
}

/** The ebony, nut, tapes and labelled strings, with the nut at the left and the A string on top. */
export function FingerboardSurface({
  viewport,
  rowHeight,
  activeString,
  onWidthChange,
  children,
}: FingerboardSurfaceProps): ReactElement {
  const height = rowHeight * STRINGS_FROM_TOP.length;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        {STRINGS_FROM_TOP.map((string) => (
          <View key={string} style={styles.row(rowHeight)}>
            <AppText
              variant="captionStrong"
              color={string === activeString ? 'accent' : 'textSecondary'}
              allowFontScaling={false}
            >
              {string}
            </AppText>
          </View>
        ))}
      </View>
      <View
        style={styles.board}
        onLayout={(event) => onWidthChange?.(event.nativeEvent.layout.width)}
      >
        <View style={styles.ebony}>
          {TAPE_OFFSETS.map((offset) => (
            <BoardAnchor key={offset} fraction={getViewportFraction(offset, viewport)}>
              <View style={styles.tape(height)} />
            </BoardAnchor>
          ))}
          {STRINGS_FROM_TOP.map((string) => (
            <View key={string} style={styles.row(rowHeight)}>
              <View style={styles.string(STRING_THICKNESSES[string], string === activeString)} />
            </View>
          ))}
        </View>
        {viewport.startOffset === 0 && <View style={styles.nut} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexDirection: 'row' },
  labels: { width: theme.spacing.xxxl, paddingLeft: 2 },
  row: (height: number) => ({ height, justifyContent: 'center' }),
  board: { flex: 1 },
  ebony: {
    borderTopRightRadius: theme.radii.tile,
    borderBottomRightRadius: theme.radii.tile,
    backgroundColor: theme.colors.ebony,
    overflow: 'hidden',
  },
  nut: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -NUT_WIDTH,
    width: NUT_WIDTH,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    backgroundColor: theme.colors.bone,
  },
  tape: (height: number) => ({
    width: TAPE_WIDTH,
    height,
    left: -TAPE_WIDTH / 2,
    backgroundColor: theme.colors.ebonyLight,
  }),
  string: (height: number, isActive: boolean) => ({
    height,
    backgroundColor: isActive ? theme.colors.accentOnEbony : theme.colors.steel,
  }),
}));
