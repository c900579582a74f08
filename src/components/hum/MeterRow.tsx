import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BEATS_PER_BAR_CHOICES, chooseMeter } from '@/utils/arrangement/chooseMeter';
import type { Melody } from '@/utils/arrangement/types';
import { getBarDurationBeats } from '@/utils/music/bars';

import { Chip } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { RowContent } from '../ui/ListRow';

interface MeterRowProps {
  melody: Melody;
  onChange: (melody: Melody) => void;
}

const BEAT_COUNTS = [...BEATS_PER_BAR_CHOICES].sort((left, right) => left - right);

export function MeterRow({ melody, onChange }: MeterRowProps): ReactElement {
  const selectedCount = getBarDurationBeats(melody.timeSig);

  function selectBeatCount(beatCount: number): void {
    if (beatCount !== selectedCount) {
      onChange({ ...melody, ...chooseMeter(melody.notes, [beatCount]) });
    }
  }

  const chips = BEAT_COUNTS.map((beatCount) => (
    <Chip
      key={beatCount}
      label={String(beatCount)}
      accessibilityLabel={`${beatCount} beats in a bar`}
      isSelected={beatCount === selectedCount}
      onPress={() => selectBeatCount(beatCount)}
    />
  ));

  return (
    <View>
      <Divider />
      <RowContent title="Beats in a bar" trailing={<View style={styles.chips}>{chips}</View>} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', gap: theme.spacing.sm },
}));
