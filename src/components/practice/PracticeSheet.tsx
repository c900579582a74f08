import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { PracticeControls } from '@/hooks/practice/usePracticeSession';

import { LoopForm } from './LoopForm';
import { OptionsForm } from './OptionsForm';
import { TempoForm } from './TempoForm';

const TITLES = { tempo: 'Tempo', loop: 'Loop', options: 'Practice options' };

export type PracticeSheetName = keyof typeof TITLES;

interface PracticeSheetProps extends PracticeControls {
  name: PracticeSheetName;
  onClose: () => void;
}

export function PracticeSheet({ name, onClose, ...controls }: PracticeSheetProps): ReactElement {
  return (
    <Sheet isVisible title={TITLES[name]} onClose={onClose}>
      {name === 'tempo' && <TempoForm {...controls} onDone={onClose} />}
      {name === 'loop' && <LoopForm {...controls} onDone={onClose} />}
      {name === 'options' && <OptionsForm {...controls} />}
    </Sheet>
  );
}
