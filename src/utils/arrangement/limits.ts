import { MAX_NOTE_COUNT } from '@/utils/music/limits';

/** Bounds the work and storage for a part of few notes and very long rests or many repeats. */
export const MAX_BAR_COUNT = 10_000;

export class PartTooLongError extends RangeError {
  constructor(
    readonly unit: 'notes' | 'bars',
    maxCount: number,
    count: number,
  ) {
    super(`part must have at most ${maxCount} ${unit}, got at least ${count}`);
    this.name = 'PartTooLongError';
  }
}

export function assertNoteCount(noteCount: number): void {
  if (noteCount > MAX_NOTE_COUNT) {
    throw new PartTooLongError('notes', MAX_NOTE_COUNT, noteCount);
  }
}

export function assertBarCount(barCount: number): void {
  if (barCount > MAX_BAR_COUNT) {
    throw new PartTooLongError('bars', MAX_BAR_COUNT, barCount);
  }
}
