import { PITCH_TOLERANCE_CENTS } from '../assessment/verdict';
import { computeMedian } from '../math/statistics';
import { STRING_NAMES } from '../music/tuning';
import type { StringName } from '../music/types';
import { collectStringSamples, type SessionResults } from './pitchSamples';
import { findSignificantErrors, MIN_SESSION_COUNT } from './significance';

export interface MistunedString {
  string: StringName;
  medianCents: number;
}

/** Lists the strings that were usually out of tune when played open. */
export function listMistunedStrings(sessions: readonly SessionResults[]): MistunedString[] {
  const testedStrings = STRING_NAMES.map((string) => ({
    string,
    series: sessions
      .map((session) => collectStringSamples(session, string).get(0) ?? [])
      .filter((results) => results.length > 0)
      .map((results) => results.map((result) => result.centsOff)),
  })).filter(({ series }) => series.length >= MIN_SESSION_COUNT);

  const meanErrors = findSignificantErrors(testedStrings.map(({ series }) => series));
  return testedStrings
    .filter((_, index) => meanErrors[index] !== 0)
    .map(({ string, series }) => ({
      string,
      medianCents: Math.round(computeMedian(series.map(computeMedian))),
    }))
    .filter(({ medianCents }) => Math.abs(medianCents) >= PITCH_TOLERANCE_CENTS);
}
