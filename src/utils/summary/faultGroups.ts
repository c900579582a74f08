import { isSameNote } from '../assessment/targetPitch';
import type { SessionNoteResult } from '../assessment/types';
import { hasWavered, isInTune, isOnTime, PITCH_TOLERANCE_CENTS } from '../assessment/verdict';
import { groupBy } from '../math/groupBy';
import { isOpenString } from '../music/score';
import { getNoteSpelling, spellMidi } from '../music/spelling';
import type { SessionReview } from './sessionReview';

/** An unstopped string that is further off than this is more likely another note. */
const MAX_MISTUNING_CENTS = 150;

type PitchFault = 'missed' | 'wrongNote' | 'sharp' | 'flat' | 'wavered';
type TimingFault = 'early' | 'late';
export type Fault = PitchFault | TimingFault;

/** The occurrences of one fault on one note, string and finger. */
export interface FaultGroup {
  fault: Fault;
  spelling: string;
  /** In score order; never empty. */
  results: SessionNoteResult[];
  /** Assessed occurrences of the note, with or without the fault. */
  occurrences: SessionNoteResult[];
}

export function getPitchFault(result: SessionNoteResult): PitchFault | null {
  if (result.verdict === 'missed') return 'missed';
  if (result.centsOff === null || isInTune(result)) return null;
  if (hasWavered(result)) return 'wavered';
  if (!isSameNote(result.centsOff, 0)) return 'wrongNote';
  return result.centsOff < 0 ? 'flat' : 'sharp';
}

export function getTimingFault(result: SessionNoteResult): TimingFault | null {
  if (result.onsetErrorMs === null || isOnTime(result)) return null;
  return result.onsetErrorMs < 0 ? 'early' : 'late';
}

export function isTimingFault(fault: Fault): fault is TimingFault {
  return fault === 'early' || fault === 'late';
}

/** Returns the nearest note to the one played; a quarter tone rounds away from the target. */
export function getPlayedMidi({ midi, centsOff }: SessionNoteResult): number {
  const cents = centsOff ?? 0;
  return midi + Math.sign(cents) * Math.round(Math.abs(cents) / 100);
}

export function getResultSpelling(result: SessionNoteResult, review: SessionReview): string {
  return review.score
    ? getNoteSpelling(review.score.notes[result.noteIndex], review.score)
    : spellMidi(result.midi, review.session.keySig);
}

/** True when a string's tuning can explain the fault: no finger stops it, and it mostly errs that way. */
export function needsTuning({ fault, results, occurrences }: FaultGroup): boolean {
  const [result] = results;
  const isUnstopped = result.string !== null && (isOpenString(result) || result.isHarmonic);
  const direction = getMistuningDirection(result);
  if (isTimingFault(fault) || !isUnstopped || direction === null) {
    return false;
  }
  const mistunedResults = occurrences.filter((other) => getMistuningDirection(other) === direction);
  return mistunedResults.length > occurrences.length / 2;
}

function getMistuningDirection({ centsOff }: SessionNoteResult): 'sharp' | 'flat' | null {
  const cents = centsOff ?? 0;
  if (Math.abs(cents) <= PITCH_TOLERANCE_CENTS || Math.abs(cents) >= MAX_MISTUNING_CENTS) {
    return null;
  }
  return cents < 0 ? 'flat' : 'sharp';
}

/** Groups a session's faults, the most frequent first; pitch precedes timing in a tie. */
export function listFaultGroups(review: SessionReview): FaultGroup[] {
  const assessedResults = review.session.noteResults.filter(({ verdict }) => verdict !== 'unsure');
  const resultsByLocation = groupBy(
    assessedResults,
    ({ midi, string, finger, isThumb, isHarmonic }) =>
      [midi, string, finger, isThumb, isHarmonic].join(),
  );
  return [...resultsByLocation.values()]
    .flatMap((occurrences) =>
      splitByFault(occurrences).map(({ fault, results }) => ({
        fault,
        results,
        spelling: getResultSpelling(results[0], review),
        occurrences,
      })),
    )
    .sort(
      (left, right) =>
        right.results.length - left.results.length ||
        Number(isTimingFault(left.fault)) - Number(isTimingFault(right.fault)) ||
        left.results[0].noteIndex - right.results[0].noteIndex,
    );
}

/** A note can have a pitch and a timing fault. Each different wrong note is a fault of its own. */
function splitByFault(occurrences: SessionNoteResult[]): Pick<FaultGroup, 'fault' | 'results'>[] {
  const entries = [...groupBy(occurrences, getPitchFault), ...groupBy(occurrences, getTimingFault)];
  return entries.flatMap(([fault, faultResults]) => {
    if (fault === null) return [];
    const parts =
      fault === 'wrongNote' ? [...groupBy(faultResults, getPlayedMidi).values()] : [faultResults];
    return parts.map((results) => ({ fault, results }));
  });
}
