import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatTempoUnit } from '@/utils/practice/labels';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { BeatUnitGlyph } from './BeatUnitGlyph';

interface TempoButtonProps {
  tempo: number;
  beatUnit: number;
  size: number;
  onPress: () => void;
}

export function TempoButton({ tempo, beatUnit, size, onPress }: TempoButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`Tempo, ${tempo} ${formatTempoUnit(beatUnit)}`}
      onPress={() => onPress()}
      style={styles.button(size)}
    >
      <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1} style={styles.tempo}>
        {tempo}
      </AppText>
      <View style={styles.unit}>
        <BeatUnitGlyph beatUnit={beatUnit} height={11} color="textSecondary" />
        <AppText
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.unitText}
        >
          BPM
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  }),
  tempo: { lineHeight: 18 },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  unitText: { fontSize: 9, lineHeight: 12 },
}));
