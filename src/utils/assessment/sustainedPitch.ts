import { clampValue, computeMean, computeMedian } from '../math/statistics';
import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import { PITCH_TOLERANCE_CENTS } from './verdict';

/** One cycle of a typical 5.5 Hz vibrato. */
const VIBRATO_CYCLE_FRAME_COUNT = Math.round(0.18 / FRAME_HOP_SEC);

/** Two cycles of a slow 4 Hz vibrato. A median over less still swings with the vibrato. */
const MOVING_MEDIAN_FRAME_COUNT = Math.round(0.5 / FRAME_HOP_SEC);

/** The median after averaging over each vibrato cycle, which keeps a part cycle from biasing it. */
export function computeCenterCents(frameCents: readonly number[]): number {
  return computeMedian(mapWindows(frameCents, VIBRATO_CYCLE_FRAME_COUNT, computeMean));
}

/** Returns the share of the frames whose moving median is within the pitch tolerance. */
export function computeInTuneFraction(frameCents: readonly number[]): number {
  const medians = mapWindows(frameCents, MOVING_MEDIAN_FRAME_COUNT, computeMedian);
  const inTuneMedians = medians.filter(
    (cents) => Math.round(Math.abs(cents)) <= PITCH_TOLERANCE_CENTS,
  );
  return inTuneMedians.length / medians.length;
}

/** Reduces the window centred on each value. Near the ends, the window keeps its size. */
function mapWindows(
  values: readonly number[],
  windowSize: number,
  reduceWindow: (window: number[]) => number,
): number[] {
  const lastStartIndex = Math.max(0, values.length - windowSize);
  return values.map((_, index) => {
    const startIndex = clampValue(index - Math.floor(windowSize / 2), 0, lastStartIndex);
    return reduceWindow(values.slice(startIndex, startIndex + windowSize));
  });
}
