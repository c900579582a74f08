import { findBar, listBars } from '../music/bars';
import type { Score } from '../music/types';
import { formatLocalDate } from '../time/localDate';
import { computeAccuracy, computeExerciseScore, hasEnoughAssessedNotes } from './accuracy';
import type { NoteResult, PracticeSession, SessionNoteResult, TimingMode } from './types';

export interface PracticeSessionFields {
  id: string;
  score: Score;
  startedAt: Date;
  durationSec: number;
  tempo: number;
  /** At most one result per note, in score order. */
  noteResults: readonly NoteResult[];
  timingMode: TimingMode;
  /** True when the attempt stopped before the end of the selected bars. */
  isPartial: boolean;
  isSustained: boolean;
}

export function createPracticeSession(fields: PracticeSessionFields): PracticeSession {
  const { score, noteResults, timingMode, isPartial, isSustained } = fields;
  const accuracy = computeAccuracy(noteResults);
  const isRepresentative = hasEnoughAssessedNotes(accuracy);
  const attempt = { noteResults, noteCount: score.notes.length, timingMode, isSustained };
  return {
    id: fields.id,
    scoreId: score.id,
    scoreTitle: score.title,
    scoreKind: score.kind,
    keySig: score.keySig,
    startedAt: fields.startedAt.toISOString(),
    localDate: formatLocalDate(fields.startedAt),
    durationSec: Math.round(fields.durationSec),
    tempo: fields.tempo,
    pitchAccuracy: isRepresentative ? accuracy.pitchAccuracy : null,
    timingAccuracy: isRepresentative ? accuracy.timingAccuracy : null,
    exerciseScore: isPartial ? null : computeExerciseScore(attempt),
    unsureCount: accuracy.unsureCount,
    isPartial,
    timingMode,
    noteResults: addNoteFacts(noteResults, score),
  };
}

/** Combines two passes in score order; where both cover a note, `laterResults` is used. */
export function mergeNoteResults(
  earlierResults: readonly NoteResult[],
  laterResults: readonly NoteResult[],
): NoteResult[] {
  const resultsByNoteIndex = new Map(
    [...earlierResults, ...laterResults].map((result) => [result.noteIndex, result]),
  );
  return [...resultsByNoteIndex.values()].sort((left, right) => left.noteIndex - right.noteIndex);
}

function addNoteFacts(noteResults: readonly NoteResult[], score: Score): SessionNoteResult[] {
  const bars = listBars(score);
  return noteResults.map((result) => {
    const note = score.notes[result.noteIndex];
    return {
      ...result,
      midi: note.midi,
      string: note.string,
      finger: note.finger,
      isThumb: note.isThumb ?? false,
      isHarmonic: note.harmonicOffset !== undefined,
      barNumber: findBar(bars, note.startBeat).number,
    };
  });
}
