import type { ReactElement } from 'react';

import { FingerboardCard } from '@/components/fingerboard/FingerboardCard';
import { useCursorNoteIndex } from '@/hooks/useCursorNoteIndex';
import { formatPitchClass, getNoteSpelling } from '@/utils/music/spelling';
import type { PracticeState } from '@/utils/practice/practiceState';

import { useIsCompactLayout } from './PracticeLayout';

export function PracticeFingerboard({ state }: { state: PracticeState }): ReactElement {
  const note = state.score.notes[useCursorNoteIndex(state)];
  return (
    <FingerboardCard
      note={note}
      noteName={formatPitchClass(getNoteSpelling(note, state.score))}
      showBow
      isCompact={useIsCompactLayout()}
    />
  );
}
