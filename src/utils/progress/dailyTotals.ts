import { computeAccuracy } from '../assessment/accuracy';
import type { PracticeSession } from '../assessment/types';
import { computeMean, computeSum } from '../math/statistics';
import { shiftLocalDate } from '../time/localDate';

export interface DailyTotal {
  /** YYYY-MM-DD. */
  date: string;
  durationSec: number;
  /** Over all of the day's notes, in [0, 1]; null when too few were assessed. */
  pitchAccuracy: number | null;
  timingAccuracy: number | null;
}

/** With fewer notes, a single one moves the day's accuracy by more than 12 points. */
const MIN_DAILY_NOTE_COUNT = 8;

/** Returns one total for each of the `dayCount` days that end on `lastDate`, oldest first. */
export function listDailyTotals(
  sessions: readonly PracticeSession[],
  lastDate: string,
  dayCount: number,
): DailyTotal[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = shiftLocalDate(lastDate, dayIndex + 1 - dayCount);
    const daySessions = sessions.filter((session) => session.localDate === date);
    const accuracy = computeAccuracy(daySessions.flatMap((session) => session.noteResults));
    return {
      date,
      durationSec: computeSum(daySessions.map((session) => session.durationSec)),
      pitchAccuracy: accuracy.assessedCount >= MIN_DAILY_NOTE_COUNT ? accuracy.pitchAccuracy : null,
      timingAccuracy: accuracy.timedCount >= MIN_DAILY_NOTE_COUNT ? accuracy.timingAccuracy : null,
    };
  });
}

/**
 * Returns the means of the first and last third of `values`, which one good or bad day moves less
 * than the end points. Fewer than two values are returned as they are.
 */
export function averageTrendEnds(values: readonly number[]): number[] {
  if (values.length < 2) {
    return [...values];
  }
  const endCount = Math.ceil(values.length / 3);
  return [computeMean(values.slice(0, endCount)), computeMean(values.slice(-endCount))];
}
