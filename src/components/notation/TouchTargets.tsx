import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Frame, getBarTouchFrame, listNoteTouchFrames } from '@/utils/notation/frames';
import type { EngravedBar, EngravedSystem } from '@/utils/notation/types';
import { formatBarTitle } from '@/utils/text/formatBarName';

import { describeBar, describeNote } from './describeNotation';
import type { ScoreOverlayProps } from './types';

interface TouchTargetsProps extends Pick<
  ScoreOverlayProps,
  'verdicts' | 'onNotePress' | 'onBarPress'
> {
  system: EngravedSystem;
  bar: EngravedBar;
}

interface TouchTargetProps {
  frame: Frame;
  label: string;
  onPress: () => void;
}

/** Transparent buttons over one bar: one for each note, or one for the whole bar. */
export function TouchTargets({
  system,
  bar,
  verdicts,
  onNotePress,
  onBarPress,
}: TouchTargetsProps): ReactElement {
  if (!onNotePress) {
    return (
      <TouchTarget
        frame={getBarTouchFrame(system, bar)}
        label={describeBar(bar, verdicts)}
        onPress={() => onBarPress?.(bar.barNumber)}
      />
    );
  }
  const frames = listNoteTouchFrames(system, bar);
  return (
    <>
      {bar.notes.map((note, index) => (
        <TouchTarget
          key={index}
          frame={frames[index]}
          label={`${formatBarTitle(bar.barNumber)}, note ${index + 1}: ${describeNote(note, verdicts)}`}
          onPress={() => onNotePress(note.noteIndex)}
        />
      ))}
    </>
  );
}

function TouchTarget({ frame, label, onPress }: TouchTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, frame, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { position: 'absolute', borderRadius: theme.spacing.sm },
  pressed: { backgroundColor: theme.colors.accent, opacity: 0.14 },
}));
