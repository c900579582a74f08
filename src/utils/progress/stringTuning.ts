import { clampValue, computeMean } from '../math/statistics';
import type { StringSamples } from './pitchSamples';

interface OpenStringError {
  meanCents: number;
  standardErrorCents: number;
}

/** A generous bound on the scatter of an open string, whose pitch varies with bow weight. */
const OPEN_STRING_SCATTER_CENTS = 12;
/** An open-string error counts from this many standard errors. */
const MIN_STANDARD_SCORE = 2.5;
/** An error this large at every location is the string's, unless the open string rules that out. */
const MIN_SHARED_ERROR_CENTS = 5;

/**
 * Returns, for each practice session, the cents by which the tuning of one string moved the notes
 * stopped on it. A session has its own estimate only when its open string clearly differs from
 * the usual one, because an estimate from a few notes would add more error than it removes.
 */
export function estimateTuningErrors(sessionSamples: readonly StringSamples[]): number[] {
  const usualOpenCents = measureOpenString(sessionSamples)?.meanCents ?? 0;
  const usualError = estimateTuningError(sessionSamples);
  return sessionSamples.map((samples) => {
    const openError = measureOpenString([samples]);
    const isUnusual = openError !== null && differsFrom(openError, usualOpenCents);
    return isUnusual ? estimateTuningError([samples]) : usualError;
  });
}

/**
 * Returns the error that the stopped locations share, limited to what the open string explains.
 * A player who corrects a flat string by ear is therefore not reported as playing sharp.
 */
function estimateTuningError(sessionSamples: readonly StringSamples[]): number {
  const stoppedErrors = listStoppedErrors(sessionSamples);
  if (stoppedErrors.length === 0) {
    return 0;
  }
  const openError = measureOpenString(sessionSamples);
  if (openError === null) {
    return isSharedError(stoppedErrors) ? computeNearestMedian(stoppedErrors, 0) : 0;
  }
  const openCents = openError.meanCents;
  const typicalError = computeNearestMedian(stoppedErrors, openCents);
  if (isSharedError(stoppedErrors) && !differsFrom(openError, typicalError)) {
    return typicalError;
  }
  if (!differsFrom(openError, 0)) {
    return 0;
  }
  const limit = openCents + Math.sign(openCents) * openError.standardErrorCents;
  return clampValue(typicalError, Math.min(0, limit), Math.max(0, limit));
}

/**
 * Any value between the two middle errors is a median. The one nearest to `cents` keeps one biased
 * location out of two from passing half of its error to the string.
 */
function computeNearestMedian(errors: readonly number[], cents: number): number {
  const sortedErrors = [...errors].sort((left, right) => left - right);
  const middleRank = (errors.length - 1) / 2;
  return clampValue(
    cents,
    sortedErrors[Math.floor(middleRank)],
    sortedErrors[Math.ceil(middleRank)],
  );
}

function measureOpenString(sessionSamples: readonly StringSamples[]): OpenStringError | null {
  const errors = listErrors(sessionSamples, 0);
  if (errors.length === 0) {
    return null;
  }
  return {
    meanCents: computeMean(errors),
    standardErrorCents: OPEN_STRING_SCATTER_CENTS / Math.sqrt(errors.length),
  };
}

function differsFrom({ meanCents, standardErrorCents }: OpenStringError, cents: number): boolean {
  return Math.abs(meanCents - cents) > MIN_STANDARD_SCORE * standardErrorCents;
}

function isSharedError(stoppedErrors: readonly number[]): boolean {
  return (
    stoppedErrors.length > 1 &&
    (stoppedErrors.every((cents) => cents >= MIN_SHARED_ERROR_CENTS) ||
      stoppedErrors.every((cents) => cents <= -MIN_SHARED_ERROR_CENTS))
  );
}

/** Returns the mean error of each stopped location, so that no location outweighs another. */
function listStoppedErrors(sessionSamples: readonly StringSamples[]): number[] {
  const offsets = new Set(sessionSamples.flatMap((samples) => [...samples.keys()]));
  offsets.delete(0);
  return [...offsets].map((offset) => computeMean(listErrors(sessionSamples, offset)));
}

function listErrors(sessionSamples: readonly StringSamples[], offset: number): number[] {
  return sessionSamples
    .flatMap((samples) => samples.get(offset) ?? [])
    .map((result) => result.centsOff);
}
