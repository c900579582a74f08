import { clampValue } from '../math/statistics';
import type { HarmonicFit } from './harmonicFit';
import type { SpectralPartial } from './partials';

/** Tighter than the tolerance of a harmonic, because chance matches would count as evidence. */
const BASE_TOLERANCE_HZ = 3;
const RELATIVE_TOLERANCE = 0.004;
const MAX_TOLERANCE_RATIO = 0.08;
/** Partials further than this from a midpoint, as a fraction of the fundamental, are harmonics. */
const MAX_MIDPOINT_DISTANCE_RATIO = 0.3;

/** A stray partial cancels this many times its probability of hitting a midpoint by chance. */
const STRAY_PENALTY = 1.5;
/** One partial may be a sympathetic string, so full evidence needs more than one. */
const MIN_HIT_COUNT = 0.8;
const FULL_HIT_COUNT = 1.4;
/** Midpoint partials with less of the total weight than this (−30 dB) count in proportion. */
const FULL_WEIGHT_FRACTION = 0.03;

/** Enough for the lower octave to win although some of its weak odd harmonics are absent. */
const MAX_PENALTY = 0.25;

export function penalizeUpperOctave(
  fit: HarmonicFit,
  partials: readonly SpectralPartial[],
): HarmonicFit {
  const penalty = MAX_PENALTY * measureLowerOctaveEvidence(fit.hz, partials);
  return { ...fit, salience: fit.salience - penalty };
}

/**
 * Returns the evidence, in [0, 1], that the note is an octave below `hz`. A cello's odd harmonics
 * can be 20 dB below the even ones, so partials midway between harmonics are counted, not weighed.
 */
function measureLowerOctaveEvidence(hz: number, partials: readonly SpectralPartial[]): number {
  let hitCount = 0;
  let hitWeight = 0;
  let totalWeight = 0;

  for (const partial of partials) {
    totalWeight += partial.weight;
    const distanceHz = Math.abs((partial.hz % hz) - hz / 2);
    if (distanceHz > MAX_MIDPOINT_DISTANCE_RATIO * hz) continue;

    const toleranceHz = Math.min(
      BASE_TOLERANCE_HZ + RELATIVE_TOLERANCE * partial.hz,
      MAX_TOLERANCE_RATIO * hz,
    );
    const match = 1 - (distanceHz / toleranceHz) ** 2;
    if (match > 0) {
      hitCount += match * partial.presence;
      hitWeight += match * partial.weight;
    } else {
      hitCount -= STRAY_PENALTY * ((2 * toleranceHz) / hz) * partial.presence;
    }
  }

  const countEvidence = (hitCount - MIN_HIT_COUNT) / (FULL_HIT_COUNT - MIN_HIT_COUNT);
  const weightEvidence = hitWeight / totalWeight / FULL_WEIGHT_FRACTION;
  return clampValue(Math.min(countEvidence, weightEvidence), 0, 1);
}
