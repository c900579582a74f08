import { MAX_NOTE_COUNT } from '../music/limits';
import type { Melody } from './types';

/** Bounds the work and storage for a part of few notes and very long rests or many repeats. */
export const MAX_BAR_COUNT = 10_000;
/** Clef, key and meter changes together. Keeps an idea within Android's 2 MB storage row. */
export const MAX_SIGNATURE_CHANGE_COUNT = 4000;

export type PartLengthUnit = 'notes' | 'bars' | 'clef, key and time changes';

export class PartTooLongError extends RangeError {
  constructor(
    readonly unit: PartLengthUnit,
    readonly maxCount: number,
    count: number,
  ) {
    super(`part must have at most ${maxCount} ${unit}, got at least ${count}`);
    this.name = 'PartTooLongError';
  }
}

export function assertNoteCount(noteCount: number): void {
  assertCount('notes', MAX_NOTE_COUNT, noteCount);
}

export function assertBarCount(barCount: number): void {
  assertCount('bars', MAX_BAR_COUNT, barCount);
}

export function assertSignatureChangeCount({
  clefChanges,
  keyChanges,
  meterChanges,
}: Melody): void {
  const changeCount = clefChanges.length + keyChanges.length + meterChanges.length;
  assertCount('clef, key and time changes', MAX_SIGNATURE_CHANGE_COUNT, changeCount);
}

function assertCount(unit: PartLengthUnit, maxCount: number, count: number): void {
  if (count > maxCount) {
    throw new PartTooLongError(unit, maxCount, count);
  }
}
