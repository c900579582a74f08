import type { Melody } from '../arrangement/types';
import {
  convertFifthsToKeySig,
  convertKeySigToFifths,
  getTonicChroma,
  type KeyMode,
  parseKeySig,
} from '../music/keys';
import { fitToCello } from './fitToCello';

/** One signature for each of the twelve tonics, from five flats to six sharps. */
const KEY_CHOICE_FIFTHS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];

/** Lists the twelve keys of the mode of `keySig`, from C upwards. `keySig` keeps its spelling. */
export function listKeyChoices(keySig: string): string[] {
  const { mode } = parseKeySig(keySig);
  return KEY_CHOICE_FIFTHS.map((fifths) => convertFifthsToKeySig(fifths, mode))
    .map((choice) => (getTonicChroma(choice) === getTonicChroma(keySig) ? keySig : choice))
    .sort((left, right) => getTonicChroma(left) - getTonicChroma(right));
}

/** Returns the key of `mode` with the same signature: ("G", "minor") gives "Em". */
export function getRelativeKeySig(keySig: string, mode: KeyMode): string {
  return convertFifthsToKeySig(convertKeySigToFifths(keySig), mode);
}

/** Transposes by the smallest interval between the two signatures, then fits the cello again. */
export function transposeToKey(melody: Melody, keySig: string): Melody {
  const chromaDifference =
    getTonicChroma(getRelativeKeySig(keySig, 'major')) -
    getTonicChroma(getRelativeKeySig(melody.keySig, 'major'));
  const semitones = chromaDifference - 12 * Math.round(chromaDifference / 12);
  if (semitones === 0) {
    return { ...melody, keySig };
  }
  const notes = melody.notes.map((note) => ({ ...note, midi: note.midi + semitones }));
  return fitToCello({ ...melody, notes, keySig });
}
