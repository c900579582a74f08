import { createDecimator } from '../pitch/decimator';
import { createSlidingWindow } from '../pitch/slidingWindow';
import { createFluxMeter, FLUX_LAG_HOP_COUNT, type SpectralFlux } from './spectralFlux';
import { createSpectrumAnalyzer } from './spectrum';

/** Keeps the partials below 2.2 kHz and rejects the metronome click. */
const ANALYSIS_RATE_HZ = 5500;
/** About 46 ms. */
const WINDOW_SIZE = 256;
const HOP_SIZE = 128;
/** An onset is the largest flux within this many hops on each side. */
const PEAK_RADIUS_HOP_COUNT = 2;

const ONSET_KINDS = ['attack', 'change'] as const;

/** A held note almost never reaches the first; it passes the second in one of five half-seconds. */
const MIN_STRENGTH_DB: SpectralFlux = { attack: 1.2, change: 0.5 };

export interface Onset {
  /**
   * An attack is new sound, and reliable. A change is any shift of the spectrum, such as a bow
   * change, a slur or the end of a note, and means something only where a note is due.
   */
  kind: (typeof ONSET_KINDS)[number];
  timeSec: number;
  strengthDb: number;
}

export interface OnsetDetector {
  /** Consumes a buffer of any length and returns the onset candidates that it completes. */
  detectOnsets(samples: Float32Array): Onset[];
}

/** Finds the peaks of spectral flux. */
export function createOnsetDetector(sampleRateHz: number): OnsetDetector {
  const factor = Math.max(1, Math.round(sampleRateHz / ANALYSIS_RATE_HZ));
  const decimator = createDecimator(factor, HOP_SIZE);
  const windows = createSlidingWindow(WINDOW_SIZE, HOP_SIZE);
  const computeSpectrum = createSpectrumAnalyzer(WINDOW_SIZE);
  const measureFlux = createFluxMeter();
  const recentFluxes = new Array<SpectralFlux>(2 * PEAK_RADIUS_HOP_COUNT + 1).fill({
    attack: 0,
    change: 0,
  });
  let windowIndex = -1;

  function analyzeWindow(window: Float32Array): Onset[] {
    windowIndex += 1;
    recentFluxes.shift();
    recentFluxes.push(measureFlux(computeSpectrum(window)));
    // Midway between the centres of the two compared windows.
    const hopIndex = windowIndex - PEAK_RADIUS_HOP_COUNT - FLUX_LAG_HOP_COUNT / 2;
    const sampleIndex = (hopIndex * HOP_SIZE + WINDOW_SIZE / 2) * factor;
    return ONSET_KINDS.filter(isPeak).map((kind) => ({
      kind,
      timeSec: (sampleIndex + decimator.delaySampleCount) / sampleRateHz,
      strengthDb: recentFluxes[PEAK_RADIUS_HOP_COUNT][kind],
    }));
  }

  function isPeak(kind: Onset['kind']): boolean {
    const strengthDb = recentFluxes[PEAK_RADIUS_HOP_COUNT][kind];
    return (
      strengthDb >= MIN_STRENGTH_DB[kind] && recentFluxes.every((flux) => flux[kind] <= strengthDb)
    );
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
