import { listSongbookEntries, loadBundledScore } from '@/services/catalog/scoreCatalog';
import { createRepositories } from '@/services/storage/repositories';
import type { PracticeSession } from '@/utils/assessment/types';

import { simulateSessions } from '../../dev/history/simulateSessions';
import { createFakeStorage } from '../../test/support/fakes/fakeStorage';

export type StorageEntries = [key: string, value: string][];

const SESSIONS_PER_DAY = 3;

/** Returns what is stored after playing three whole songbook pieces a day, in rotation. */
export async function simulateDailyPractice(dayCount: number): Promise<StorageEntries> {
  const scores = listSongbookEntries().flatMap(({ id }) => loadBundledScore(id) ?? []);
  const sessions = simulateSessions(
    { scatterCents: 12 },
    { scores, sessionCount: dayCount * SESSIONS_PER_DAY, sessionsPerDay: SESSIONS_PER_DAY },
  );
  return listStorageEntries(sessions.map((session) => ({ ...session, id: crypto.randomUUID() })));
}

/** Returns what an empty storage holds after `sessions` are saved. */
export async function listStorageEntries(
  sessions: readonly PracticeSession[],
): Promise<StorageEntries> {
  const storage = createFakeStorage();
  await createRepositories(storage).sessions.saveSessions(sessions);
  return [...storage.entries];
}
