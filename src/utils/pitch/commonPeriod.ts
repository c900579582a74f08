import { computeMatch } from './harmonicFit';
import type { SpectralPartial } from './partials';

/** The frequency ratios of a fifth and a fourth. */
const INTERVALS = [
  { lower: 2, upper: 3 },
  { lower: 3, upper: 4 },
];
/** Above this, a single note has too few harmonics in the band for the test to be reliable. */
const MAX_COMMON_HZ = 150;
/** A real low note has far more than this fraction of its weight on harmonics 1, 5, 7, 11, … */
const MAX_REMAINDER_FRACTION = 0.045;
/** Noise may hide that remainder, so it is credited with this many partials at the threshold. */
const HIDDEN_PARTIAL_COUNT = 2;
/** Each note must have this fraction of the weight on harmonics that the other lacks. */
const MIN_NOTE_FRACTION = 0.1;

/**
 * Tells whether `candidateHz` is only the period that two notes share. G2 with D3 repeats at 49 Hz,
 * but has partials at multiples of 2 and 3 of it alone.
 */
export function isCommonPeriod(candidateHz: number, partials: readonly SpectralPartial[]): boolean {
  return (
    candidateHz < MAX_COMMON_HZ &&
    INTERVALS.some(({ lower, upper }) => isInterval(candidateHz, partials, lower, upper))
  );
}

function isInterval(
  candidateHz: number,
  partials: readonly SpectralPartial[],
  lower: number,
  upper: number,
): boolean {
  let totalWeight = 0;
  let lowerWeight = 0;
  let upperWeight = 0;
  let remainderWeight = 0;
  let weightedThreshold = 0;

  for (const partial of partials) {
    const harmonic = Math.round(partial.hz / candidateHz);
    const weight = computeMatch(partial.hz, harmonic, candidateHz) * partial.weight;
    if (weight <= 0) continue;

    const isInLower = harmonic % lower === 0;
    const isInUpper = harmonic % upper === 0;
    if (isInLower && !isInUpper) lowerWeight += weight;
    if (isInUpper && !isInLower) upperWeight += weight;
    if (!isInLower && !isInUpper) remainderWeight += weight;
    totalWeight += weight;
    weightedThreshold += weight * partial.thresholdWeight;
  }

  const hiddenWeight = (HIDDEN_PARTIAL_COUNT * weightedThreshold) / totalWeight;
  return (
    remainderWeight + hiddenWeight < MAX_REMAINDER_FRACTION * totalWeight &&
    Math.min(lowerWeight, upperWeight) > MIN_NOTE_FRACTION * totalWeight
  );
}
