import { getEndBeat } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import type { SourceNote } from './types';

export interface OverlapTolerance {
  /** Notes that start within this of each other, and sound together, are one chord. */
  chordSpreadBeats: number;
  /** A note may overlap the next by this much and still be legato in one voice. */
  legatoOverlapBeats: number;
}

const NO_TOLERANCE: OverlapTolerance = {
  chordSpreadBeats: BEAT_EPSILON,
  legatoOverlapBeats: BEAT_EPSILON,
};

/**
 * Reduces sorted notes to a line with no overlaps: the top note of each chord, unless it sounds
 * under a higher note that is still held.
 */
export function selectTopLine(
  notes: readonly SourceNote[],
  tolerance: OverlapTolerance = NO_TOLERANCE,
): SourceNote[] {
  const line: SourceNote[] = [];
  for (const note of notes) {
    const previousNote = line[line.length - 1];
    if (previousNote && isSameChord(previousNote, note, tolerance)) {
      line[line.length - 1] = note.midi > previousNote.midi ? note : previousNote;
    } else if (!previousNote || !isCovered(note, previousNote, tolerance)) {
      line.push(note);
    }
  }
  return line.map((note, index) => {
    const maxDurationBeats = (line[index + 1]?.startBeat ?? Infinity) - note.startBeat;
    return note.durationBeats > maxDurationBeats
      ? { ...note, durationBeats: maxDurationBeats }
      : note;
  });
}

/** In a fast run the onsets are just as close, but each note is half over before the next. */
function isSameChord(first: SourceNote, second: SourceNote, tolerance: OverlapTolerance): boolean {
  const delayBeats = second.startBeat - first.startBeat;
  return delayBeats <= Math.min(tolerance.chordSpreadBeats, first.durationBeats / 2);
}

function isCovered(note: SourceNote, heldNote: SourceNote, tolerance: OverlapTolerance): boolean {
  const overlapBeats = getEndBeat(heldNote) - note.startBeat;
  const isLegato =
    overlapBeats <= tolerance.legatoOverlapBeats &&
    overlapBeats < note.durationBeats - BEAT_EPSILON;
  return note.midi < heldNote.midi && overlapBeats > 0 && !isLegato;
}
