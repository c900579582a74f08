import { computeMatch } from './harmonicFit';
import type { SpectralPartial } from './partials';

/** Frequency ratios. */
const FIFTH = { lower: 2, upper: 3 };
const FOURTH = { lower: 3, upper: 4 };

/** Above this, a single note has too few harmonics in the band for the test to be reliable. */
const MAX_COMMON_HZ = 150;
/** A real low note has far more than this fraction of its weight on harmonics 1, 5, 7, 11, … */
const MAX_REMAINDER_FRACTION = 0.045;
/** Noise may hide that remainder, so it is credited with this many partials at the threshold. */
const HIDDEN_PARTIAL_COUNT = 2;
/** Each note must have this fraction of the weight on harmonics that the other lacks. */
const MIN_NOTE_FRACTION = 0.1;

/** Just above the 73 Hz that the open D and A strings share. */
const MAX_SUSPECTED_HZ = 80;
const MAX_SUSPECTED_REMAINDER_FRACTION = 0.08;

/** How the weight on a harmonic series divides between two notes, in fractions of the total. */
interface IntervalSplit {
  /** On the harmonics that only the weaker of the two notes has. */
  weakerNoteFraction: number;
  /** On the harmonics that neither note has. */
  remainderFraction: number;
  /** The weight of one partial at the detection threshold. */
  thresholdFraction: number;
}

/**
 * Tells whether `candidateHz` is only the period that two notes share. G2 with D3 repeats at 49 Hz,
 * but has partials at multiples of 2 and 3 of it alone.
 */
export function isCommonPeriod(candidateHz: number, partials: readonly SpectralPartial[]): boolean {
  if (candidateHz > MAX_COMMON_HZ) return false;
  return [FIFTH, FOURTH].some((interval) => {
    const split = splitWeight(candidateHz, partials, interval);
    const maxRemainder = split.remainderFraction + HIDDEN_PARTIAL_COUNT * split.thresholdFraction;
    return maxRemainder < MAX_REMAINDER_FRACTION && split.weakerNoteFraction > MIN_NOTE_FRACTION;
  });
}

/**
 * In noise a fifth can escape `isCommonPeriod`, which must not discard a real note. Returns the
 * fraction of the series that would then belong to the weaker string, or 0 for a single note.
 */
export function measureSuspectedFifth(hz: number, partials: readonly SpectralPartial[]): number {
  if (hz > MAX_SUSPECTED_HZ) return 0;
  const { remainderFraction, weakerNoteFraction } = splitWeight(hz, partials, FIFTH);
  const isSuspected =
    remainderFraction < MAX_SUSPECTED_REMAINDER_FRACTION && weakerNoteFraction > MIN_NOTE_FRACTION;
  return isSuspected ? weakerNoteFraction : 0;
}

function splitWeight(
  candidateHz: number,
  partials: readonly SpectralPartial[],
  { lower, upper }: typeof FIFTH,
): IntervalSplit {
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

  return {
    weakerNoteFraction: Math.min(lowerWeight, upperWeight) / totalWeight,
    remainderFraction: remainderWeight / totalWeight,
    thresholdFraction: weightedThreshold / totalWeight ** 2,
  };
}
