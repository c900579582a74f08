import { createDecimator } from '../pitch/decimator';
import { createSlidingWindow } from '../pitch/slidingWindow';
import { createSpectrumAnalyzer } from '../pitch/spectrum';
import { BOUNDARY_DELAY_HOP_COUNT, createBoundaryMeter } from './spectralBoundary';
import { createFluxMeter } from './spectralFlux';

/** Keeps the partials below 2.2 kHz and rejects the metronome click. */
const ANALYSIS_RATE_HZ = 5500;
/** About 46 ms. */
const WINDOW_SIZE = 256;
const HOP_SIZE = 128;
/** Bins of 21.5 Hz, from 170 Hz, below which a phone's microphone is weak, to 2.2 kHz. */
const FIRST_BIN = 8;
const BIN_COUNT = 97;

/** An onset is the largest strength within this many hops on each side. */
const PEAK_RADIUS_HOP_COUNT = 2;
/** A slow swell peaks late, so a flux peak is dated where it passed this share of its height. */
const RISE_RATIO = 0.4;
const MAX_RISE_HOP_COUNT = 4;
/** The strengths kept of each kind: a rise, its peak and the hops that confirm the peak. */
const PEAK_INDEX = MAX_RISE_HOP_COUNT;
const HISTORY_SIZE = PEAK_INDEX + 1 + PEAK_RADIUS_HOP_COUNT;

/** Smaller peaks are common within a held note. */
const MIN_STRENGTH_DB: Record<OnsetKind, number> = { attack: 1.4, change: 0.8, boundary: -5 };
/** Input needed after a peak before it is detected. */
const DETECTION_DELAY_SEC: Record<OnsetKind, number> = {
  attack: 0.08,
  change: 0.08,
  boundary: 0.32,
};
/** A held note almost never reaches this. */
const CLEAR_ATTACK_STRENGTH_DB = 3.5;

/**
 * - `attack`: new sound.
 * - `change`: any shift of the spectrum, such as a bow change, a slur or the end of a note.
 * - `boundary`: a shift that lasts. It is more sensitive than a change, but is detected later.
 */
export type OnsetKind = 'attack' | 'change' | 'boundary';

export interface Onset {
  kind: OnsetKind;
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

/** Excludes what a large buffer has delivered beyond `inputEndSec`, so that its size has no effect. */
export function isDetectedBy({ kind, timeSec }: Onset, inputEndSec: number): boolean {
  return timeSec + DETECTION_DELAY_SEC[kind] <= inputEndSec;
}

export function createOnsetDetector(sampleRateHz: number): OnsetDetector {
  const factor = Math.max(1, Math.round(sampleRateHz / ANALYSIS_RATE_HZ));
  const hopSec = (HOP_SIZE * factor) / sampleRateHz;
  const decimator = createDecimator(factor, HOP_SIZE);
  const windows = createSlidingWindow(WINDOW_SIZE, HOP_SIZE);
  const computeSpectrum = createSpectrumAnalyzer(WINDOW_SIZE, WINDOW_SIZE);
  const measureFlux = createFluxMeter(BIN_COUNT);
  const measureBoundaryDb = createBoundaryMeter();
  const pickAttack = createPeakPicker('attack', hopSec);
  const pickChange = createPeakPicker('change', hopSec);
  const pickBoundary = createPeakPicker('boundary', hopSec);
  let centerIndex = WINDOW_SIZE / 2;

  function analyzeWindow(window: Float32Array): Onset[] {
    const timeSec = (centerIndex * factor + decimator.delaySampleCount) / sampleRateHz;
    centerIndex += HOP_SIZE;
    const spectrum = Array.from(computeSpectrum(window).subarray(FIRST_BIN, FIRST_BIN + BIN_COUNT));
    const flux = measureFlux(spectrum);
    return [
      pickAttack(flux.attack, timeSec),
      pickChange(flux.change, timeSec),
      pickBoundary(measureBoundaryDb(spectrum), timeSec - BOUNDARY_DELAY_HOP_COUNT * hopSec),
    ].filter((onset) => onset !== null);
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

/** Returns a function that takes each successive hop and gives the peak that it confirms. */
function createPeakPicker(
  kind: OnsetKind,
  hopSec: number,
): (strengthDb: number, timeSec: number) => Onset | null {
  const strengthsDb = new Array<number>(HISTORY_SIZE).fill(-Infinity);

  return (strengthDb, timeSec) => {
    strengthsDb.shift();
    strengthsDb.push(strengthDb);
    const peakDb = strengthsDb[PEAK_INDEX];
    const nearbyStrengthsDb = strengthsDb.slice(PEAK_INDEX - PEAK_RADIUS_HOP_COUNT);
    if (peakDb < Math.max(MIN_STRENGTH_DB[kind], ...nearbyStrengthsDb)) {
      return null;
    }
    const onsetIndex = kind === 'boundary' ? PEAK_INDEX : findRiseIndex(strengthsDb);
    const elapsedHopCount = HISTORY_SIZE - 1 - onsetIndex;
    return { kind, timeSec: timeSec - elapsedHopCount * hopSec, strengthDb: peakDb };
  };
}

function findRiseIndex(fluxesDb: readonly number[]): number {
  let index = PEAK_INDEX;
  while (index > 0 && fluxesDb[index - 1] > RISE_RATIO * fluxesDb[PEAK_INDEX]) {
    index -= 1;
  }
  return index;
}
