/** The left-hand facts of the cello. Every offset counts semitones above the open string. */
import type { Note } from '../music/types';

export interface HandShape {
  /** Four fingers are used on the neck, three above it, and the thumb joins in thumb position. */
  region: 'neck' | 'upper' | 'thumb';
  position: string;
  positionOffset: number;
  extension?: Note['extension'];
  /** Indexed by finger number. Index 0 is the thumb, which is null while it is off the string. */
  fingerOffsets: readonly (number | null)[];
}

export const FIRST_POSITION_OFFSET = 2;
const FOURTH_POSITION_OFFSET = 7;
const THUMB_POSITION = 'thumb';

/** D4. A forward extension reaches a semitone higher, but there cellists shift instead. */
export const MAX_FIRST_POSITION_MIDI = 62;

/** Indexed by `positionOffset - 1`. */
const POSITION_LABELS = [
  'half',
  '1st',
  'lower 2nd',
  'upper 2nd',
  '3rd',
  'upper 3rd',
  '4th',
  '5th',
  'upper 5th',
  '6th',
  'upper 6th',
  '7th',
];

/** The fourth finger is rare in 5th position and unused above it. */
const MAX_FOUR_FINGER_POSITION_OFFSET = 9;
/** Two octaves: A5 on the A string. */
const MAX_THUMB_OFFSET = 24;
/** In thumb position the first finger of the closed hand is a tone above the thumb. */
const THUMB_TO_FIRST_FINGER_SEMITONES = 2;

/** Fingers 1 to 4 from `positionOffset`. An extension opens only between fingers 1 and 2. */
const CLOSED_PATTERN = [0, 1, 2, 3];
const EXTENSION_PATTERNS = { backward: [-1, 1, 2, 3], forward: [0, 2, 3, 4] };

/** Fingers 1 to 3 from `positionOffset`, each a semitone or a tone above the previous one. */
const UPPER_PATTERNS = [
  [0, 2, 3],
  [0, 1, 3],
  [0, 2, 4],
  [0, 1, 2],
];

/** Thumb and fingers 1 to 3 from the thumb; the major tetrachord is the basic pattern. */
const THUMB_PATTERNS = [
  [0, 2, 4, 5],
  [0, 2, 3, 5],
  [0, 1, 3, 5],
  [0, 2, 4, 6],
  [0, 1, 3, 4],
];

/** Maps the touched offset of a natural harmonic to the interval that sounds above the string. */
export const HARMONIC_INTERVALS: ReadonlyMap<number, number> = new Map([
  [12, 12],
  [7, 19],
  [19, 19],
  [5, 24],
  [24, 24],
]);

/** Returns the label stored in `Note.position`; offsets above 7th position are thumb position. */
export function getPositionLabel(positionOffset: number): string {
  return POSITION_LABELS[positionOffset - 1] ?? THUMB_POSITION;
}

/** Returns the distance from the nut as a fraction of the string length: 1 − 2^(−offset / 12). */
export function getStringLengthFraction(offset: number): number {
  return 1 - 2 ** (-offset / 12);
}

function createFingerShape(positionOffset: number, pattern: readonly number[]): HandShape {
  return {
    region: positionOffset <= FOURTH_POSITION_OFFSET ? 'neck' : 'upper',
    position: getPositionLabel(positionOffset),
    positionOffset,
    fingerOffsets: [null, ...pattern.map((step) => positionOffset + step)],
  };
}

function listNeckShapes(positionOffset: number): HandShape[] {
  const extendedShapes = (['backward', 'forward'] as const)
    .map((extension) => ({
      ...createFingerShape(positionOffset, EXTENSION_PATTERNS[extension]),
      extension,
    }))
    // In half position a backward extension would put the first finger on the nut.
    .filter((shape) => shape.fingerOffsets[1] !== 0);
  return [createFingerShape(positionOffset, CLOSED_PATTERN), ...extendedShapes];
}

function listUpperShapes(positionOffset: number): HandShape[] {
  const patterns =
    positionOffset <= MAX_FOUR_FINGER_POSITION_OFFSET
      ? [...UPPER_PATTERNS, CLOSED_PATTERN]
      : UPPER_PATTERNS;
  return patterns.map((pattern) => createFingerShape(positionOffset, pattern));
}

function listThumbShapes(thumbOffset: number): HandShape[] {
  return THUMB_PATTERNS.map((pattern) => ({
    region: 'thumb',
    position: THUMB_POSITION,
    positionOffset: thumbOffset + THUMB_TO_FIRST_FINGER_SEMITONES,
    fingerOffsets: pattern.map((step) => thumbOffset + step),
  }));
}

function listOffsets(firstOffset: number, lastOffset: number): number[] {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) => firstOffset + index);
}

export const HAND_SHAPES: readonly HandShape[] = [
  ...listOffsets(1, FOURTH_POSITION_OFFSET).flatMap(listNeckShapes),
  ...listOffsets(FOURTH_POSITION_OFFSET + 1, POSITION_LABELS.length).flatMap(listUpperShapes),
  ...listOffsets(1, MAX_THUMB_OFFSET).flatMap(listThumbShapes),
];

export const FIRST_POSITION_SHAPE = createFingerShape(FIRST_POSITION_OFFSET, CLOSED_PATTERN);
