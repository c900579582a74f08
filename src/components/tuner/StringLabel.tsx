import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import * as Note from '@tonaljs/note';

import { OPEN_STRING_MIDI } from '@/utils/music/tuning';
import type { StringName } from '@/utils/music/types';

import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/theme';

interface StringLabelProps {
  /** Null shows a question mark. */
  string: StringName | null;
  size: number;
  octaveSize: number;
  color: ColorName;
  octaveColor?: ColorName;
}

const LINE_HEIGHT_RATIO = 1.15;

/** A string's letter with a smaller octave number. */
export function StringLabel({
  string,
  size,
  octaveSize,
  color,
  octaveColor = color,
}: StringLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="display" color={color} style={styles.glyph(size)}>
        {string ?? '?'}
      </AppText>
      {string && (
        <AppText variant="display" color={octaveColor} style={styles.glyph(octaveSize)}>
          {Note.octave(Note.fromMidi(OPEN_STRING_MIDI[string]))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  glyph: (fontSize: number) => ({ fontSize, lineHeight: Math.round(LINE_HEIGHT_RATIO * fontSize) }),
});
