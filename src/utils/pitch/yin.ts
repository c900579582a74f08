import { computeVertexOffset } from './parabola';
import type { SpectralPartial } from './partials';

/** The search range: 45 Hz to 1 kHz, with a margin for vibrato. */
const MIN_PITCH_HZ = 43;
const MAX_PITCH_HZ = 1100;

/** Lags per second. The highest partial still has almost five lags per cycle. */
const LAG_RATE_HZ = 11_025;
const MIN_LAG = Math.floor(LAG_RATE_HZ / MAX_PITCH_HZ);
const LAG_COUNT = Math.ceil(LAG_RATE_HZ / MIN_PITCH_HZ);

/** Weaker partials barely move the dips. */
const MAX_PARTIAL_COUNT = 12;
/** Wide enough to keep each note of a double stop beside their common period. */
const DIP_TOLERANCE = 0.6;

export type CandidateFinder = (partials: readonly SpectralPartial[]) => number[];

/**
 * YIN (de Cheveigné and Kawahara, 2002). Returns the frequency of every deep dip of the cumulative
 * mean normalized difference function, not only the first, so that later steps can compare octaves.
 */
export function createCandidateFinder(): CandidateFinder {
  const differences = new Float64Array(LAG_COUNT);

  return (partials) => {
    const strongestFirst = [...partials].sort((left, right) => right.weight - left.weight);
    differences.fill(0);
    for (const partial of strongestFirst.slice(0, MAX_PARTIAL_COUNT)) {
      addDifference(differences, partial);
    }
    normalizeByCumulativeMean(differences);
    return findDips(differences);
  };
}

/**
 * For a sum of sinusoids, d(τ) = Σ weight · (1 − cos(2π · hz · τ)). Summing over partials instead of
 * samples is far cheaper and leaves the noise out. Each cosine follows from the previous two.
 */
function addDifference(differences: Float64Array, { hz, weight }: SpectralPartial): void {
  const lagCount = differences.length;
  let previousCosine = 1;
  let cosine = Math.cos((2 * Math.PI * hz) / LAG_RATE_HZ);
  const coefficient = 2 * cosine;
  for (let lag = 1; lag < lagCount; lag += 1) {
    differences[lag] += weight * (1 - cosine);
    const nextCosine = coefficient * cosine - previousCosine;
    previousCosine = cosine;
    cosine = nextCosine;
  }
}

/** d′(τ) = d(τ) · τ / Σ d(1…τ): 0 at a period, about 1 at an unrelated lag. */
function normalizeByCumulativeMean(differences: Float64Array): void {
  let sum = 0;
  for (let lag = 1; lag < LAG_COUNT; lag += 1) {
    sum += differences[lag];
    differences[lag] = sum > 0 ? (differences[lag] * lag) / sum : 1;
  }
}

function findDips(differences: Float64Array): number[] {
  const dips: { hz: number; depth: number }[] = [];
  for (let lag = MIN_LAG; lag < LAG_COUNT - 1; lag += 1) {
    const left = differences[lag - 1];
    const depth = differences[lag];
    const right = differences[lag + 1];
    if (depth < left && depth <= right) {
      dips.push({ hz: LAG_RATE_HZ / (lag + computeVertexOffset(left, depth, right)), depth });
    }
  }
  const maxDepth = Math.min(...dips.map((dip) => dip.depth)) + DIP_TOLERANCE;
  return dips.filter((dip) => dip.depth < maxDepth).map((dip) => dip.hz);
}
