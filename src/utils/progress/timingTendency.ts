import type { PracticeSession } from '../assessment/types';
import { computeMedian } from '../math/statistics';
import { findSignificantErrors, MIN_SESSION_COUNT } from './significance';

export type TimingTendency =
  | { status: 'undetermined' }
  | { status: 'rushing' | 'dragging' | 'centred'; medianErrorMs: number };

/** A practice session with fewer timed notes says little about the pulse. */
const MIN_ONSET_COUNT = 8;
/** A smaller offset is within what a slow bow attack or the latency estimate can add. */
const MIN_TENDENCY_MS = 30;

export function findTimingTendency(
  sessions: readonly Pick<PracticeSession, 'timingMode' | 'noteResults'>[],
): TimingTendency {
  // In the other timing modes the median offset was removed or never measured.
  const series = sessions
    .filter((session) => session.timingMode === 'measured')
    .map((session) =>
      session.noteResults
        .filter((result) => result.verdict !== 'unsure')
        .map((result) => result.onsetErrorMs)
        .filter((errorMs) => errorMs !== null),
    )
    .filter((errors) => errors.length >= MIN_ONSET_COUNT);
  if (series.length < MIN_SESSION_COUNT) {
    return { status: 'undetermined' };
  }

  const medianErrorMs = Math.round(computeMedian(series.map(computeMedian)));
  if (Math.abs(medianErrorMs) < MIN_TENDENCY_MS) {
    return { status: 'centred', medianErrorMs };
  }
  const [meanErrorMs] = findSignificantErrors([series]);
  if (meanErrorMs * medianErrorMs <= 0) {
    return { status: 'undetermined' };
  }
  return { status: medianErrorMs < 0 ? 'rushing' : 'dragging', medianErrorMs };
}
