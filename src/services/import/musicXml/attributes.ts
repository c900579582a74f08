import { computeSum } from '@/utils/math/statistics';
import type { Clef } from '@/utils/music/types';

import { normalizeKeySig, normalizeTimeSig } from '../normalize';
import {
  findChild,
  findChildren,
  findDescendant,
  getChildNumber,
  getChildText,
  type XmlElement,
} from './xmlElement';

/** The interval from written to sounding pitch. */
export interface Transposition {
  semitones: number;
  steps: number;
}

/** The values of `<attributes>` elements, each of which holds until it is changed. */
export interface PartAttributes {
  divisionsPerQuarter: number;
  /** Null until the part gives one. */
  timeSig: string | null;
  writtenFifths: number;
  /** Empty when the key names none. */
  mode: string;
  transposition: Transposition;
  clefsByStaff: Map<number, Clef | undefined>;
  /** The number of measures that the current % sign repeats, or 0. */
  repeatDistance: number;
}

const STEPS_PER_OCTAVE = 7;
/** By sign and line; a sign with no line is on its usual one. */
const CELLO_CLEFS: ReadonlyMap<string, Clef> = new Map([
  ['F', 'bass'],
  ['F4', 'bass'],
  ['C4', 'tenor'],
  ['G', 'treble'],
  ['G2', 'treble'],
]);

export function createPartAttributes(): PartAttributes {
  return {
    divisionsPerQuarter: 1,
    timeSig: null,
    writtenFifths: 0,
    mode: '',
    transposition: { semitones: 0, steps: 0 },
    clefsByStaff: new Map(),
    repeatDistance: 0,
  };
}

export function updateAttributes(attributes: PartAttributes, element: XmlElement): void {
  const divisions = getChildNumber(element, 'divisions') ?? attributes.divisionsPerQuarter;
  if (divisions <= 0) {
    throw new RangeError(`<divisions> must be positive, got ${divisions}`);
  }
  attributes.divisionsPerQuarter = divisions;

  const key = findChild(element, 'key');
  if (key) {
    attributes.writtenFifths = getChildNumber(key, 'fifths') ?? 0;
    attributes.mode = getChildText(key, 'mode');
  }
  const time = findChild(element, 'time');
  if (time) {
    attributes.timeSig = readTimeSig(time);
  }
  const transpose = findChild(element, 'transpose');
  if (transpose) {
    attributes.transposition = readTransposition(transpose);
  }
  const measureRepeat = findDescendant(element, 'measure-style', 'measure-repeat');
  if (measureRepeat) {
    const isStart = measureRepeat.attributes.type === 'start';
    attributes.repeatDistance = isStart ? Number(measureRepeat.text) || 1 : 0;
  }
  for (const clef of findChildren(element, 'clef')) {
    attributes.clefsByStaff.set(Number(clef.attributes.number ?? 1), readClef(clef));
  }
}

export function getSoundingKeySig({ writtenFifths, mode, transposition }: PartAttributes): string {
  const addedFifths = STEPS_PER_OCTAVE * transposition.semitones - 12 * transposition.steps;
  return normalizeKeySig(writtenFifths + addedFifths, mode === 'minor' || mode === 'aeolian');
}

/** Adds up composite signatures: 3+2/8 is 5/8, and 2/4 + 3/8 is 7/8. */
function readTimeSig(time: XmlElement): string {
  const denominators = findChildren(time, 'beat-type').map(({ text }) => Number(text));
  const commonDenominator = denominators.reduce((max, value) => Math.max(max, value), 1);
  const numerators = findChildren(time, 'beats').map(
    ({ text }, index) =>
      (computeSum(text.split('+').map(Number)) * commonDenominator) / denominators[index],
  );
  return normalizeTimeSig(computeSum(numerators), commonDenominator);
}

function readTransposition(transpose: XmlElement): Transposition {
  const semitones = getChildNumber(transpose, 'chromatic') ?? 0;
  const steps = getChildNumber(transpose, 'diatonic') ?? (semitones * STEPS_PER_OCTAVE) / 12;
  const octaves = getChildNumber(transpose, 'octave-change') ?? 0;
  return {
    semitones: Math.round(semitones + 12 * octaves),
    steps: Math.round(steps + STEPS_PER_OCTAVE * octaves),
  };
}

function readClef(clef: XmlElement): Clef | undefined {
  return getChildNumber(clef, 'clef-octave-change')
    ? undefined
    : CELLO_CLEFS.get(getChildText(clef, 'sign') + getChildText(clef, 'line'));
}
