import { isSameNote } from '../assessment/targetPitch';
import { computeMean, computeMedian } from '../math/statistics';

/** The trace scrolls, showing this much of the note. */
export const TRACE_DURATION_SEC = 3;

/** Draws vibrato with four points a cycle, at half the cost of one point a frame. */
const MIN_POINT_INTERVAL_SEC = 0.04;

/** Two vibrato cycles, so that the reading is the centre of the pitch. */
const READING_WINDOW_SEC = 0.37;

/** Beyond a wide vibrato: a point this far from the median belongs to another note. */
const OUTLIER_CENTS = 75;

/** The previous note can fill the reading window for this long, given 0.4 s of device latency. */
const PREVIOUS_NOTE_OVERLAP_SEC = 0.8;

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

/** Returns the current deviation in whole cents; null while it is unclear or the previous note's. */
export function getTraceReading(trace: PitchTrace): number | null {
  if (trace.length === 0) {
    return null;
  }
  const endTimeSec = trace[trace.length - 1].timeSec;
  const centsOff = computeDeviation(
    trace.filter(({ timeSec }) => endTimeSec - timeSec < READING_WINDOW_SEC),
  );
  const isOtherNote = centsOff !== null && !isSameNote(centsOff, 0);
  return isOtherNote && endTimeSec - trace[0].timeSec < PREVIOUS_NOTE_OVERLAP_SEC ? null : centsOff;
}

/** Returns null unless most of `points` are clear and belong to one note. */
function computeDeviation(points: readonly TracePoint[]): number | null {
  const clearCents = points.flatMap(({ centsOff }) => centsOff ?? []);
  if (clearCents.length === 0) {
    return null;
  }
  const medianCents = computeMedian(clearCents);
  const noteCents = clearCents.filter((cents) => Math.abs(cents - medianCents) < OUTLIER_CENTS);
  return noteCents.length > points.length / 2 ? Math.round(computeMean(noteCents)) : null;
}
