import { applyRangeFix, listOctaveShifts, transposeByOctaves } from '../arrangement/range';
import type { Melody } from '../arrangement/types';
import { OPEN_STRING_MIDI } from '../music/tuning';
import { clampValue } from '../math/statistics';

/** D4, the fourth finger on the A string. */
export const MAX_FIRST_POSITION_MIDI = OPEN_STRING_MIDI.A + 5;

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
