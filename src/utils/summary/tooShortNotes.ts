import { MIN_RELIABLE_DURATION_SEC } from '../assessment/measureNote';
import { getSecondsPerQuarter } from '../music/bars';
import { MIN_TEMPO_BPM } from '../music/limits';
import type { SessionReview } from './sessionReview';

export interface TooShortNotes {
  noteCount: number;
  /** The fastest tempo at which they are long enough, or else the slowest allowed. */
  tempo: number;
}

/** Finds the unsure notes that were too short to measure; null when there are none. */
export function findTooShortNotes({ session, score }: SessionReview): TooShortNotes | null {
  if (score === null) {
    return null;
  }
  const secondsPerQuarter = getSecondsPerQuarter(session.tempo, score.beatUnit);
  const durationsSec = session.noteResults
    .filter(({ verdict }) => verdict === 'unsure')
    .map(({ noteIndex }) => score.notes[noteIndex].durationBeats * secondsPerQuarter)
    .filter((durationSec) => durationSec < MIN_RELIABLE_DURATION_SEC);
  if (durationsSec.length === 0) {
    return null;
  }
  const tempo = (session.tempo * Math.min(...durationsSec)) / MIN_RELIABLE_DURATION_SEC;
  return { noteCount: durationsSec.length, tempo: Math.max(MIN_TEMPO_BPM, Math.floor(tempo)) };
}
