import type { MeasureDirections } from '@/utils/arrangement/types';
import { clampValue } from '@/utils/math/statistics';

import { getNoteTypeBeats } from './duration';
import { findChild, findChildren, getChildText, type XmlElement } from './xmlElement';

const DEFAULT_PASS_COUNT = 2;
/** Bounds the length of the written-out part. Pachelbel's ground bass has 28 passes. */
const MAX_PASS_COUNT = 64;
const DIRECTION_MARKUP =
  /<(ending|repeat|metronome|words|segno|coda|sound\s[^<>]*(tempo|dacapo|segno|coda|fine)\s*=)/;
/** Some programs write jumps only as text, with no `<sound>` element. */
const WORD_PATTERNS = {
  daCapo: /\b(d\.\s?c|da capo)\b/i,
  dalSegno: /\b(d\.\s?s|dal segno)\b/i,
  fine: /^\W*fine\W*$/i,
  toCoda: /^(to|al|alla) coda\b/i,
  destination: /\bal\b/i,
  /** As in "tacet on D.S.". */
  remark: /\b(on|only|after|tacet)\b/i,
};

/** A quick test of unparsed text, false only when the measure has no repeat, jump or tempo mark. */
export function mayContainDirections(measureXml: string): boolean {
  return DIRECTION_MARKUP.test(measureXml);
}

/** Reads the repeat signs, endings, jumps and tempo of a measure. Absent marks have no key. */
export function readDirections(measure: XmlElement): MeasureDirections {
  const directions: MeasureDirections = {};
  const hasClosingBarline = findChildren(measure, 'barline').some(
    ({ attributes }) => attributes.location !== 'left',
  );
  for (const child of measure.children) {
    if (child.name === 'barline') {
      applyBarline(directions, child);
    } else if (child.name === 'sound') {
      applySound(directions, child);
    } else if (child.name === 'direction') {
      findChildren(child, 'sound').forEach((sound) => applySound(directions, sound));
      for (const type of findChildren(child, 'direction-type')) {
        type.children.forEach((mark) => applyMark(directions, mark));
        const text = findChildren(type, 'words')
          .map((words) => words.text)
          .join(' ');
        applyWords(directions, text, hasClosingBarline);
      }
    }
  }
  // Beside a jump, the signs are part of its text: "D.S.", the segno, "al", the coda sign.
  const { isSegno, isToCoda, isFine, ...otherDirections } = directions;
  return directions.jump ? otherDirections : directions;
}

function applyMark(directions: MeasureDirections, mark: XmlElement): void {
  if (mark.name === 'metronome') {
    applyTempo(directions, readMetronome(mark));
  } else if (mark.name === 'segno') {
    directions.isSegno = true;
  } else if (mark.name === 'coda') {
    // The same sign opens the coda, but there it comes after the jump and has no effect.
    directions.isToCoda = true;
  }
}

/** With no destination and no closing barline, "da capo" is a heading such as "Aria da capo". */
function applyWords(directions: MeasureDirections, text: string, hasClosingBarline: boolean): void {
  const mayJump =
    (hasClosingBarline || WORD_PATTERNS.destination.test(text)) && !WORD_PATTERNS.remark.test(text);
  if (mayJump && WORD_PATTERNS.daCapo.test(text)) directions.jump ??= 'daCapo';
  if (mayJump && WORD_PATTERNS.dalSegno.test(text)) directions.jump ??= 'dalSegno';
  if (WORD_PATTERNS.fine.test(text)) directions.isFine = true;
  if (WORD_PATTERNS.toCoda.test(text)) directions.isToCoda = true;
}

function applyBarline(directions: MeasureDirections, barline: XmlElement): void {
  barline.children.forEach((mark) => applyMark(directions, mark));
  const repeat = findChild(barline, 'repeat')?.attributes;
  if (repeat?.direction === 'forward') {
    directions.startsRepeat = true;
  } else if (repeat?.direction === 'backward') {
    directions.repeatCount = parsePassNumber(repeat.times ?? '');
  } else if (getChildText(barline, 'bar-style') === 'light-heavy') {
    directions.hasFinalBarline = true;
  }

  const ending = findChild(barline, 'ending');
  const endingType = ending?.attributes.type;
  const endingNumbers = ending?.attributes.number?.match(/\d+/g) ?? ending?.text.match(/\d+/g);
  if (endingType === 'start' && endingNumbers) {
    directions.endingNumbers = endingNumbers.slice(0, MAX_PASS_COUNT).map(parsePassNumber);
  } else if (endingType === 'stop' || endingType === 'discontinue') {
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
  const dotCount = findChildren(metronome, 'beat-unit-dot').length;
  return beatsPerMinute * (getNoteTypeBeats(getChildText(metronome, 'beat-unit'), dotCount) ?? 1);
}
