import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { SessionSummary } from '../assessment/types';
import { convertScoreToPercent } from '../course/lessonProgress';
import { shiftLocalDate } from '../time/localDate';

/** Returns "40 s", "12 min" or "3 h 5 min". */
export function formatPracticeTime(durationSec: number): string {
  const minutes = Math.round(durationSec / 60);
  if (durationSec < 60) {
    return `${Math.round(durationSec)} s`;
  }
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Returns "Yesterday · 2 min · 72 BPM". `today` is YYYY-MM-DD. */
export function describeSessionTime(session: SessionSummary, today: string): string {
  const lastDetail = session.isPartial ? 'stopped early' : `${session.tempo} BPM`;
  const details = [formatDay(session.localDate, today), formatPracticeTime(session.durationSec)];
  const hasLastDetail = session.isPartial || session.timingMode !== 'untimed';
  return (hasLastDetail ? [...details, lastDetail] : details).join(' · ');
}

/** Returns "Pitch 86% · Timing 93%", leaving out a figure that was not assessed. */
export function describeSessionResult({
  pitchAccuracy,
  timingAccuracy,
}: Pick<SessionSummary, 'pitchAccuracy' | 'timingAccuracy'>): string {
  const results = [
    pitchAccuracy !== null && `Pitch ${convertScoreToPercent(pitchAccuracy)}%`,
    timingAccuracy !== null && `Timing ${convertScoreToPercent(timingAccuracy)}%`,
  ];
  return results.filter(Boolean).join(' · ') || 'Too little heard to score';
}

function formatDay(localDate: string, today: string): string {
  if (localDate === today) {
    return 'Today';
  }
  if (localDate === shiftLocalDate(today, -1)) {
    return 'Yesterday';
  }
  const date = parseISO(localDate);
  return format(date, isSameYear(date, parseISO(today)) ? 'EEE d MMM' : 'd MMM yyyy');
}
