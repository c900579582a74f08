import { createDecimator } from '../pitch/decimator';
import { convertDbToGain } from '../pitch/level';
import { createSlidingWindow } from '../pitch/slidingWindow';
import { createSpectrumAnalyzer } from './spectrum';

/** Keeps the partials below 2.2 kHz and rejects the metronome click. */
const ANALYSIS_RATE_HZ = 5500;
/** About 46 ms. */
const WINDOW_SIZE = 256;
const HOP_SIZE = 64;
/** Bins from about 170 Hz, below which a phone's microphone is weak, to 2.2 kHz. */
const FIRST_BIN = 8;
const LAST_BIN = 104;
/** A bowed attack is gradual, so each spectrum is compared with the one this many hops earlier. */
const LAG_HOP_COUNT = 4;
/** Partials this far below the strongest recent one count little, whatever the input gain. */
const RELATIVE_FLOOR = convertDbToGain(-36);
const ABSOLUTE_FLOOR = convertDbToGain(-90);
const PEAK_DECAY_PER_HOP = convertDbToGain(-0.2);
/** An onset is the largest flux within this many hops on each side. */
const PEAK_RADIUS_HOP_COUNT = 3;
const MIN_STRENGTH_DB = 0.3;
const DB_PER_NEPER = 20 / Math.LN10;

export interface Onset {
  timeSec: number;
  /** Mean rise of the spectrum, in decibels per bin. */
  strengthDb: number;
}

export interface OnsetDetector {
  /** Consumes a buffer of any length and returns the onset candidates that it completes. */
  detectOnsets(samples: Float32Array): Onset[];
}

/** Finds the peaks of spectral flux: moments at which new partials appear. */
export function createOnsetDetector(sampleRateHz: number): OnsetDetector {
  const factor = Math.max(1, Math.round(sampleRateHz / ANALYSIS_RATE_HZ));
  const decimator = createDecimator(factor, HOP_SIZE);
  const windows = createSlidingWindow(WINDOW_SIZE, HOP_SIZE);
  const computeSpectrum = createSpectrumAnalyzer(WINDOW_SIZE);
  const measureFluxDb = createFluxMeter();
  const recentFluxesDb = new Array<number>(2 * PEAK_RADIUS_HOP_COUNT + 1).fill(0);
  let windowIndex = -1;

  function analyzeWindow(window: Float32Array): Onset[] {
    windowIndex += 1;
    recentFluxesDb.shift();
    recentFluxesDb.push(measureFluxDb(computeSpectrum(window)));
    const strengthDb = recentFluxesDb[PEAK_RADIUS_HOP_COUNT];
    if (strengthDb < MIN_STRENGTH_DB || strengthDb < Math.max(...recentFluxesDb)) {
      return [];
    }
    // Midway between the centres of the two compared windows.
    const hopIndex = windowIndex - PEAK_RADIUS_HOP_COUNT - LAG_HOP_COUNT / 2;
    const sampleIndex = (hopIndex * HOP_SIZE + WINDOW_SIZE / 2) * factor;
    return [{ timeSec: (sampleIndex + decimator.delaySampleCount) / sampleRateHz, strengthDb }];
  }

  return {
    detectOnsets(samples) {
      const onsets: Onset[] = [];
      decimator.pushSamples(samples, (block) => {
        windows.pushSamples(block, (window) => onsets.push(...analyzeWindow(window)));
      });
      return onsets;
    },
  };
}

/** Each bin is compared with the largest of its earlier neighbours, so vibrato gives no flux. */
function createFluxMeter(): (magnitudes: readonly number[]) => number {
  const earlierSpectra = Array.from({ length: LAG_HOP_COUNT }, () =>
    new Array<number>(LAST_BIN + 1).fill(0),
  );
  let hopCount = 0;
  let peakMagnitude = 0;

  return (magnitudes) => {
    const references = earlierSpectra[hopCount % LAG_HOP_COUNT];
    hopCount += 1;
    peakMagnitude = Math.max(peakMagnitude * PEAK_DECAY_PER_HOP, ...magnitudes);
    const floor = Math.max(ABSOLUTE_FLOOR, peakMagnitude * RELATIVE_FLOOR);
    let riseNepers = 0;
    for (let bin = FIRST_BIN; bin <= LAST_BIN; bin += 1) {
      if (magnitudes[bin] > references[bin]) {
        riseNepers += Math.log((magnitudes[bin] + floor) / (references[bin] + floor));
      }
      references[bin] = Math.max(magnitudes[bin - 1], magnitudes[bin], magnitudes[bin + 1]);
    }
    return (DB_PER_NEPER * riseNepers) / (LAST_BIN - FIRST_BIN + 1);
  };
}
