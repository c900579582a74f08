import { differenceInHours } from 'date-fns/differenceInHours';

import { computeAccuracy, hasEnoughAssessedNotes } from '../assessment/accuracy';
import { mergeNoteResults } from '../assessment/practiceSession';
import type { NoteResult, TimingMode } from '../assessment/types';
import type { PassResult } from './types';

/** A later pass starts its own session, so that it counts toward the streak on its own day. */
const MAX_ATTEMPT_AGE_HOURS = 2;

/** The playing that is saved as one practice session, across pauses and passes of a loop. */
export interface PracticeAttempt {
  id: string;
  startedAt: Date;
  durationSec: number;
  /** The slowest tempo among `noteResults`, so that the record never overstates. */
  tempo: number;
  noteResults: readonly NoteResult[];
  timingMode: TimingMode;
  isPartial: boolean;
}

export type PassDetails = Pick<PracticeAttempt, 'id' | 'startedAt' | 'tempo'>;

/** Returns `attempt` itself when the pass adds nothing to it. */
export function addPass(
  attempt: PracticeAttempt | null,
  result: PassResult,
  details: PassDetails,
): PracticeAttempt | null {
  if (result.noteResults.length === 0) {
    return attempt;
  }
  const pass = createAttempt(result, details);
  if (!attempt || differenceInHours(pass.startedAt, attempt.startedAt) >= MAX_ATTEMPT_AGE_HOURS) {
    return pass;
  }
  if (computeAccuracy(pass.noteResults).assessedCount === 0) {
    return attempt;
  }
  // A loop runs on after the player has stopped; its last pass played in full is the one to keep.
  if (isPlayedInFull(attempt) && !isPlayedInFull(pass)) {
    return { ...attempt, durationSec: attempt.durationSec + pass.durationSec };
  }
  return mergeAttempts(attempt, pass);
}

/** Leaves out the silence between the last note played and the pause, unless that is all there is. */
function createAttempt(result: PassResult, details: PassDetails): PracticeAttempt {
  const { noteResults, timingMode, durationSec, resumeNoteIndex } = result;
  const playedResults = noteResults.filter(
    ({ noteIndex }) => resumeNoteIndex === null || noteIndex < resumeNoteIndex,
  );
  return {
    ...details,
    noteResults: playedResults.length > 0 ? playedResults : noteResults,
    timingMode,
    durationSec,
    isPartial: resumeNoteIndex !== null,
  };
}

function isPlayedInFull({ isPartial, noteResults }: PracticeAttempt): boolean {
  return !isPartial && hasEnoughAssessedNotes(computeAccuracy(noteResults));
}

function mergeAttempts(earlier: PracticeAttempt, later: PracticeAttempt): PracticeAttempt {
  const merged = {
    ...later,
    id: earlier.id,
    startedAt: earlier.startedAt,
    durationSec: earlier.durationSec + later.durationSec,
    noteResults: mergeNoteResults(earlier.noteResults, later.noteResults),
  };
  const hasEarlierResults = merged.noteResults.length > later.noteResults.length;
  if (!hasEarlierResults) {
    return merged;
  }
  return {
    ...merged,
    tempo: Math.min(earlier.tempo, later.tempo),
    timingMode: earlier.timingMode === 'steadiness' ? 'steadiness' : later.timingMode,
  };
}
