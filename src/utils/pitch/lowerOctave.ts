import { clampValue } from '../math/statistics';
import { type HarmonicFit, isSameNote } from './harmonicFit';
import type { SpectralPartial } from './partials';

/** Tighter than the tolerance of a harmonic, because chance matches would count as evidence. */
const BASE_TOLERANCE_HZ = 2.5;
const RELATIVE_TOLERANCE = 0.002;
const MAX_TOLERANCE_RATIO = 0.08;
/** Partials further than this from a midpoint, as a fraction of the fundamental, are harmonics. */
const MAX_MIDPOINT_DISTANCE_RATIO = 0.3;
/** An unmatched partial cancels this many times its probability of matching by chance. */
const CHANCE_MATCH_PENALTY = 1.8;
/** A lone fundamental may be a sympathetic string, so it cannot decide the octave by itself. */
const FUNDAMENTAL_RELIABILITY = 0.25;
/** Harmonics 3, 9, 15, … may belong to a string a fifth above the candidate. */
const FIFTH_RELIABILITY = 0.6;

/** The match count is averaged over about five frames: weak harmonics persist, and noise does not. */
const MATCH_COUNT_DECAY = 0.8;
/** Average match counts that give no evidence and full evidence. */
const MIN_MATCH_COUNT = 0.15;
const FULL_MATCH_COUNT = 0.4;
/** Midpoint partials with less of the total weight than this (−30 dB) count in proportion. */
const FULL_WEIGHT_FRACTION = 0.03;

/** Enough for the lower octave to win although some of its weak odd harmonics are absent. */
const MAX_PENALTY = 0.25;

/** The partials that lie midway between the harmonics of a candidate. */
interface MidpointMatches {
  /** Net of the matches expected by chance, so it can be negative. */
  count: number;
  weightFraction: number;
}

/** Takes the fits of consecutive frames, because it averages its evidence over them. */
export type OctaveCorrector = (
  fits: readonly HarmonicFit[],
  partials: readonly SpectralPartial[],
) => HarmonicFit[];

/**
 * Lowers the salience of each fit that is an octave above the note. A cello's odd harmonics can be
 * 20 dB below the even ones, so their number matters more than their weight.
 */
export function createOctaveCorrector(): OctaveCorrector {
  let candidates: { fit: HarmonicFit; matches: MidpointMatches }[] = [];

  return (fits, partials) => {
    const previousCandidates = candidates;
    candidates = fits.map((fit) => {
      const { count, weightFraction } = matchMidpoints(fit.hz, partials);
      const previous = previousCandidates.find((candidate) => isSameNote(candidate.fit, fit));
      const averageCount =
        MATCH_COUNT_DECAY * (previous?.matches.count ?? 0) + (1 - MATCH_COUNT_DECAY) * count;
      return { fit, matches: { count: averageCount, weightFraction } };
    });
    return candidates.map(({ fit, matches }) => ({
      ...fit,
      salience: fit.salience - computePenalty(matches),
    }));
  };
}

function computePenalty({ count, weightFraction }: MidpointMatches): number {
  const countEvidence = (count - MIN_MATCH_COUNT) / (FULL_MATCH_COUNT - MIN_MATCH_COUNT);
  const weightEvidence = weightFraction / FULL_WEIGHT_FRACTION;
  return MAX_PENALTY * clampValue(Math.min(countEvidence, weightEvidence), 0, 1);
}

function matchMidpoints(hz: number, partials: readonly SpectralPartial[]): MidpointMatches {
  let count = 0;
  let matchedWeight = 0;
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
      count += match * partial.presence * getReliability(Math.round((2 * partial.hz) / hz));
      matchedWeight += match * partial.weight;
    } else {
      count -= CHANCE_MATCH_PENALTY * ((2 * toleranceHz) / hz) * partial.presence;
    }
  }
  return { count, weightFraction: matchedWeight / totalWeight };
}

/** Returns how much a match counts. `harmonic` is an odd harmonic of the lower octave. */
function getReliability(harmonic: number): number {
  if (harmonic === 1) return FUNDAMENTAL_RELIABILITY;
  return harmonic % 3 === 0 ? FIFTH_RELIABILITY : 1;
}
