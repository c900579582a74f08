import { parseISO } from 'date-fns/parseISO';

import type { PracticeSession } from '../assessment/types';
import { shiftLocalDate } from '../time/localDate';
import { listDailyTotals, type DailyTotal } from './dailyTotals';
import { analyzeIntonation, type LocationStatistics } from './intonation';
import { listMistunedStrings, type MistunedString } from './openStrings';
import { findTimingTendency, type TimingTendency } from './timingTendency';

export const PROGRESS_DAY_COUNT = 30;

export interface ProgressReport {
  locations: LocationStatistics[];
  mistunedStrings: MistunedString[];
  timingTendency: TimingTendency;
  dailyTotals: DailyTotal[];
}

/** Returns the local midnight, as ISO 8601, that starts the report ending on `lastDate`. */
export function getReportStartTimestamp(lastDate: string): string {
  return parseISO(shiftLocalDate(lastDate, 1 - PROGRESS_DAY_COUNT)).toISOString();
}

/** `sessions` are those of the `PROGRESS_DAY_COUNT` days that end on `today` (YYYY-MM-DD). */
export function createProgressReport(
  sessions: readonly PracticeSession[],
  today: string,
): ProgressReport {
  return {
    locations: analyzeIntonation(sessions),
    mistunedStrings: listMistunedStrings(sessions),
    timingTendency: findTimingTendency(sessions),
    dailyTotals: listDailyTotals(sessions, today, PROGRESS_DAY_COUNT),
  };
}
