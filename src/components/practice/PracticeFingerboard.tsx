import type { ReactElement } from 'react';

import { useCursorNoteIndex } from '@/hooks/practice/useCursorNoteIndex';
import { formatPitchClass, getNoteSpelling } from '@/utils/music/spelling';
import type { PracticeState } from '@/utils/practice/practiceState';

import { MelodyFingerboardCard } from '../fingerboard/MelodyFingerboardCard';
import { useIsCompactLayout } from './PracticeLayout';

export function PracticeFingerboard({ state }: { state: PracticeState }): ReactElement {
  const note = state.score.notes[useCursorNoteIndex(state)];
  return (
    <MelodyFingerboardCard
      notes={state.score.notes}
      note={note}
      noteName={formatPitchClass(getNoteSpelling(note, state.score))}
      showBow
      isCompact={useIsCompactLayout()}
    />
  );
}
