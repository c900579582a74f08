import { SAME_NOTE_CENTS } from '../assessment/targetPitch';
import type { SessionNoteResult } from '../assessment/types';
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

/** Excludes unsure, missed and wrong notes, and harmonics, which hide a misplaced finger. */
function isClearResult(result: LocatedResult): result is ClearResult {
  return (
    result.verdict !== 'unsure' &&
    result.verdict !== 'missed' &&
    result.centsOff !== null &&
    Math.abs(result.centsOff) <= SAME_NOTE_CENTS &&
    result.string !== null &&
    !result.isHarmonic
  );
}

export function collectStringSamples(session: SessionResults, string: StringName): StringSamples {
  const samples: StringSamples = new Map();
  for (const result of session.noteResults) {
    if (result.string === string && isClearResult(result)) {
      const offset = getLocationOffset(result);
      const results = samples.get(offset) ?? [];
      results.push(result);
      samples.set(offset, results);
    }
  }
  return samples;
}
