import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/utils/music/limits';
import { formatTempoUnit } from '@/utils/practice/labels';

import { AppText } from '../ui/AppText';
import { BeatUnitGlyph } from './BeatUnitGlyph';
import { NumberSlider } from './NumberSlider';

interface TempoControlProps {
  tempo: number;
  beatUnit: number;
  onChange: (tempo: number) => void;
}

/** A metronome mark above the slider that sets it. */
export function TempoControl({ tempo, beatUnit, onChange }: TempoControlProps): ReactElement {
  return (
    <>
      <View accessible accessibilityLabel={`${tempo} ${formatTempoUnit(beatUnit)}`}>
        <View style={styles.row}>
          <BeatUnitGlyph beatUnit={beatUnit} height={44} color="textSecondary" />
          <AppText variant="title" color="textSecondary">
            =
          </AppText>
          <AppText variant="display" isTabular>
            {tempo}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatTempoUnit(beatUnit)}
        </AppText>
      </View>
      <NumberSlider
        name="tempo"
        value={tempo}
        min={MIN_TEMPO_BPM}
        max={MAX_TEMPO_BPM}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
  },
}));
