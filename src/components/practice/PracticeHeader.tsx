import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCursorNoteIndex } from '@/hooks/practice/useCursorNoteIndex';
import { getNoteBarNumber } from '@/utils/practice/barRange';
import { formatBarPosition } from '@/utils/practice/labels';
import type { PracticeState } from '@/utils/practice/practiceState';

interface PracticeHeaderProps {
  state: PracticeState;
  onOptionsPress: () => void;
}

export function PracticeHeader({ state, onOptionsPress }: PracticeHeaderProps): ReactElement {
  const barNumber = getNoteBarNumber(state, useCursorNoteIndex(state));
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
