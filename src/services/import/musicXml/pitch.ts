import type { SourceNote } from '@/utils/arrangement/types';

import type { Transposition } from './attributes';
import { getChildNumber, getChildText, type XmlElement } from './xmlElement';

const STEP_LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];
const STEP_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const ACCIDENTALS: Readonly<Partial<Record<number, string>>> = {
  [-2]: 'bb',
  [-1]: 'b',
  0: '',
  1: '#',
  2: '##',
};
/** B♯9, the highest pitch that MusicXML can write. */
const MAX_MIDI = 132;

/** Returns the sounding pitch. A microtone or a triple accidental has no spelling. */
export function readPitch(
  pitch: XmlElement,
  transposition: Transposition,
): Pick<SourceNote, 'midi' | 'spelling'> {
  const letter = getChildText(pitch, 'step');
  const octave = getChildNumber(pitch, 'octave') ?? NaN;
  const letterIndex = STEP_LETTERS.indexOf(letter.toUpperCase());
  const writtenStep = (octave + 1) * STEP_LETTERS.length + letterIndex;
  const alteration = getChildNumber(pitch, 'alter') ?? 0;
  const midi = getNaturalMidi(writtenStep) + alteration + transposition.semitones;
  if (letterIndex === -1 || !(midi >= 0 && midi <= MAX_MIDI)) {
    throw new RangeError(
      `<pitch> must sound in MIDI [0, ${MAX_MIDI}], got step "${letter}" and octave ${octave}`,
    );
  }
  return { midi, spelling: spellStep(writtenStep + transposition.steps, midi) };
}

/** `step` counts letter names from C-1, which is MIDI 0. */
function getNaturalMidi(step: number): number {
  return 12 * Math.floor(step / STEP_LETTERS.length) + STEP_SEMITONES[step % STEP_LETTERS.length];
}

function spellStep(step: number, midi: number): string | undefined {
  const accidental = ACCIDENTALS[midi - getNaturalMidi(step)];
  const octave = Math.floor(step / STEP_LETTERS.length) - 1;
  return accidental === undefined
    ? undefined
    : `${STEP_LETTERS[step % STEP_LETTERS.length]}${accidental}${octave}`;
}
