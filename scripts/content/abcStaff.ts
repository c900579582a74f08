import type { AccidentalName, ClefProperties, KeySignature, Meter } from 'abcjs';

import type { Clef } from '@/utils/music/types';

const LETTERS = 'CDEFGAB';
/** abcjs reports tenor clef as an alto clef on the fourth line. */
const TENOR_CLEF_POSITION = 8;

const ACCIDENTAL_SIGNS: Partial<Record<AccidentalName, string>> = {
  dblflat: 'bb',
  flat: 'b',
  natural: '',
  sharp: '#',
  dblsharp: '##',
};

export function readClef({ type, clefPos }: ClefProperties): Clef {
  if (type === 'bass' || type === 'treble') return type;
  if (type === 'alto' && clefPos === TENOR_CLEF_POSITION) return 'tenor';
  throw new Error(`clef must be bass, tenor or treble, got ${type}`);
}

export function readKeySig({ root, acc, mode }: KeySignature): string {
  if (!LETTERS.includes(root) || (mode !== '' && mode !== 'm')) {
    throw new Error(`K: must name a major or minor key, got "${root}${acc}${mode}"`);
  }
  return `${root}${acc}${mode}`;
}

export function readTimeSig({ type, value }: Meter): string {
  if (type === 'common_time') return '4/4';
  if (type === 'cut_time') return '2/2';
  if (value?.length !== 1) throw new Error('M: must be one fraction, such as 3/4');
  return `${value[0].num}/${value[0].den}`;
}

/** Returns a name such as "F#3" for `step`, which counts staff positions from middle C. */
export function spellStep(step: number, key: KeySignature, barAccidental?: AccidentalName): string {
  const octaveOffset = Math.floor(step / LETTERS.length);
  const letter = LETTERS[step - octaveOffset * LETTERS.length];
  const keyAccidental = key.accidentals?.find(
    ({ note, acc }) => note.toUpperCase() === letter && acc !== 'natural',
  )?.acc;
  const accidental = barAccidental ?? keyAccidental ?? 'natural';
  const sign = ACCIDENTAL_SIGNS[accidental];
  if (sign === undefined) throw new Error(`unsupported accidental ${accidental}`);
  return `${letter}${sign}${4 + octaveOffset}`;
}
