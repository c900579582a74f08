import { computeCents } from '../music/tuning';
import { measureSuspectedFifth } from './commonPeriod';
import { computeMatch, fitHarmonics, type HarmonicFit } from './harmonicFit';
import type { SpectralPartial } from './partials';
import type { CandidateFinder } from './yin';

/** Less weight than this outside the note's harmonics is not worth a second search. */
const MIN_RESIDUAL_FRACTION = 0.03;
/** A neighbouring string is a fifth away, give or take its own error. */
const MAX_INTERVAL_CENTS = 1000;
/** Bow noise also leaves residual partials, but they do not lie on one harmonic series. */
const MIN_SERIES_FRACTION = 0.45;

/** Returns the fraction of the partials' weight that belongs to a note other than `fit`. */
export function measureSecondNote(
  fit: HarmonicFit,
  partials: readonly SpectralPartial[],
  findCandidates: CandidateFinder,
): number {
  const suspectedFraction = measureSuspectedFifth(fit.hz, partials);
  const residualFraction = 1 - fit.purity;
  if (residualFraction < MIN_RESIDUAL_FRACTION) return suspectedFraction;

  const residualPartials = partials.filter(
    ({ hz }) => computeMatch(hz, Math.round(hz / fit.hz), fit.hz) <= 0,
  );
  const fractions = findCandidates(residualPartials)
    .filter((hz) => Math.abs(computeCents(hz, fit.hz)) <= MAX_INTERVAL_CENTS)
    .flatMap((hz) => fitHarmonics(hz, residualPartials) ?? [])
    .filter(
      (residualFit) => residualFit.purity >= MIN_SERIES_FRACTION && residualFit.prominenceDb > 0,
    )
    .map((residualFit) => residualFit.purity * residualFraction);
  return Math.max(suspectedFraction, ...fractions);
}
