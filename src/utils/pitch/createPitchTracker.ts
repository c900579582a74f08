import { createDecimator } from './decimator';
import { measureLevelDbfs } from './level';
import { createPitchEstimator } from './pitchEstimator';
import { createSlidingWindow } from './slidingWindow';
import { DEFAULT_CONFIDENCE_THRESHOLD, MIN_LEVEL_DBFS } from './thresholds';
import type { PitchFrame, PitchTracker, PitchTrackerOptions } from './types';

const HOPS_PER_FRAME = 4;
/** 4096 samples at 44.1 kHz. */
export const FRAME_DURATION_SEC = 4096 / 44_100;
/** Nominal time between frames; rounding to whole samples changes it by under 1%. */
export const FRAME_HOP_SEC = FRAME_DURATION_SEC / HOPS_PER_FRAME;

/** A frame at this rate has 512 samples and keeps the harmonics up to 2.3 kHz. */
const MAX_ANALYSIS_RATE_HZ = 44_100 / 8;

const MIN_SAMPLE_RATE_HZ = 4000;
const MAX_SAMPLE_RATE_HZ = 768_000;

/** Tracks one note from 45 Hz to 1 kHz. A frame depends only on the samples up to its end. */
export function createPitchTracker({
  sampleRateHz,
  confidenceThreshold = DEFAULT_CONFIDENCE_THRESHOLD,
}: PitchTrackerOptions): PitchTracker {
  if (!(sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ)) {
    throw new RangeError(
      `sampleRateHz must be in [${MIN_SAMPLE_RATE_HZ}, ${MAX_SAMPLE_RATE_HZ}], got ${sampleRateHz}`,
    );
  }
  const factor = Math.ceil(sampleRateHz / MAX_ANALYSIS_RATE_HZ);
  const analysisRateHz = sampleRateHz / factor;
  const hopSize = Math.round(FRAME_HOP_SEC * analysisRateHz);
  const windowSize = HOPS_PER_FRAME * hopSize;
  const decimator = createDecimator(factor, hopSize);
  const windows = createSlidingWindow(windowSize, hopSize);
  const estimatePitch = createPitchEstimator(windowSize, analysisRateHz);
  let frameIndex = 0;

  function analyzeWindow(window: Float32Array): PitchFrame {
    const centerIndex = frameIndex * hopSize + windowSize / 2;
    frameIndex += 1;
    const levelDbfs = measureLevelDbfs(window);
    const { hz, confidence, purity, secondNoteFraction } = estimatePitch(window);
    const isConfident = confidence >= confidenceThreshold && levelDbfs >= MIN_LEVEL_DBFS;
    return {
      timeSec: (centerIndex * factor + decimator.delaySampleCount) / sampleRateHz,
      hz: isConfident ? hz : null,
      confidence,
      levelDbfs,
      purity: isConfident ? purity : 0,
      secondNoteFraction,
    };
  }

  return {
    pushSamples(samples) {
      const frames: PitchFrame[] = [];
      decimator.pushSamples(samples, (block) => {
        windows.pushSamples(block, (window) => frames.push(analyzeWindow(window)));
      });
      return frames;
    },
  };
}
