import type { PracticeSession } from '@/utils/assessment/types';
import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { shouldRestoreSession } from '@/utils/backup/mergeRecords';
import {
  type Activity,
  compareByStartTime,
  EMPTY_ACTIVITY,
  mayOmitRanges,
} from '@/utils/history/activity';

import { type RecordStore, splitIntoBatches } from './recordStore';
import {
  DamagedIndexError,
  findSessionIds,
  indexPendingSessions,
  readActivity,
  rebuildIndex,
  type SessionQuery,
  writeAndIndex,
} from './sessionIndex';
import {
  activityRecord,
  type PackedSession,
  packedSessionRecord,
  sessionRecord,
} from './sessionRecords';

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
  /** Inserts each session, unless the stored copy is newer. */
  restoreSessions(sessions: readonly PackedSession[]): Promise<void>;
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

  function getActivity(): Promise<Activity> {
    return runWithIndex(async () => {
      await indexPendingSessions(records);
      return readActivity(records);
    });
  }

  async function restoreBatch(batch: readonly PackedSession[]): Promise<void> {
    const localSessions = await Promise.all(
      batch.map(({ id }) => records.read(packedSessionRecord, id)),
    );
    const sessions = batch.filter((session, index) =>
      shouldRestoreSession(session, localSessions[index]),
    );
    await writeAndIndex(records, sessions, () =>
      records.writeValidated(packedSessionRecord, sessions),
    );
  }

  return {
    saveSessions: (sessions) =>
      runWithIndex(() =>
        writeAndIndex(records, sessions, async () => {
          for (const session of sessions) {
            await records.write(sessionRecord, session, session.id);
          }
        }),
      ),

    async restoreSessions(sessions) {
      // A restored day can join the current streak to a range that the activity has dropped.
      const needsRebuild = mayOmitRanges(await getActivity());
      for (const batch of splitIntoBatches([...sessions].sort(compareByStartTime))) {
        await runWithIndex(() => restoreBatch(batch));
      }
      if (needsRebuild) {
        await enqueue(() => rebuildIndex(records));
      }
    },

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

    getActivity,

    getStoredActivity: async () => (await records.read(activityRecord)) ?? EMPTY_ACTIVITY,
  };
}
