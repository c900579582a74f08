import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { PracticeControls } from '@/hooks/usePracticeSession';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/utils/music/limits';
import { formatTempoUnit } from '@/utils/practice/labels';

import { BeatUnitGlyph } from './BeatUnitGlyph';
import { NumberSlider } from './NumberSlider';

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
      <View accessible accessibilityLabel={`${tempo} ${formatTempoUnit(score.beatUnit)}`}>
        <View style={styles.row}>
          <BeatUnitGlyph beatUnit={score.beatUnit} height={44} color="textSecondary" />
          <AppText variant="title" color="textSecondary">
            =
          </AppText>
          <AppText variant="display" isTabular>
            {tempo}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatTempoUnit(score.beatUnit)}
        </AppText>
      </View>
      <NumberSlider
        name="tempo"
        value={tempo}
        min={MIN_TEMPO_BPM}
        max={MAX_TEMPO_BPM}
        onChange={setTempo}
      />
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
