import { createDecimator } from './decimator';
import { measureLevelDbfs } from './level';
import { createSlidingWindow } from './slidingWindow';
import { DEFAULT_CONFIDENCE_THRESHOLD, MIN_LEVEL_DBFS } from './thresholds';
import type { PitchFrame, PitchTracker, PitchTrackerOptions } from './types';
import { estimatePitch } from './yin';

/** 4096 samples at 44.1 kHz. */
export const FRAME_DURATION_SEC = 4096 / 44_100;
/** Nominal time between frames; rounding to whole samples changes it by under 1%. */
export const FRAME_HOP_SEC = FRAME_DURATION_SEC / 4;

const MAX_ANALYSIS_RATE_HZ = 44_100 / 4;

export function createPitchTracker({
  sampleRateHz,
  confidenceThreshold = DEFAULT_CONFIDENCE_THRESHOLD,
}: PitchTrackerOptions): PitchTracker {
  const factor = Math.ceil(sampleRateHz / MAX_ANALYSIS_RATE_HZ);
  const analysisRateHz = sampleRateHz / factor;
  const hopSize = Math.round(FRAME_HOP_SEC * analysisRateHz);
  const decimator = createDecimator(factor, hopSize);
  const windows = createSlidingWindow(4 * hopSize, hopSize);
  let frameIndex = 0;

  function analyzeWindow(window: Float32Array): PitchFrame {
    const centreIndex = frameIndex * hopSize + window.length / 2;
    frameIndex += 1;
    const levelDbfs = measureLevelDbfs(window);
    const { hz, confidence } = estimatePitch(window, analysisRateHz);
    const isConfident = confidence >= confidenceThreshold && levelDbfs >= MIN_LEVEL_DBFS;
    return {
      timeSec: (centreIndex * factor + decimator.delaySampleCount) / sampleRateHz,
      hz: isConfident ? hz : null,
      confidence,
      levelDbfs,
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
