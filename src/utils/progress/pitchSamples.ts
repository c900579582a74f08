import { SAME_NOTE_CENTS } from '../assessment/targetPitch';
import type { SessionNoteResult } from '../assessment/types';
import { groupBy } from '../math/groupBy';
import { computeMedian } from '../math/statistics';
import { OPEN_STRING_MIDI } from '../music/tuning';
import type { StringName } from '../music/types';

/** A point on the fingerboard. */
export interface Location {
  string: StringName;
  midi: number;
}

export type LocatedResult = Omit<SessionNoteResult, 'barNumber'>;

export interface SessionResults {
  noteResults: readonly LocatedResult[];
}

/** A result that says where a finger landed, or how an open string was tuned. */
export interface ClearResult extends LocatedResult {
  string: StringName;
  centsOff: number;
}

/** The clear results of one string in one practice session, by semitones above the open string. */
export type StringSamples = Map<number, ClearResult[]>;

export function getLocationOffset({ string, midi }: Location): number {
  return midi - OPEN_STRING_MIDI[string];
}

export function isSameLocation(left: Location, right: Location): boolean {
  return left.string === right.string && left.midi === right.midi;
}

/** Excludes unsure and missed notes, and harmonics, which hide a misplaced finger. */
function isClearResult(result: LocatedResult, string: StringName): result is ClearResult {
  return (
    result.string === string &&
    result.verdict !== 'unsure' &&
    result.verdict !== 'missed' &&
    result.centsOff !== null &&
    !result.isHarmonic
  );
}

function isWithinQuarterTone(result: ClearResult, referenceCents = 0): boolean {
  return Math.abs(result.centsOff - referenceCents) <= SAME_NOTE_CENTS;
}

function measureOpenCents(results: readonly ClearResult[]): number {
  const errors = results
    .filter((result) => getLocationOffset(result) === 0 && isWithinQuarterTone(result))
    .map((result) => result.centsOff);
  return errors.length > 0 ? computeMedian(errors) : 0;
}

/** Leaves out wrong notes: those that are far off even after allowing for the string's tuning. */
export function collectStringSamples(session: SessionResults, string: StringName): StringSamples {
  const clearResults = session.noteResults.filter((result) => isClearResult(result, string));
  const openCents = measureOpenCents(clearResults);
  return groupBy(
    clearResults.filter(
      (result) => isWithinQuarterTone(result) || isWithinQuarterTone(result, openCents),
    ),
    getLocationOffset,
  );
}
