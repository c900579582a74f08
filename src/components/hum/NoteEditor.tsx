import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useThrottledAnnouncement } from '@/hooks/accessibility/useThrottledAnnouncement';
import type { MelodyEditor } from '@/hooks/hum/useMelodyEditor';
import { NOTE_EDITS, type NoteEdit } from '@/utils/hum/editNote';
import { formatNoteName, formatSpokenName, spellMidi } from '@/utils/music/spelling';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { NoteStepper } from '../ui/NoteStepper';
import { Touchable } from '../ui/Touchable';

const EDIT_BUTTONS: Readonly<Record<NoteEdit, { icon: LucideIcon; label: string }>> = {
  lower: { icon: ArrowDown, label: 'Lower' },
  raise: { icon: ArrowUp, label: 'Higher' },
  shorten: { icon: Minus, label: 'Shorter' },
  lengthen: { icon: Plus, label: 'Longer' },
  delete: { icon: Trash, label: 'Delete' },
};

/** Corrects the selected note. */
export function NoteEditor({ editor }: { editor: MelodyEditor }): ReactElement {
  return (
    <Card style={styles.card}>
      <NoteSelector editor={editor} />
      <Divider />
      <View style={styles.edits}>
        {NOTE_EDITS.map((edit) => (
          <Touchable
            key={edit}
            accessibilityLabel={EDIT_BUTTONS[edit].label}
            disabled={!editor.canApplyEdit(edit)}
            onPress={() => editor.applyEdit(edit)}
            style={styles.edit}
          >
            <Icon icon={EDIT_BUTTONS[edit].icon} color="accent" />
            <AppText variant="caption">{EDIT_BUTTONS[edit].label}</AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

function NoteSelector({ editor }: { editor: MelodyEditor }): ReactElement {
  const { melody, selectedIndex, selectNote } = editor;
  const spelling = spellMidi(melody.notes[selectedIndex].midi, melody.keySig);
  const position = `Note ${selectedIndex + 1} of ${melody.notes.length}`;
  const description = `${position}: ${formatSpokenName(spelling)}`;
  useThrottledAnnouncement(description);

  return (
    <NoteStepper
      selectedIndex={selectedIndex}
      noteCount={melody.notes.length}
      onSelect={selectNote}
    >
      <View accessible accessibilityLabel={description} style={styles.note}>
        <AppText variant="heading">{formatNoteName(spelling)}</AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {position}
        </AppText>
      </View>
    </NoteStepper>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.sm, padding: theme.spacing.sm },
  note: { alignItems: 'center' },
  edits: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs },
  edit: {
    flexGrow: 1,
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
