import { MIN_RELIABLE_DURATION_SEC } from '../assessment/measureNote';
import type { SessionNoteResult } from '../assessment/types';
import { getSecondsPerQuarter } from '../music/bars';
import { MIN_TEMPO_BPM } from '../music/limits';
import type { SessionReview } from './sessionReview';

const MAX_LOOP_BAR_COUNT = 8;
const SLOWER_TEMPO_RATIO = 0.75;

export interface PracticeLoop {
  fromBar: number;
  toBar: number;
  tempo: number;
}

export interface TooShortNotes {
  noteCount: number;
  /** The fastest tempo at which they are long enough, or else the slowest allowed. */
  tempo: number;
}

/** Returns a slower loop over the bars of `results`, or over the eight bars that hold the most. */
export function selectPracticeLoop(
  results: readonly SessionNoteResult[],
  tempoBpm: number,
): PracticeLoop {
  const barNumbers = results.map(({ barNumber }) => barNumber).sort((left, right) => left - right);
  let best = { firstIndex: 0, lastIndex: 0 };
  let firstIndex = 0;
  barNumbers.forEach((barNumber, lastIndex) => {
    while (barNumber - barNumbers[firstIndex] >= MAX_LOOP_BAR_COUNT) {
      firstIndex += 1;
    }
    if (lastIndex - firstIndex > best.lastIndex - best.firstIndex) {
      best = { firstIndex, lastIndex };
    }
  });
  return {
    fromBar: barNumbers[best.firstIndex],
    toBar: barNumbers[best.lastIndex],
    tempo: Math.max(MIN_TEMPO_BPM, Math.round(SLOWER_TEMPO_RATIO * tempoBpm)),
  };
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
