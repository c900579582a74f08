import { HARMONIC_INTERVALS } from '../fingering/handShapes';
import { groupAdjacent } from '../math/groupAdjacent';
import { OPEN_STRING_MIDI, STRING_NAMES } from '../music/tuning';
import type { SourceNote } from './types';

/** Maps a touched offset to the interval that sounds. Adds the fifth and sixth partials. */
const SOUNDING_INTERVALS: ReadonlyMap<number, number> = new Map([
  ...HARMONIC_INTERVALS,
  [4, 28],
  [9, 28],
  [16, 28],
  [3, 31],
]);
/** Where a pitch is a node of two strings, it means the node nearer the nut. */
const STRINGS_FROM_HIGHEST = [...STRING_NAMES].reverse();

/** Gives each harmonic of sorted `notes` its sounding pitch. Only a cello's strings are known. */
export function resolveHarmonics(notes: readonly SourceNote[], isCello: boolean): SourceNote[] {
  const chords = groupAdjacent(notes, (previous, next) => previous.startBeat === next.startBeat);
  return chords.flatMap((chord) => {
    const stoppedNote = chord.find((note) => note.harmonicSign !== 'diamond');
    return chord.map((note) => {
      if (!note.harmonicSign) {
        return note;
      }
      const harmonic =
        resolveArtificialHarmonic(note, stoppedNote) ??
        (isCello ? resolveNaturalHarmonic(note) : null);
      return harmonic ?? { ...note, harmonicSign: undefined };
    });
  });
}

function resolveArtificialHarmonic(note: SourceNote, stoppedNote?: SourceNote): SourceNote | null {
  if (note.harmonicSign !== 'diamond' || !stoppedNote) {
    return null;
  }
  const interval = SOUNDING_INTERVALS.get(note.midi - stoppedNote.midi);
  const { spelling, finger, string, isThumb, ...otherFields } = note;
  return interval === undefined ? null : { ...otherFields, midi: stoppedNote.midi + interval };
}

function resolveNaturalHarmonic(note: SourceNote): SourceNote | null {
  for (const string of note.string ? [note.string] : STRINGS_FROM_HIGHEST) {
    const harmonicOffset = note.midi - OPEN_STRING_MIDI[string];
    const interval = SOUNDING_INTERVALS.get(harmonicOffset);
    if (interval === harmonicOffset || (interval && note.harmonicSign === 'diamond')) {
      const midi = OPEN_STRING_MIDI[string] + interval;
      // A "0" over a harmonic is its circle, not an open string.
      const finger = note.finger === 0 && !note.isThumb ? undefined : note.finger;
      return { ...note, midi, spelling: undefined, string, finger, harmonicOffset };
    }
  }
  return null;
}
