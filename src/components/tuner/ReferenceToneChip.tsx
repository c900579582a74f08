import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { TunerStore } from '@/context/tunerStore';
import { getTargetString } from '@/utils/tuner/updateTunerState';

import { Chip } from '../ui/Chip';

interface ReferenceToneChipProps {
  store: TunerStore;
  isPlaying: boolean;
  onPress: () => void;
}

export function ReferenceToneChip({
  store,
  isPlaying,
  onPress,
}: ReferenceToneChipProps): ReactElement {
  const string = useStore(store, (state) => getTargetString(state.tuner));
  return (
    <Chip
      label={`${isPlaying ? 'Stop' : 'Hear'} ${string}`}
      icon={isPlaying ? Square : Volume2}
      isSelected={isPlaying}
      onPress={onPress}
    />
  );
}
