import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { useLivePassStore } from '@/context/livePassStore';
import { useCursorNoteIndex } from '@/hooks/practice/useCursorNoteIndex';
import { getNoteBarNumber } from '@/utils/practice/barRange';
import { formatBarPosition } from '@/utils/practice/labels';
import type { PracticeState } from '@/utils/practice/practiceState';

import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

interface PracticeHeaderProps {
  state: PracticeState;
  onOptionsPress: () => void;
}

export function PracticeHeader({ state, onOptionsPress }: PracticeHeaderProps): ReactElement {
  const barNumber = useCurrentBarNumber(state);
  return (
    <ScreenHeader
      exitKind="close"
      title={state.score.title}
      subtitle={formatBarPosition(barNumber, state)}
      trailing={
        <IconButton
          icon={SlidersHorizontal}
          accessibilityLabel="Practice options"
          onPress={onOptionsPress}
        />
      }
    />
  );
}

/** Follows the metronome, which also counts bars of rest. Wait mode has only the awaited note. */
function useCurrentBarNumber(state: PracticeState): number {
  const noteIndex = useCursorNoteIndex(state);
  const beatBarNumber = useLivePassStore(({ progress }) => progress?.beat?.barNumber);
  return state.activity === 'wait'
    ? getNoteBarNumber(state, noteIndex)
    : (beatBarNumber ?? state.startBar);
}
