const WINDOW_SEC = 1;
/** The closest pair of common rates, 44.1 and 48 kHz, drifts by 0.08 s per second. */
const MAX_DRIFT_PER_WINDOW_SEC = 0.05;
/** A delivery backlog that builds up and clears does not drift one way for this long. */
const DRIFTING_WINDOW_COUNT = 3;

/** Takes the input time and the output time minus it; returns true once the clocks diverge. */
export type DriftDetector = (inputTimeSec: number, offsetSec: number) => boolean;

/**
 * Android reopens a disconnected input without an event, and keeps labelling its buffers with the
 * old sample rate. Every pitch would then be wrong, and clock drift is the only symptom.
 */
export function createDriftDetector(): DriftDetector {
  let windowEndSec = WINDOW_SEC;
  let minOffsetSec = Infinity;
  let previousMinOffsetSec: number | null = null;
  let recentDriftsSec: number[] = new Array<number>(DRIFTING_WINDOW_COUNT).fill(0);

  return (inputTimeSec, offsetSec) => {
    minOffsetSec = Math.min(minOffsetSec, offsetSec);
    if (inputTimeSec < windowEndSec) {
      return false;
    }
    const driftSec = minOffsetSec - (previousMinOffsetSec ?? minOffsetSec);
    recentDriftsSec = [...recentDriftsSec.slice(1), driftSec];
    previousMinOffsetSec = minOffsetSec;
    minOffsetSec = Infinity;
    windowEndSec += WINDOW_SEC;

    return (
      Math.min(...recentDriftsSec) > MAX_DRIFT_PER_WINDOW_SEC ||
      Math.max(...recentDriftsSec) < -MAX_DRIFT_PER_WINDOW_SEC
    );
  };
}
