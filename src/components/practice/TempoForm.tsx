import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { MIN_TEMPO_BPM } from '@/utils/music/limits';

import { TempoControl } from './TempoControl';

const PRESETS = [
  { label: 'Slow', fraction: 0.6 },
  { label: 'Steady', fraction: 0.8 },
  { label: 'As written', fraction: 1 },
];

interface TempoFormProps extends PracticeControls {
  onDone: () => void;
}

export function TempoForm({
  state: { score, tempo },
  dispatch,
  onDone,
}: TempoFormProps): ReactElement {
  const setTempo = (value: number): void => dispatch({ type: 'tempoChanged', tempo: value });
  const presets = PRESETS.map(({ label, fraction }) => ({
    label,
    tempo: Math.round(fraction * score.tempo),
  })).filter((preset) => preset.tempo >= MIN_TEMPO_BPM);

  return (
    <>
      <TempoControl tempo={tempo} beatUnit={score.beatUnit} onChange={setTempo} />
      <View style={styles.row}>
        {presets.map((preset) => (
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
