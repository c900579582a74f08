import { clampValue, computeMedian } from '../math/statistics';
import { CLICK_DURATION_SEC } from './click';
import { createClickDetector } from './detectClicks';

/** Range of the measured round trip. It can be slightly negative, as the clock offset is estimated. */
const MIN_LATENCY_SEC = -0.05;
const MAX_LATENCY_SEC = 0.6;

/** The clicks of one count-in agree on the latency to within this. */
const LATENCY_TOLERANCE_SEC = 0.02;

/** Consumes a buffer and returns the round trip measured so far, or null without one. */
export type LatencyMeter = (samples: Float32Array) => number | null;

/** `scheduledTimesSec` count from the first sample. Input after the count-in is not analysed. */
export function createLatencyMeter(
  sampleRateHz: number,
  scheduledTimesSec: readonly number[],
): LatencyMeter {
  const detector = createClickDetector(sampleRateHz);
  const endSec = Math.max(...scheduledTimesSec) + MAX_LATENCY_SEC + 2 * CLICK_DURATION_SEC;
  const detectedTimesSec: number[] = [];
  let remainingSampleCount = Math.ceil(endSec * sampleRateHz);
  let latencySec: number | null = null;

  return (samples) => {
    if (remainingSampleCount > 0) {
      detectedTimesSec.push(...detector.detectClicks(samples.subarray(0, remainingSampleCount)));
      remainingSampleCount -= samples.length;
      latencySec = estimateLatencySec(scheduledTimesSec, detectedTimesSec);
    }
    return latencySec;
  };
}

/**
 * Returns the delay that aligns the most scheduled clicks with detected ones, or null when fewer
 * than two align. Of equally good delays the shortest wins, because later beats also click.
 */
export function estimateLatencySec(
  scheduledTimesSec: readonly number[],
  detectedTimesSec: readonly number[],
): number | null {
  const delaysSec = scheduledTimesSec
    .flatMap((scheduledSec) => detectedTimesSec.map((detectedSec) => detectedSec - scheduledSec))
    .filter((delaySec) => delaySec >= MIN_LATENCY_SEC && delaySec <= MAX_LATENCY_SEC)
    .sort((left, right) => left - right);
  let largestCluster: number[] = [];
  for (const startSec of delaysSec) {
    const cluster = delaysSec.filter(
      (delaySec) => delaySec >= startSec && delaySec <= startSec + LATENCY_TOLERANCE_SEC,
    );
    if (cluster.length > largestCluster.length) {
      largestCluster = cluster;
    }
  }
  const minClickCount = clampValue(scheduledTimesSec.length, 1, 2);
  return largestCluster.length >= minClickCount ? computeMedian(largestCluster) : null;
}
