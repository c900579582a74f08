import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { listTempoPresets } from '@/utils/practice/tempoPresets';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { TempoControl } from './TempoControl';

interface TempoFormProps extends PracticeControls {
  onDone: () => void;
}

export function TempoForm({
  state: { score, tempo },
  dispatch,
  onDone,
}: TempoFormProps): ReactElement {
  const setTempo = (value: number): void => dispatch({ type: 'tempoChanged', tempo: value });

  return (
    <>
      <TempoControl tempo={tempo} beatUnit={score.beatUnit} onChange={setTempo} />
      <View style={styles.row}>
        {listTempoPresets(score.tempo).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.tempo === tempo}
            onPress={() => setTempo(preset.tempo)}
          />
        ))}
      </View>
      <Button label="Done" onPress={onDone} style={styles.done} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
  },
  done: { marginTop: theme.spacing.sm },
}));
