import * as TonalNote from '@tonaljs/note';

import {
  convertKeySigToFifths,
  formatAccidentals,
  getKeySigAtBeat,
  type KeyMode,
  parseKeySig,
} from './keys';
import type { Note, Score } from './types';

/**
 * Offsets on the line of fifths from the major tonic of the key signature. The twelve spellings
 * start at `firstOffset`: E♭ to G♯ in C major, and B♭ to D♯ in A minor. `scaleOffsets` are the
 * notes of the scale, with the raised sixth and seventh in minor.
 */
const SPELLING_RULES: Readonly<Record<KeyMode, { firstOffset: number; scaleOffsets: number[] }>> = {
  major: { firstOffset: -3, scaleOffsets: [-1, 0, 1, 2, 3, 4, 5] },
  minor: { firstOffset: -2, scaleOffsets: [-1, 0, 1, 2, 3, 4, 5, 6, 8] },
};

const ACCIDENTAL_NAMES: Readonly<Record<string, string>> = {
  '#': 'sharp',
  '##': 'double sharp',
  b: 'flat',
  bb: 'double flat',
};

/**
 * Returns the scientific pitch name of `midi` in a key: (61, "Dm") gives "C#4". Only a note of
 * the scale takes a double accidental or a spelling such as E♯.
 */
export function spellMidi(midi: number, keySig: string): string {
  const keyFifths = convertKeySigToFifths(keySig);
  const { firstOffset, scaleOffsets } = SPELLING_RULES[parseKeySig(keySig).mode];
  // A semitone is seven steps along the line of fifths, modulo 12.
  const offset = firstOffset + ((((7 * midi - keyFifths - firstOffset) % 12) + 12) % 12);
  const pitchClass = TonalNote.transposeFifths('C', keyFifths + offset);
  return TonalNote.enharmonic(
    TonalNote.fromMidi(midi),
    scaleOffsets.includes(offset) ? pitchClass : TonalNote.simplify(pitchClass),
  );
}

/** Returns the note's own spelling, or its spelling in the key at its beat. */
export function getNoteSpelling(
  note: Pick<Note, 'midi' | 'spelling' | 'startBeat'>,
  score: Pick<Score, 'keySig' | 'keyChanges'>,
): string {
  return note.spelling ?? spellMidi(note.midi, getKeySigAtBeat(score, note.startBeat));
}

/** "F#3" gives "F♯3". */
export function formatNoteName(spelling: string): string {
  return formatAccidentals(spelling);
}

/** "F#3" gives "F♯". */
export function formatPitchClass(spelling: string): string {
  return formatAccidentals(TonalNote.pitchClass(spelling));
}

/** "F#3" gives "F sharp", for sentences and screen readers. */
export function formatSpokenName(spelling: string): string {
  const { letter, acc } = TonalNote.get(spelling);
  return acc ? `${letter} ${ACCIDENTAL_NAMES[acc]}` : letter;
}
