import { computeMean, computeSum } from '../math/statistics';

/** The errors of one quantity, such as the cents at one location: one array per practice session. */
export type ErrorSeries = readonly (readonly number[])[];

interface SeriesEstimate {
  sessionMeans: number[];
  mean: number;
  totalWeight: number;
  sumOfSquares: number;
  degreesOfFreedom: number;
}

/** A tendency must show in at least this many practice sessions. */
export const MIN_SESSION_COUNT = 3;

/** The chance that any series of an unbiased player is reported, shared among them (Bonferroni). */
const FAMILY_WISE_ERROR_RATE = 0.04;
/**
 * Notes of one practice session are not independent: the hand sits a little differently each time.
 * This ratio of between-session to within-session variance caps a session's weight at 10 notes.
 */
const SESSION_VARIANCE_RATIO = 0.1;
/** Weight of the player's overall scatter against a series' own, in degrees of freedom. */
const MAX_PRIOR_DEGREES_OF_FREEDOM = 60;

/**
 * Tests the session means of each series against zero with a moderated t-test.
 * Returns the mean error of each series, or 0 where chance could explain it.
 * Every series must have at least `MIN_SESSION_COUNT` sessions, none of them empty.
 */
export function findSignificantErrors(seriesList: readonly ErrorSeries[]): number[] {
  const estimates = seriesList.map(estimateSeries);
  const pooledDegrees = computeSum(estimates.map((estimate) => estimate.degreesOfFreedom));
  const pooledVariance =
    computeSum(estimates.map((estimate) => estimate.sumOfSquares)) / pooledDegrees;

  return estimates.map(({ sessionMeans, mean, totalWeight, sumOfSquares, degreesOfFreedom }) => {
    const priorDegrees = Math.min(MAX_PRIOR_DEGREES_OF_FREEDOM, pooledDegrees - degreesOfFreedom);
    const totalDegrees = degreesOfFreedom + priorDegrees;
    const variance = (sumOfSquares + priorDegrees * pooledVariance) / totalDegrees;
    const pValue = computePValue(mean, variance / totalWeight, totalDegrees);
    const agreeingCount = sessionMeans.filter((sessionMean) => sessionMean * mean > 0).length;
    const isSignificant =
      agreeingCount >= MIN_SESSION_COUNT && pValue < FAMILY_WISE_ERROR_RATE / seriesList.length;
    return isSignificant ? mean : 0;
  });
}

function estimateSeries(series: ErrorSeries): SeriesEstimate {
  const sessionMeans = series.map(computeMean);
  const weights = series.map((errors) => 1 / (SESSION_VARIANCE_RATIO + 1 / errors.length));
  const totalWeight = computeSum(weights);
  const mean = computeSum(sessionMeans.map((value, index) => weights[index] * value)) / totalWeight;
  const sumOfSquares = computeSum(
    sessionMeans.map((value, index) => weights[index] * (value - mean) ** 2),
  );
  return { sessionMeans, mean, totalWeight, sumOfSquares, degreesOfFreedom: series.length - 1 };
}

/** Approximates the two-sided p-value of Student's t; accurate in the tail, where it matters. */
function computePValue(mean: number, meanVariance: number, degreesOfFreedom: number): number {
  const tSquared = mean ** 2 / meanVariance;
  // Wallace's normal approximation, z² = (ν − ½) · ln(1 + t² / ν), then the tail bound 2φ(z) / z.
  const zSquared = (degreesOfFreedom - 0.5) * Math.log1p(tSquared / degreesOfFreedom);
  return Math.sqrt(2 / (Math.PI * zSquared)) * Math.exp(-zSquared / 2);
}
