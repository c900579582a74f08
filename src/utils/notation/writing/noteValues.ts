import type { Interval, NoteValue } from './types';

/** A 128th note, the shortest value that is printed. */
export const MIN_VALUE_BEATS = 1 / 32;

/** Accepts tuplet positions that were stored to three decimals. */
export const RHYTHM_TOLERANCE_BEATS = 0.002;

export const WHOLE_VALUE: NoteValue = { denominator: 1, isDotted: false };
export const MIN_VALUE: NoteValue = { denominator: 128, isDotted: false };

const NOTE_VALUES: readonly NoteValue[] = [1, 2, 4, 8, 16, 32, 64]
  .flatMap((denominator) => [false, true].map((isDotted) => ({ denominator, isDotted })))
  .concat(MIN_VALUE);

const VALUES_BY_DURATION = new Map(NOTE_VALUES.map((value) => [getValueBeats(value), value]));

export function getValueBeats(value: NoteValue): number {
  return (value.isDotted ? 6 : 4) / value.denominator;
}

/** Returns the plain or dotted value that lasts `durationBeats`, if there is one. */
export function findNoteValue(durationBeats: number): NoteValue | undefined {
  const roundedBeats = roundToGrid(durationBeats, MIN_VALUE_BEATS);
  return isSameBeat(durationBeats, roundedBeats) ? VALUES_BY_DURATION.get(roundedBeats) : undefined;
}

export function getDurationBeats(interval: Interval): number {
  return interval.endBeat - interval.startBeat;
}

export function isSameBeat(firstBeat: number, secondBeat: number): boolean {
  return Math.abs(firstBeat - secondBeat) < RHYTHM_TOLERANCE_BEATS;
}

export function roundToGrid(beat: number, gridBeats: number): number {
  return Math.round(beat / gridBeats) * gridBeats;
}

export function isOnGrid(beat: number, gridBeats: number): boolean {
  return isSameBeat(beat, roundToGrid(beat, gridBeats));
}

/** True when `beat` lies within `interval` and on neither of its ends. */
export function isInside(beat: number, interval: Interval): boolean {
  return (
    beat > interval.startBeat + RHYTHM_TOLERANCE_BEATS &&
    beat < interval.endBeat - RHYTHM_TOLERANCE_BEATS
  );
}
