import { computeMean } from '../math/statistics';

/** Compresses the magnitudes roughly as hearing does, so that weak harmonics count too. */
const COMPRESSION_EXPONENT = 0.7;
/** A spectrum is compared with those from 70 ms to one slow vibrato cycle away. */
const MIN_LAG_HOP_COUNT = 3;
const MAX_LAG_HOP_COUNT = 9;
/** Distances below −30 dB are all equally small. */
const MIN_DISTANCE = 0.001;

/** Ranges of hops around a boundary, and the weights that best found spliced bow changes. */
const BASELINE = { firstHop: -4, lastHop: -1, weight: 0.5 };
const ENDING = { firstHop: -1, lastHop: 1, weight: 0.6 };
const BEGINNING = { firstHop: 1, lastHop: 4, weight: 0.4 };

/** A boundary's strength is known this many hops after it. */
export const BOUNDARY_DELAY_HOP_COUNT = ENDING.lastHop + MAX_LAG_HOP_COUNT;
const BOUNDARY_INDEX = -BASELINE.firstHop;
const HISTORY_SIZE = BOUNDARY_INDEX + 1 + BOUNDARY_DELAY_HOP_COUNT;

interface Hop {
  spectrum: number[];
  /** Distance to the most similar earlier spectrum. */
  pastDistanceDb: number;
  /** Distance to the most similar later spectrum so far. */
  futureDistanceDb: number;
}

/**
 * Vibrato changes the spectrum as much as a smooth bow change does, but returns to it in each
 * cycle. At a boundary between two bow strokes, the spectra before it do not return and those
 * after it are new. The returned function takes the magnitudes of each successive hop and gives
 * the strength, in decibels, of a boundary `BOUNDARY_DELAY_HOP_COUNT` hops earlier.
 */
export function createBoundaryMeter(): (magnitudes: readonly number[]) => number {
  // Oldest first.
  let hops: Hop[] = [];

  return (magnitudes) => {
    const spectrum = magnitudes.map((magnitude) => magnitude ** COMPRESSION_EXPONENT);
    const hop = { spectrum, pastDistanceDb: 0, futureDistanceDb: 0 };
    for (const earlierHop of hops.slice(-MAX_LAG_HOP_COUNT, 1 - MIN_LAG_HOP_COUNT)) {
      const distanceDb = measureDistanceDb(earlierHop.spectrum, spectrum);
      hop.pastDistanceDb = Math.min(hop.pastDistanceDb, distanceDb);
      earlierHop.futureDistanceDb = Math.min(earlierHop.futureDistanceDb, distanceDb);
    }
    hops = [...hops, hop].slice(-HISTORY_SIZE);
    return hops.length === HISTORY_SIZE ? computeStrengthDb(hops) : -Infinity;
  };
}

/** The baseline discounts a tone that was already changing, as it does during its own attack. */
function computeStrengthDb(hops: readonly Hop[]): number {
  const weighRange = (
    { firstHop, lastHop, weight }: typeof BASELINE,
    field: 'pastDistanceDb' | 'futureDistanceDb',
  ): number => {
    const range = hops.slice(BOUNDARY_INDEX + firstHop, BOUNDARY_INDEX + lastHop + 1);
    return weight * computeMean(range.map((hop) => hop[field]));
  };
  return (
    weighRange(ENDING, 'futureDistanceDb') +
    weighRange(BEGINNING, 'pastDistanceDb') -
    weighRange(BASELINE, 'pastDistanceDb')
  );
}

/** |left − right|² / (|left|² + |right|²): 0 dB for spectra that share no partial, at any gain. */
function measureDistanceDb(left: readonly number[], right: readonly number[]): number {
  const binCount = left.length;
  let differencePower = 0;
  let totalPower = Number.MIN_VALUE;
  for (let bin = 0; bin < binCount; bin += 1) {
    const difference = left[bin] - right[bin];
    differencePower += difference * difference;
    totalPower += left[bin] * left[bin] + right[bin] * right[bin];
  }
  return 10 * Math.log10(differencePower / totalPower + MIN_DISTANCE);
}
