import type { PracticeSession } from '@/utils/assessment/types';
import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { type Activity, EMPTY_ACTIVITY } from '@/utils/history/activity';

import type { RecordStore } from './recordStore';
import {
  addToIndex,
  DamagedIndexError,
  findSessionIds,
  readActivity,
  rebuildIndex,
  type SessionQuery,
} from './sessionIndex';
import { activityRecord, sessionRecord, unindexedIdsRecord } from './sessionRecords';

export interface SessionPage {
  /** Newest first. */
  sessions: PracticeSession[];
  unreadableCount: number;
  /** The `offset` of the next page, or null when this page is the last. */
  nextOffset: number | null;
}

export interface SessionRepository {
  /** Inserts each session, or replaces the one with the same id. */
  saveSessions(sessions: readonly PracticeSession[]): Promise<void>;
  /** Resolves to null for a missing or unreadable session. */
  getSession(id: string): Promise<PracticeSession | null>;
  /** The cost depends on the query, not on the number of stored sessions. */
  listSessions(query: SessionQuery): Promise<SessionPage>;
  getActivity(): Promise<Activity>;
  /** Reads the activity as stored, without the writes that repairing the index takes. */
  getStoredActivity(): Promise<Activity>;
}

export function createSessionRepository(records: RecordStore): SessionRepository {
  const enqueue = createTaskQueue();

  async function indexPendingSessions(): Promise<void> {
    const ids = await records.read(unindexedIdsRecord);
    if (ids !== null) {
      await addToIndex(records, (await records.readMany(sessionRecord, ids)).values);
      await records.remove(unindexedIdsRecord);
    }
  }

  /** Runs `task`, and once more after a rebuild if it finds the index damaged. */
  function runWithIndex<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      try {
        return await task();
      } catch (error) {
        if (!(error instanceof DamagedIndexError)) {
          throw error;
        }
        await rebuildIndex(records);
        return task();
      }
    });
  }

  return {
    saveSessions: (sessions) =>
      runWithIndex(async () => {
        await indexPendingSessions();
        await records.write(
          unindexedIdsRecord,
          sessions.map((session) => session.id),
        );
        for (const session of sessions) {
          await records.write(sessionRecord, session, session.id);
        }
        await addToIndex(records, sessions);
        await records.remove(unindexedIdsRecord);
      }),

    getSession: (id) => records.read(sessionRecord, id),

    listSessions: ({ limit, offset = 0, ...period }) =>
      runWithIndex(async () => {
        const ids = await findSessionIds(records, { limit: limit + 1, offset, ...period });
        const { values, unreadableCount } = await records.readMany(
          sessionRecord,
          ids.slice(0, limit),
        );
        return {
          sessions: values,
          unreadableCount,
          nextOffset: ids.length > limit ? offset + limit : null,
        };
      }),

    getActivity: () =>
      runWithIndex(async () => {
        await indexPendingSessions();
        return readActivity(records);
      }),

    getStoredActivity: async () => (await records.read(activityRecord)) ?? EMPTY_ACTIVITY,
  };
}
