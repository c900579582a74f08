import { applyRangeFix, listOctaveShifts, transposeByOctaves } from '../arrangement/range';
import type { Melody } from '../arrangement/types';
import { MAX_FIRST_POSITION_MIDI } from '../fingering/handShapes';
import { clampValue } from '../math/statistics';

/**
 * Moves a melody by the fewest octaves that put it in first position, or else as low as the cello
 * goes. Notes move singly only when the melody is too wide for C2 to A5 in every octave.
 */
export function fitToCello(melody: Melody): Melody {
  const shifts = listOctaveShifts(melody.notes);
  if (shifts.length === 0) {
    return applyRangeFix(melody, 'moveNotes');
  }
  const [lowestShift] = shifts;
  const highestMidi = Math.max(...melody.notes.map((note) => note.midi));
  const highestShift = Math.floor((MAX_FIRST_POSITION_MIDI - highestMidi) / 12);
  const fitsFirstPosition = lowestShift <= highestShift;
  return transposeByOctaves(
    melody,
    fitsFirstPosition ? clampValue(0, lowestShift, highestShift) : lowestShift,
  );
}
