import { computeMean, computeMedian } from '../math/statistics';

/** The trace scrolls, showing this much of the note. */
export const TRACE_DURATION_SEC = 3;

/** Draws vibrato with four points a cycle, at half the cost of one point a frame. */
const MIN_POINT_INTERVAL_SEC = 0.04;

/** Two vibrato cycles, so that the reading is the centre of the pitch. */
const READING_WINDOW_SEC = 0.37;

/** A point this far from the median belongs to another note. */
const OUTLIER_CENTS = 100;

export interface TracePoint {
  timeSec: number;
  /** Null where the pitch was unclear. */
  centsOff: number | null;
}

export type PitchTrace = readonly TracePoint[];

/** Returns `trace` itself when `point` follows the last one too closely. */
export function appendTracePoint(trace: PitchTrace, point: TracePoint): PitchTrace {
  const lastPoint = trace[trace.length - 1];
  if (lastPoint && point.timeSec - lastPoint.timeSec < MIN_POINT_INTERVAL_SEC) {
    return trace;
  }
  return [...trace.filter(({ timeSec }) => point.timeSec - timeSec <= TRACE_DURATION_SEC), point];
}

/** Returns the current deviation in whole cents, or null unless most recent points are clear. */
export function getTraceReading(trace: PitchTrace): number | null {
  const recentPoints = trace.filter(
    ({ timeSec }) => trace[trace.length - 1].timeSec - timeSec < READING_WINDOW_SEC,
  );
  const clearCents = recentPoints.flatMap(({ centsOff }) => centsOff ?? []);
  const medianCents = clearCents.length > 0 ? computeMedian(clearCents) : 0;
  const noteCents = clearCents.filter((cents) => Math.abs(cents - medianCents) < OUTLIER_CENTS);
  return 2 * noteCents.length > recentPoints.length ? Math.round(computeMean(noteCents)) : null;
}
