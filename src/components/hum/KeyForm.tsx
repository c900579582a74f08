import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { listOctaveShifts, transposeByOctaves } from '@/utils/arrangement/range';
import type { Melody } from '@/utils/arrangement/types';
import { getRelativeKeySig, listKeyChoices, transposeToKey } from '@/utils/hum/changeKey';
import { describeMelodyRange } from '@/utils/hum/humText';
import { formatAccidentals, formatKeyName, type KeyMode, parseKeySig } from '@/utils/music/keys';

import { Chip } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { RowContent } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

interface KeyFormProps {
  melody: Melody;
  onChange: (melody: Melody) => void;
}

const MODES: readonly { mode: KeyMode; label: string }[] = [
  { mode: 'major', label: 'Major' },
  { mode: 'minor', label: 'Minor' },
];

export function KeyForm({ melody, onChange }: KeyFormProps): ReactElement {
  const [shouldTranspose, setShouldTranspose] = useState(true);

  function selectKey(keySig: string): void {
    if (keySig !== melody.keySig) {
      onChange(shouldTranspose ? transposeToKey(melody, keySig) : { ...melody, keySig });
    }
  }

  return (
    <>
      <View style={styles.grid}>
        {MODES.map(({ mode, label }) => (
          <View key={mode} style={styles.cell}>
            <Chip
              label={label}
              isSelected={mode === parseKeySig(melody.keySig).mode}
              onPress={() => selectKey(getRelativeKeySig(melody.keySig, mode))}
            />
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.grid}>
        {listKeyChoices(melody.keySig).map((keySig) => (
          <View key={keySig} style={styles.cell}>
            <Chip
              label={formatAccidentals(parseKeySig(keySig).tonic)}
              accessibilityLabel={formatKeyName(keySig)}
              isSelected={keySig === melody.keySig}
              onPress={() => selectKey(keySig)}
            />
          </View>
        ))}
      </View>
      <View>
        <SwitchRow
          title="Move the notes too"
          subtitle={
            shouldTranspose ? 'The same tune, higher or lower.' : 'Only the key signature changes.'
          }
          value={shouldTranspose}
          onValueChange={setShouldTranspose}
        />
        <Divider />
        <RowContent
          title="Octave"
          subtitle={describeMelodyRange(melody)}
          trailing={<OctaveButtons melody={melody} onChange={onChange} />}
        />
      </View>
    </>
  );
}

function OctaveButtons({ melody, onChange }: KeyFormProps): ReactElement {
  const shifts = listOctaveShifts(melody.notes);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ArrowDown}
        accessibilityLabel="Down an octave"
        isDisabled={!shifts.includes(-1)}
        onPress={() => onChange(transposeByOctaves(melody, -1))}
      />
      <IconButton
        icon={ArrowUp}
        accessibilityLabel="Up an octave"
        isDisabled={!shifts.includes(1)}
        onPress={() => onChange(transposeByOctaves(melody, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  // Four cells to a row: a fifth does not fit beside the gaps.
  cell: { flexBasis: '20%', flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: theme.spacing.sm },
}));
