import type { NoteResult, TimingMode } from './types';
import { isInTune, isOnTime } from './verdict';

/** Share of the notes that must be assessed for pitch before an attempt gets a score. */
const MIN_ASSESSED_FRACTION = 0.7;

export interface Accuracy {
  /** Notes that are not unsure. */
  assessedCount: number;
  inTuneCount: number;
  /** Notes with a timed onset, plus missed notes. */
  timedCount: number;
  onTimeCount: number;
  unsureCount: number;
  /** In [0, 1]; null when `assessedCount` is 0. */
  pitchAccuracy: number | null;
  /** In [0, 1]; null when `timedCount` is 0. */
  timingAccuracy: number | null;
}

export interface Attempt {
  noteResults: readonly NoteResult[];
  /** Number of notes in the whole score. */
  noteCount: number;
  timingMode: TimingMode;
  isSustained: boolean;
}

export function computeAccuracy(noteResults: readonly NoteResult[]): Accuracy {
  const assessedResults = noteResults.filter(({ verdict }) => verdict !== 'unsure');
  const timedResults = assessedResults.filter(
    ({ verdict, onsetErrorMs }) => verdict === 'missed' || onsetErrorMs !== null,
  );
  const inTuneCount = assessedResults.filter(isInTune).length;
  const onTimeCount = timedResults.filter(isOnTime).length;
  return {
    assessedCount: assessedResults.length,
    inTuneCount,
    timedCount: timedResults.length,
    onTimeCount,
    unsureCount: noteResults.length - assessedResults.length,
    pitchAccuracy: assessedResults.length > 0 ? inTuneCount / assessedResults.length : null,
    timingAccuracy: timedResults.length > 0 ? onTimeCount / timedResults.length : null,
  };
}

export function hasEnoughAssessedNotes({ assessedCount, unsureCount }: Accuracy): boolean {
  return (
    assessedCount > 0 && assessedCount / (assessedCount + unsureCount) >= MIN_ASSESSED_FRACTION
  );
}

/** Returns a fraction, or null unless the whole score was played audibly with the metronome. */
export function computeExerciseScore(attempt: Attempt): number | null {
  const accuracy = computeAccuracy(attempt.noteResults);
  const { pitchAccuracy, timingAccuracy } = accuracy;
  const isQualified =
    attempt.noteResults.length === attempt.noteCount &&
    attempt.timingMode !== 'untimed' &&
    hasEnoughAssessedNotes(accuracy);
  if (!isQualified || pitchAccuracy === null) {
    return null;
  }
  if (attempt.isSustained || timingAccuracy === null) {
    return pitchAccuracy;
  }
  // One division of integers, so that 70% and 90% give exactly 0.8.
  const { inTuneCount, assessedCount, onTimeCount, timedCount } = accuracy;
  return (
    (inTuneCount * timedCount + onTimeCount * assessedCount) / (2 * assessedCount * timedCount)
  );
}
