import { millisecondsInDay } from 'date-fns/constants';

import type { SessionSummary } from '../assessment/types';
import { type DateRange, includesDate } from '../time/localDate';

export type LastSong = Pick<
  SessionSummary,
  'scoreId' | 'scoreTitle' | 'keySig' | 'startedAt' | 'pitchAccuracy' | 'timingAccuracy'
>;

/** The digest of all practice sessions that Home and the lists show. Its size is bounded. */
export interface Activity {
  /** The most recent runs of practice days, oldest first. */
  practiceDateRanges: DateRange[];
  /** The latest session that was not an exercise. */
  lastSong: LastSong | null;
  /** Best exercise score by score id. Lessons keep theirs in `LessonProgress`. */
  bestScores: Record<string, number | undefined>;
}

export const EMPTY_ACTIVITY: Activity = { practiceDateRanges: [], lastSong: null, bestScores: {} };

/** More than the current streak and the current week can span. */
const MAX_RANGE_COUNT = 8;

export function compareByStartTime(
  left: { startedAt: string },
  right: { startedAt: string },
): number {
  return Date.parse(left.startedAt) - Date.parse(right.startedAt);
}

/**
 * Idempotent, so that a resumed session can be added again. Add a history oldest first: ranges
 * beyond `MAX_RANGE_COUNT` are dropped, and cannot be joined by a session that arrives later.
 */
export function addSessionToActivity(
  activity: Activity,
  session: SessionSummary,
  now: Date,
): Activity {
  const practiceDateRanges = addDate(activity.practiceDateRanges, session.localDate);
  if (session.scoreKind === 'exercise') {
    return { ...activity, practiceDateRanges };
  }
  return {
    practiceDateRanges,
    lastSong: selectLastSong(activity.lastSong, session, now),
    bestScores: addBestScore(activity.bestScores, session),
  };
}

export function mayOmitRanges({ practiceDateRanges }: Activity): boolean {
  return practiceDateRanges.length >= MAX_RANGE_COUNT;
}

function addDate(ranges: DateRange[], date: string): DateRange[] {
  if (includesDate(ranges, date)) {
    return ranges;
  }
  const mergedRange = {
    firstDate: ranges.find((range) => isNextDay(range.lastDate, date))?.firstDate ?? date,
    lastDate: ranges.find((range) => isNextDay(date, range.firstDate))?.lastDate ?? date,
  };
  return [
    ...ranges.filter((range) => range.lastDate < mergedRange.firstDate),
    mergedRange,
    ...ranges.filter((range) => range.firstDate > mergedRange.lastDate),
  ].slice(-MAX_RANGE_COUNT);
}

/** A date without a time parses as UTC, where every day has the same length. */
function isNextDay(date: string, laterDate: string): boolean {
  return Date.parse(laterDate) - Date.parse(date) === millisecondsInDay;
}

/** A song dated after `now` was played while the clock was ahead, so it gives way. */
function selectLastSong(lastSong: LastSong | null, session: SessionSummary, now: Date): LastSong {
  if (
    lastSong &&
    session.startedAt < lastSong.startedAt &&
    lastSong.startedAt <= now.toISOString()
  ) {
    return lastSong;
  }
  const { scoreId, scoreTitle, keySig, startedAt, pitchAccuracy, timingAccuracy } = session;
  return { scoreId, scoreTitle, keySig, startedAt, pitchAccuracy, timingAccuracy };
}

function addBestScore(
  bestScores: Activity['bestScores'],
  { scoreId, exerciseScore }: SessionSummary,
): Activity['bestScores'] {
  if (exerciseScore === null || exerciseScore < (bestScores[scoreId] ?? 0)) {
    return bestScores;
  }
  return { ...bestScores, [scoreId]: exerciseScore };
}
