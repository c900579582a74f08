import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { SessionSummary } from '../assessment/types';
import { formatPracticeTime } from '../progress/progressText';
import { formatCount } from '../text/formatCount';
import { formatLocalDate } from '../time/localDate';

/** Returns "1 note was" or "3 notes were". */
export function formatNoteSubject(noteCount: number): string {
  return noteCount === 1 ? '1 note was' : `${noteCount} notes were`;
}

/** Returns "72 BPM · 54 seconds", after the date for a session from another day. */
export function formatSessionCaption(session: SessionSummary, now: Date): string {
  const { localDate, timingMode, tempo, durationSec } = session;
  return [
    localDate !== formatLocalDate(now) && format(parseISO(localDate), 'd MMM yyyy'),
    timingMode === 'untimed' ? 'No metronome' : `${tempo} BPM`,
    durationSec < 60 ? formatCount(durationSec, 'second') : formatPracticeTime(durationSec),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Keeps a name such as "F sharp" on one line. */
export function joinNoteNames(text: string): string {
  return text.replace(/\b([A-G]) (sharp|flat|natural)/g, '$1\u00A0$2');
}
