import { useLivePassStore } from '@/context/livePassStore';
import { findFirstNoteIndex } from '@/utils/practice/barRange';
import type { PracticeState } from '@/utils/practice/practiceState';

/** Returns the note being played, or between runs the note that the next run starts on. */
export function useCursorNoteIndex(state: PracticeState): number {
  const liveNoteIndex = useLivePassStore(({ progress }) => progress?.noteIndex);
  return state.activity !== null && liveNoteIndex !== undefined
    ? liveNoteIndex
    : findFirstNoteIndex(state, state.startBar);
}
