import { loadBundledScore } from '@/services/catalog/scoreCatalog';
import type { Repositories } from '@/services/storage/repositories';
import type { PracticeSession } from '@/utils/assessment/types';
import type { Note } from '@/utils/music/types';

import { createSeededRandom, drawNormalValue } from '../random';
import { simulateSessions } from './simulateSessions';

const SCORE_IDS = [
  'beethoven-ode-to-joy',
  'petzold-minuet-in-g',
  'grand-staircase',
  'traditional-amazing-grace',
  'over-the-rooftops',
  'wedding-bells',
];
const SESSIONS_PER_DAY = 5;
const SESSION_COUNT = 35 * SESSIONS_PER_DAY;
/** Share of the simulated sessions that is kept, so that the days differ in length. */
const ATTENDANCE_FRACTION = 0.65;

/** Five weeks of an improving player who rushes, with a flat third finger and a slack C string. */
export function createSampleSessions(lastStartedAt = new Date()): PracticeSession[] {
  const getRandom = createSeededRandom(7);
  const scores = SCORE_IDS.flatMap((id) => loadBundledScore(id) ?? []);
  const getBiasCents = (note: Note, sessionIndex: number): number =>
    getTendencyCents(note) + 9 * (1 - sessionIndex / SESSION_COUNT) * drawNormalValue(getRandom);

  return simulateSessions(
    { scatterCents: 4, getBiasCents, scatterMs: 36, biasMs: -36, unsureFraction: 0.04 },
    { scores, sessionCount: SESSION_COUNT, sessionsPerDay: SESSIONS_PER_DAY, lastStartedAt },
  ).filter(() => getRandom() < ATTENDANCE_FRACTION);
}

/** Saves the sample sessions unless a practice session is already stored. */
export async function saveSampleHistory({ sessions }: Repositories): Promise<void> {
  const page = await sessions.listSessions({ limit: 1 });
  if (page.sessions.length === 0) {
    await sessions.saveSessions(createSampleSessions());
  }
}

function getTendencyCents({ string, finger, midi }: Note): number {
  const tuningCents = string === 'C' ? -14 : 0;
  if (finger === 3 && (string === 'D' || string === 'A')) {
    return string === 'D' ? -18 : -14;
  }
  // Gives each other location its own small offset, from −4 to +3 cents.
  return finger === 0 ? tuningCents : tuningCents + ((3 * midi) % 8) - 4;
}
