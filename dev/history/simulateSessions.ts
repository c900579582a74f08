import { subDays } from 'date-fns/subDays';

import { createPracticeSession } from '@/utils/assessment/practiceSession';
import type { NoteResult, PracticeSession } from '@/utils/assessment/types';
import { selectVerdict } from '@/utils/assessment/verdict';
import { getEndBeat, getSecondsPerQuarter } from '@/utils/music/bars';
import type { Note, Score } from '@/utils/music/types';

import { createSeededRandom, drawNormalValue, type RandomGenerator } from '../random';

export interface SimulatedPlayer {
  /** Standard deviation of the pitch of each note. */
  scatterCents: number;
  getBiasCents?(note: Note, sessionIndex: number): number;
  scatterMs?: number;
  biasMs?: number;
  unsureFraction?: number;
}

export interface SimulationOptions {
  /** Played in rotation. */
  scores: readonly Score[];
  sessionCount: number;
  sessionsPerDay?: number;
  /** Start of the last practice session. */
  lastStartedAt?: Date;
  seed?: number;
}

const SESSION_INTERVAL_MS = 4 * 60_000;

/** Returns the practice sessions of `player`, oldest first. */
export function simulateSessions(
  player: SimulatedPlayer,
  options: SimulationOptions,
): PracticeSession[] {
  const {
    scores,
    sessionCount,
    sessionsPerDay = 1,
    lastStartedAt = new Date(),
    seed = 1,
  } = options;
  const getRandom = createSeededRandom(seed);

  return Array.from({ length: sessionCount }, (_, sessionIndex) => {
    const score = scores[sessionIndex % scores.length];
    const laterCount = sessionCount - 1 - sessionIndex;
    const day = subDays(lastStartedAt, Math.floor(laterCount / sessionsPerDay));
    const endBeat = getEndBeat(score.notes[score.notes.length - 1]);
    return createPracticeSession({
      id: `simulated-${seed}-${sessionIndex}`,
      score,
      startedAt: new Date(day.getTime() - (laterCount % sessionsPerDay) * SESSION_INTERVAL_MS),
      durationSec: endBeat * getSecondsPerQuarter(score.tempo, score.beatUnit),
      tempo: score.tempo,
      noteResults: score.notes.map((note, noteIndex) => ({
        noteIndex,
        ...simulateNote(player, player.getBiasCents?.(note, sessionIndex) ?? 0, getRandom),
      })),
      timingMode: 'measured',
      isPartial: false,
      isSustained: false,
    });
  });
}

function simulateNote(
  { scatterCents, scatterMs = 40, biasMs = 0, unsureFraction = 0 }: SimulatedPlayer,
  biasCents: number,
  getRandom: RandomGenerator,
): Omit<NoteResult, 'noteIndex'> {
  if (getRandom() < unsureFraction) {
    return { centsOff: null, onsetErrorMs: null, verdict: 'unsure' };
  }
  const measurements = {
    centsOff: Math.round(biasCents + scatterCents * drawNormalValue(getRandom)),
    onsetErrorMs: Math.round(biasMs + scatterMs * drawNormalValue(getRandom)),
  };
  return { ...measurements, verdict: selectVerdict(measurements) };
}
