import { computeCents } from '../music/tuning';
import { measureSuspectedFifth } from './commonPeriod';
import { computeMatch, fitHarmonics, type HarmonicFit } from './harmonicFit';
import type { SpectralPartial } from './partials';
import type { CandidateFinder } from './yin';

/** Less weight than this outside the note's harmonics is not worth a second search. */
const MIN_STRAY_FRACTION = 0.03;
/** A neighbouring string is a fifth away, give or take its own error. */
const MAX_INTERVAL_CENTS = 1000;
/** Bow noise also leaves stray partials, but they do not lie on one harmonic series. */
const MIN_SERIES_FRACTION = 0.45;

/** Returns the fraction of the partials' weight that belongs to a note other than `fit`. */
export function measureSecondNote(
  fit: HarmonicFit,
  partials: readonly SpectralPartial[],
  findCandidates: CandidateFinder,
): number {
  const suspectedFraction = measureSuspectedFifth(fit.hz, partials);
  const strayFraction = 1 - fit.purity;
  if (strayFraction < MIN_STRAY_FRACTION) return suspectedFraction;

  const strays = partials.filter(
    ({ hz }) => computeMatch(hz, Math.round(hz / fit.hz), fit.hz) <= 0,
  );
  const fractions = findCandidates(strays)
    .filter((hz) => Math.abs(computeCents(hz, fit.hz)) <= MAX_INTERVAL_CENTS)
    .flatMap((hz) => fitHarmonics(hz, strays) ?? [])
    .filter((strayFit) => strayFit.purity >= MIN_SERIES_FRACTION && strayFit.prominenceDb > 0)
    .map((strayFit) => strayFit.purity * strayFraction);
  return Math.max(suspectedFraction, ...fractions);
}
