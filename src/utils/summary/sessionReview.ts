import type { PracticeSession } from '../assessment/types';
import { findBar, listBars } from '../music/bars';
import type { Score } from '../music/types';

export interface SessionReview {
  session: PracticeSession;
  /** Null unless `scoreStatus` is "unchanged", so that a result's `noteIndex` is valid in it. */
  score: Score | null;
  scoreStatus: 'unchanged' | 'changed' | 'deleted';
}

export function createSessionReview(
  session: PracticeSession,
  currentScore: Score | null,
): SessionReview {
  if (currentScore === null) {
    return { session, score: null, scoreStatus: 'deleted' };
  }
  return containsPlayedNotes(currentScore, session)
    ? { session, score: currentScore, scoreStatus: 'unchanged' }
    : { session, score: null, scoreStatus: 'changed' };
}

function containsPlayedNotes(score: Score, session: PracticeSession): boolean {
  const bars = listBars(score);
  return session.noteResults.every(({ noteIndex, midi, barNumber }) => {
    const note = score.notes[noteIndex];
    return note?.midi === midi && findBar(bars, note.startBeat).number === barNumber;
  });
}
