import { convertFifthsToKeySig, convertKeySigToFifths } from '../music/keys';
import { spellMidi } from '../music/spelling';
import { getLocationOffset, type Location } from './pitchSamples';

/** A key signature's scale spans these steps on the line of fifths, from its major tonic. */
const SCALE_FIFTHS = [-1, 0, 1, 2, 3, 4, 5];
const SEMITONES_PER_FIFTH = 7;

export function isInKey(midi: number, keySig: string): boolean {
  const keyFifths = convertKeySigToFifths(keySig);
  return SCALE_FIFTHS.some((step) => (midi - (keyFifths + step) * SEMITONES_PER_FIFTH) % 12 === 0);
}

/**
 * Returns a key that contains both the location and its open string. On the D string that is
 * D major or D minor, except for E flat (G minor) and G sharp (A major).
 */
export function getLocationKeySig(location: Location): string {
  const stringFifths = convertKeySigToFifths(location.string);
  switch (getLocationOffset(location) % 12) {
    case 1:
      return convertFifthsToKeySig(stringFifths - 4, 'minor');
    case 6:
      return convertFifthsToKeySig(stringFifths + 1, 'major');
    default:
      return isInKey(location.midi, location.string) ? location.string : `${location.string}m`;
  }
}

/** Returns a scientific pitch name such as "F#3". */
export function spellLocation(location: Location): string {
  return spellMidi(location.midi, getLocationKeySig(location));
}
