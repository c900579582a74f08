import { createDecimator } from '../pitch/decimator';
import { createSlidingWindow } from '../pitch/slidingWindow';
import { createSpectrumAnalyzer } from '../pitch/spectrum';
import { createFluxMeter, type SpectralFlux } from './spectralFlux';

/** Keeps the partials below 2.2 kHz and rejects the metronome click. */
const ANALYSIS_RATE_HZ = 5500;
/** About 46 ms. */
const WINDOW_SIZE = 256;
const HOP_SIZE = 128;
/** An onset is the largest flux within this many hops on each side. */
const PEAK_RADIUS_HOP_COUNT = 2;
/** A slow swell peaks late, so a peak is dated where its flux passed this share of its height. */
const RISE_RATIO = 0.4;
const MAX_RISE_HOP_COUNT = 4;

const ONSET_KINDS = ['attack', 'change'] as const;

/** Smaller peaks are common within a held note. */
const MIN_STRENGTH_DB: SpectralFlux = { attack: 1.4, change: 0.8 };
/** A held note almost never reaches this. */
const CLEAR_ATTACK_STRENGTH_DB = 3.5;

export interface Onset {
  /**
   * An attack is new sound. A change is any shift of the spectrum, such as a bow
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

export function isClearAttack({ kind, strengthDb }: Onset): boolean {
  return kind === 'attack' && strengthDb >= CLEAR_ATTACK_STRENGTH_DB;
}

/** Finds the peaks of spectral flux. */
export function createOnsetDetector(sampleRateHz: number): OnsetDetector {
  const factor = Math.max(1, Math.round(sampleRateHz / ANALYSIS_RATE_HZ));
  const decimator = createDecimator(factor, HOP_SIZE);
  const windows = createSlidingWindow(WINDOW_SIZE, HOP_SIZE);
  const computeSpectrum = createSpectrumAnalyzer(WINDOW_SIZE, WINDOW_SIZE);
  const measureFlux = createFluxMeter();
  const recentFluxes = new Array<SpectralFlux>(MAX_RISE_HOP_COUNT + 1 + PEAK_RADIUS_HOP_COUNT).fill(
    { attack: 0, change: 0 },
  );
  let windowCount = 0;

  function analyzeWindow(window: Float32Array): Onset[] {
    windowCount += 1;
    recentFluxes.shift();
    recentFluxes.push(measureFlux(computeSpectrum(window)));
    return ONSET_KINDS.filter(
      (kind) => recentFluxes[MAX_RISE_HOP_COUNT][kind] >= MIN_STRENGTH_DB[kind],
    ).flatMap(pickPeak);
  }

  function pickPeak(kind: Onset['kind']): Onset[] {
    const fluxesDb = recentFluxes.map((flux) => flux[kind]);
    const strengthDb = fluxesDb[MAX_RISE_HOP_COUNT];
    if (strengthDb < Math.max(...fluxesDb.slice(MAX_RISE_HOP_COUNT - PEAK_RADIUS_HOP_COUNT))) {
      return [];
    }
    let index = MAX_RISE_HOP_COUNT;
    while (index > 0 && fluxesDb[index - 1] > strengthDb * RISE_RATIO) {
      index -= 1;
    }
    const windowIndex = windowCount - fluxesDb.length + index;
    const centreIndex = (windowIndex * HOP_SIZE + WINDOW_SIZE / 2) * factor;
    return [
      { kind, timeSec: (centreIndex + decimator.delaySampleCount) / sampleRateHz, strengthDb },
    ];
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
