import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { TunerStore } from '@/context/tunerStore';

import { ReferencePitchSheet } from '../settings/ReferencePitchSheet';
import { Chip } from '../ui/Chip';

interface ModeChipsProps {
  store: TunerStore;
  onToggleAuto: () => void;
}

export function ModeChips({ store, onToggleAuto }: ModeChipsProps): ReactElement {
  const a4Hz = useStore(store, (state) => state.tuning.a4Hz);
  const isAuto = useStore(store, (state) => state.tuner.selectedString === null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <View style={styles.row}>
        <Chip
          label={`A = ${a4Hz}`}
          accessibilityLabel={`Reference pitch, A = ${a4Hz}`}
          onPress={() => setIsSheetVisible(true)}
        />
        <Chip label="Auto" isSelected={isAuto} onPress={onToggleAuto} />
      </View>
      <ReferencePitchSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.sm },
}));
