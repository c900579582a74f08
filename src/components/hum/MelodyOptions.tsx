import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { MelodyEditor } from '@/hooks/hum/useMelodyEditor';
import { formatKeyName } from '@/utils/music/keys';

import { TempoControl } from '../practice/TempoControl';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { KeyForm } from './KeyForm';
import { MeterRow } from './MeterRow';

interface MelodyOptionsProps {
  editor: MelodyEditor;
  /** In quarter notes per minute, as is `suggestedTempo`. */
  tempo: number;
  suggestedTempo: number;
  onTempoChange: (tempo: number) => void;
}

/** The tempo and key pickers, and Undo. */
export function MelodyOptions({
  editor,
  tempo,
  suggestedTempo,
  onTempoChange,
}: MelodyOptionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'tempo' | 'key' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const keyName = formatKeyName(editor.melody.keySig);

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <Chip
          label={`${tempo} BPM`}
          accessibilityLabel={`Tempo: ${tempo} BPM`}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('tempo')}
        />
        <Chip
          label={keyName}
          accessibilityLabel={`Key: ${keyName}`}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('key')}
        />
      </View>
      <IconButton
        icon={Undo2}
        accessibilityLabel="Undo"
        isDisabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      <Sheet isVisible={openSheet === 'tempo'} title="Tempo" onClose={closeSheet}>
        <TempoControl tempo={tempo} beatUnit={1} onChange={onTempoChange} />
        <View style={styles.preset}>
          <Chip
            label="As hummed"
            isSelected={tempo === suggestedTempo}
            onPress={() => onTempoChange(suggestedTempo)}
          />
        </View>
        <MeterRow melody={editor.melody} onChange={editor.replaceMelody} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
      <Sheet isVisible={openSheet === 'key'} title="Key" onClose={closeSheet}>
        <KeyForm melody={editor.melody} onChange={editor.replaceMelody} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  preset: { alignItems: 'center' },
}));
