import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { Note } from '../music/types';

/**
 * Sets each note's `slur` from `slurFlags`, which says whether it is slurred to the next. A rest
 * ends the bow stroke even under a phrase mark, so the slurs are always balanced.
 */
export function applySlurs(notes: readonly Note[], slurFlags: readonly boolean[]): Note[] {
  const linkFlags = notes.map((note, index) => {
    const nextStartBeat = notes[index + 1]?.startBeat ?? Infinity;
    return slurFlags[index] && nextStartBeat < getEndBeat(note) + BEAT_EPSILON;
  });
  return notes.map((note, index) => {
    const slur = getSlurRole(index > 0 && linkFlags[index - 1], linkFlags[index]);
    return slur === note.slur ? note : { ...note, slur };
  });
}

function getSlurRole(isLinkedToPrevious: boolean, isLinkedToNext: boolean): Note['slur'] {
  if (isLinkedToPrevious) {
    return isLinkedToNext ? 'continue' : 'stop';
  }
  return isLinkedToNext ? 'start' : undefined;
}
