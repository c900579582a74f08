import type { MeasureDirections } from '@/utils/arrangement/types';
import { clampValue } from '@/utils/math/statistics';

import { findChild, findChildren, getChildText, type XmlElement } from './xmlElement';

const DEFAULT_PASS_COUNT = 2;
/** Bounds the length of the written-out part. Pachelbel's ground bass has 28 passes. */
const MAX_PASS_COUNT = 64;
const BEAT_UNIT_QUARTERS: Readonly<Partial<Record<string, number>>> = {
  whole: 4,
  half: 2,
  quarter: 1,
  eighth: 0.5,
  '16th': 0.25,
};
const DIRECTION_MARKUP =
  /<(ending|repeat|metronome|sound\s[^<>]*(tempo|dacapo|segno|coda|fine)\s*=)/;

/** A quick test of unparsed text, false only when the measure has no repeat, jump or tempo mark. */
export function mayContainDirections(measureXml: string): boolean {
  return DIRECTION_MARKUP.test(measureXml);
}

/** Reads the repeat signs, endings, jumps and tempo of a measure. Absent marks have no key. */
export function readDirections(measure: XmlElement): MeasureDirections {
  const directions: MeasureDirections = {};
  for (const child of measure.children) {
    if (child.name === 'barline') {
      applyBarline(directions, child);
    } else if (child.name === 'sound') {
      applySound(directions, child);
    } else if (child.name === 'direction') {
      findChildren(child, 'sound').forEach((sound) => applySound(directions, sound));
      findChildren(child, 'direction-type')
        .flatMap((type) => findChildren(type, 'metronome'))
        .forEach((metronome) => applyTempo(directions, readMetronome(metronome)));
    }
  }
  return directions;
}

function applyBarline(directions: MeasureDirections, barline: XmlElement): void {
  const repeat = findChild(barline, 'repeat')?.attributes;
  if (repeat?.direction === 'forward') {
    directions.startsRepeat = true;
  } else if (repeat?.direction === 'backward') {
    directions.repeatCount = parsePassNumber(repeat.times ?? '');
  } else if (getChildText(barline, 'bar-style') === 'light-heavy') {
    directions.hasFinalBarline = true;
  }

  const ending = findChild(barline, 'ending')?.attributes;
  const endingNumbers = ending?.number?.match(/\d+/g);
  if (ending?.type === 'start' && endingNumbers) {
    directions.endingNumbers = endingNumbers.slice(0, MAX_PASS_COUNT).map(parsePassNumber);
  } else if (ending?.type === 'stop' || ending?.type === 'discontinue') {
    directions.hasEndingStop = true;
  }
}

function parsePassNumber(text: string): number {
  return clampValue(Number.parseInt(text, 10) || DEFAULT_PASS_COUNT, 1, MAX_PASS_COUNT);
}

function applySound(directions: MeasureDirections, { attributes }: XmlElement): void {
  applyTempo(directions, Number(attributes.tempo));
  if (attributes.dacapo === 'yes') directions.jump = 'daCapo';
  if (attributes.dalsegno !== undefined) directions.jump = 'dalSegno';
  if (attributes.segno !== undefined) directions.isSegno = true;
  if (attributes.coda !== undefined) directions.isCoda = true;
  if (attributes.tocoda !== undefined) directions.isToCoda = true;
  if (attributes.fine !== undefined) directions.isFine = true;
}

/** Keeps the first usable tempo of the measure. */
function applyTempo(directions: MeasureDirections, quartersPerMinute: number): void {
  if (Number.isFinite(quartersPerMinute) && quartersPerMinute > 0) {
    directions.quartersPerMinute ??= quartersPerMinute;
  }
}

/** Returns quarter notes per minute, or NaN for a mark with no number. The text may be "c. 60". */
function readMetronome(metronome: XmlElement): number {
  const beatsPerMinute = Number(/\d+(\.\d+)?/.exec(getChildText(metronome, 'per-minute'))?.[0]);
  const unitQuarters = BEAT_UNIT_QUARTERS[getChildText(metronome, 'beat-unit')] ?? 1;
  const dotFactor = findChild(metronome, 'beat-unit-dot') ? 1.5 : 1;
  return beatsPerMinute * unitQuarters * dotFactor;
}
