import type { PerformedNote } from '../arrangement/types';
import { DEFAULT_TUNING } from '../music/tuning';
import type { PitchFrame } from '../pitch/types';
import { removeBackgroundNotes } from './removeBackgroundNotes';
import { roundToSemitones } from './roundToSemitones';
import { splitNotes } from './splitNotes';
import { splitSyllables } from './splitSyllables';
import type { SungNote } from './types';

/** Returns the notes of one voice, in order and without overlaps, in the octave that was sung. */
export function transcribeMelody(
  frames: readonly PitchFrame[],
  a4Hz: number = DEFAULT_TUNING.a4Hz,
): PerformedNote[] {
  return resolveMelody(detectSungNotes(frames, a4Hz), frames);
}

/** The first stage, in which a note depends only on the frames near it. */
export function detectSungNotes(frames: readonly PitchFrame[], a4Hz: number): SungNote[] {
  return splitSyllables(frames, a4Hz).flatMap(splitNotes);
}

/** The second stage, which compares each note with the whole hum: its level, register and scale. */
export function resolveMelody(
  sungNotes: readonly SungNote[],
  frames: readonly PitchFrame[],
): PerformedNote[] {
  const notes = removeBackgroundNotes(sungNotes, frames);
  const midis = roundToSemitones(notes.map((note) => note.pitch));
  return notes.map(({ onsetSec, offsetSec }, index) => ({
    midi: midis[index],
    onsetSec,
    offsetSec,
  }));
}
