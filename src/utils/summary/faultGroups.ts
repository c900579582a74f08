import { isSameNote } from '../assessment/targetPitch';
import type { SessionNoteResult } from '../assessment/types';
import { hasWavered, isInTune, isOnTime } from '../assessment/verdict';
import { isOpenString } from '../music/score';
import { getNoteSpelling, spellMidi } from '../music/spelling';
import type { SessionReview } from './sessionReview';

export type PitchFault = 'missed' | 'wrongNote' | 'sharp' | 'flat' | 'wavered';
export type TimingFault = 'early' | 'late';
export type Fault = PitchFault | TimingFault;

/** The occurrences of one fault on one note, string and finger. */
export interface FaultGroup {
  fault: Fault;
  spelling: string;
  /** In score order; never empty. */
  results: SessionNoteResult[];
  /** Assessed occurrences of the note, with or without the fault. */
  occurrenceCount: number;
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

/** True when a string's tuning explains the fault: no finger stops it, and it is mostly off. */
export function needsTuning({ fault, results, occurrenceCount }: FaultGroup): boolean {
  return (
    (fault === 'sharp' || fault === 'flat') &&
    (isOpenString(results[0]) || results[0].isHarmonic) &&
    results.length >= occurrenceCount / 2
  );
}

/** Groups a session's faults, the most frequent first; pitch precedes timing in a tie. */
export function listFaultGroups(review: SessionReview): FaultGroup[] {
  const assessedResults = review.session.noteResults.filter(({ verdict }) => verdict !== 'unsure');
  const resultsByLocation = groupResults(
    assessedResults,
    ({ midi, string, finger, isThumb, isHarmonic }) =>
      [midi, string, finger, isThumb, isHarmonic].join(),
  );
  return [...resultsByLocation.values()]
    .flatMap((occurrences) =>
      splitByFault(occurrences).map(([fault, results]) => ({
        fault,
        results,
        spelling: getResultSpelling(results[0], review),
        occurrenceCount: occurrences.length,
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
function splitByFault(occurrences: SessionNoteResult[]): [Fault, SessionNoteResult[]][] {
  const entries = [
    ...groupResults(occurrences, getPitchFault),
    ...groupResults(occurrences, getTimingFault),
  ];
  return entries.flatMap(([fault, results]) => {
    const parts =
      fault === 'wrongNote' ? [...groupResults(results, getPlayedMidi).values()] : [results];
    return parts.map((part): [Fault, SessionNoteResult[]] => [fault, part]);
  });
}

/** Results whose key is null are left out. */
function groupResults<Key>(
  results: readonly SessionNoteResult[],
  getKey: (result: SessionNoteResult) => Key | null,
): Map<Key, SessionNoteResult[]> {
  const groups = new Map<Key, SessionNoteResult[]>();
  for (const result of results) {
    const key = getKey(result);
    if (key !== null) {
      const group = groups.get(key) ?? [];
      group.push(result);
      groups.set(key, group);
    }
  }
  return groups;
}
