import type { ReactElement } from 'react';

import type { PracticeControls } from '@/hooks/practice/usePracticeSession';

import { Sheet } from '../ui/Sheet';
import { LoopForm } from './LoopForm';
import { OptionsForm } from './OptionsForm';
import { ScoreDetails } from './ScoreDetails';
import { TempoForm } from './TempoForm';

const TITLES = {
  tempo: 'Tempo',
  loop: 'Loop',
  options: 'Practice options',
  details: 'About this piece',
};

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
      {name === 'details' && <ScoreDetails score={controls.state.score} />}
    </Sheet>
  );
}
