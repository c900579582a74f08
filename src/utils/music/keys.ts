import * as TonalNote from '@tonaljs/note';

import { findPartitionIndex } from '../math/search';
import { BEAT_EPSILON } from './limits';
import type { Clef, Score } from './types';

export type KeyMode = 'major' | 'minor';

/** A key signature has at most seven sharps or flats. */
export const MAX_KEY_FIFTHS = 7;

/** The tonics of the keys with no sharp or flat. */
const NATURAL_TONICS: Readonly<Record<KeyMode, string>> = { major: 'C', minor: 'A' };

/** `fifths` counts sharps, or flats when negative: (2, "minor") gives "Bm". */
export function convertFifthsToKeySig(fifths: number, mode: KeyMode): string {
  if (!Number.isInteger(fifths) || Math.abs(fifths) > MAX_KEY_FIFTHS) {
    throw new RangeError(`fifths must be an integer in [-7, 7], got ${fifths}`);
  }
  const tonic = TonalNote.transposeFifths(NATURAL_TONICS[mode], fifths);
  return mode === 'minor' ? `${tonic}m` : tonic;
}

const ALL_FIFTHS = [0, 1, 2, 3, 4, 5, 6, 7, -1, -2, -3, -4, -5, -6, -7];

const FIFTHS_BY_KEY_SIG = new Map(
  (['major', 'minor'] as const).flatMap((mode) =>
    ALL_FIFTHS.map((fifths) => [convertFifthsToKeySig(fifths, mode), fifths] as const),
  ),
);

/** All 30 keys: major before minor, and sharp keys before flat keys. */
export const KEY_SIGS: readonly string[] = [...FIFTHS_BY_KEY_SIG.keys()];

/** Returns the number of sharps, or minus the number of flats. */
export function convertKeySigToFifths(keySig: string): number {
  const fifths = FIFTHS_BY_KEY_SIG.get(keySig);
  if (fifths === undefined) {
    throw new RangeError(`keySig must be a key such as "Bb" or "F#m", got "${keySig}"`);
  }
  return fifths;
}

export function parseKeySig(keySig: string): { tonic: string; mode: KeyMode } {
  return keySig.endsWith('m')
    ? { tonic: keySig.slice(0, -1), mode: 'minor' }
    : { tonic: keySig, mode: 'major' };
}

/** Returns the pitch class of the tonic: 0 for C, up to 11 for B. */
export function getTonicChroma(keySig: string): number {
  return TonalNote.get(parseKeySig(keySig).tonic).chroma;
}

/** Replaces ASCII accidentals in a pitch name or chord symbol: "Bbm7b5" gives "B♭m7♭5". */
export function formatAccidentals(text: string): string {
  return text.replace(/#/g, '♯').replace(/b/g, '♭');
}

/** "F#m" gives "F♯ minor". */
export function formatKeyName(keySig: string): string {
  const { tonic, mode } = parseKeySig(keySig);
  return `${formatAccidentals(tonic)} ${mode}`;
}

export function getKeySigAtBeat(score: Pick<Score, 'keySig' | 'keyChanges'>, beat: number): string {
  return findChangeAtBeat(score.keyChanges, beat)?.keySig ?? score.keySig;
}

export function getClefAtBeat(score: Pick<Score, 'clef' | 'clefChanges'>, beat: number): Clef {
  const defaultClef = score.clef === 'tenor' ? 'tenor' : 'bass';
  return findChangeAtBeat(score.clefChanges, beat)?.clef ?? defaultClef;
}

function findChangeAtBeat<Change extends { startBeat: number }>(
  changes: readonly Change[],
  beat: number,
): Change | undefined {
  const nextIndex = findPartitionIndex(changes, (change) => change.startBeat < beat + BEAT_EPSILON);
  return changes[nextIndex - 1];
}
