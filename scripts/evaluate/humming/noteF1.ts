import type { PerformedNote } from '@/utils/arrangement/types';

const ONSET_TOLERANCE_SEC = 0.1;

/** Pairs as many notes as possible, one to one, by onset and pitch, and returns the F1 of that. */
export function computeNoteF1(
  detectedNotes: readonly PerformedNote[],
  expectedNotes: readonly PerformedNote[],
  toleranceSemitones = 1,
): number {
  const detectedByExpected = new Map<PerformedNote, PerformedNote>();

  /** Looks for an augmenting path, as in Kuhn's algorithm for bipartite matching. */
  function assignNote(detected: PerformedNote, visitedNotes: Set<PerformedNote>): boolean {
    for (const expected of expectedNotes) {
      const isMatch =
        Math.abs(detected.onsetSec - expected.onsetSec) <= ONSET_TOLERANCE_SEC &&
        Math.abs(detected.midi - expected.midi) <= toleranceSemitones;
      if (!isMatch || visitedNotes.has(expected)) continue;
      visitedNotes.add(expected);
      const assignedNote = detectedByExpected.get(expected);
      if (!assignedNote || assignNote(assignedNote, visitedNotes)) {
        detectedByExpected.set(expected, detected);
        return true;
      }
    }
    return false;
  }

  const matchCount = detectedNotes.filter((note) => assignNote(note, new Set())).length;
  return matchCount === 0 ? 0 : (2 * matchCount) / (detectedNotes.length + expectedNotes.length);
}
