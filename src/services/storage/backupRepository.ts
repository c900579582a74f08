import {
  isNewerSession,
  mergeDrills,
  mergeIdeas,
  mergeLessonProgress,
  mergePrefs,
} from '@/utils/backup/mergeRecords';
import { compareByStartTime } from '@/utils/history/activity';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backupFile';
import { ideaRecord } from './ideaRepository';
import {
  decodeEnvelope,
  encodeEnvelope,
  type Envelope,
  type RecordStore,
  type RecordType,
  splitIntoBatches,
} from './recordStore';
import { sessionRecord } from './sessionRecords';
import type { SessionRepository } from './sessionRepository';
import { drillRecord, lessonProgressRecord, prefsRecord } from './singletonRecords';

export interface BackupRepository {
  /** `unreadableCount` sessions and ideas could not be included. */
  createBackup(): Promise<{ backup: Backup; unreadableCount: number }>;
  /** Only adds and updates, so a restore that fails part-way loses nothing and can be repeated. */
  restoreBackup(backup: Backup): Promise<void>;
}

type Merge<Value> = (local: Value, restored: Value) => Value;

export function createBackupRepository(
  records: RecordStore,
  sessionRepository: SessionRepository,
): BackupRepository {
  async function readEnvelope<Value>(type: RecordType<Value>): Promise<Envelope | null> {
    const value = await records.read(type);
    return value === null ? null : encodeEnvelope(type, value);
  }

  async function mergeRecord<Value>(
    type: RecordType<Value>,
    restored: Value,
    merge: Merge<Value>,
    id?: string,
  ): Promise<void> {
    const local = await records.read(type, id);
    const merged = local === null ? restored : merge(local, restored);
    if (merged !== local) {
      await records.write(type, merged, id);
    }
  }

  async function restoreSingleton<Value>(
    type: RecordType<Value>,
    envelope: Envelope | null,
    merge: Merge<Value>,
  ): Promise<void> {
    if (envelope !== null) {
      await mergeRecord(type, decodeEnvelope(type, envelope), merge);
    }
  }

  async function restoreSessions(envelopes: Envelope[]): Promise<void> {
    const sessions = envelopes.map((envelope) => decodeEnvelope(sessionRecord, envelope));
    const localSessions = await Promise.all(
      sessions.map(({ id }) => records.read(sessionRecord, id)),
    );
    await sessionRepository.saveSessions(
      sessions.filter((session, index) => isNewerSession(session, localSessions[index])),
    );
  }

  return {
    async createBackup() {
      const sessions = await records.readAll(sessionRecord, (session) => ({
        startedAt: session.startedAt,
        envelope: encodeEnvelope(sessionRecord, session),
      }));
      const ideas = await records.readAll(ideaRecord, (idea) => encodeEnvelope(ideaRecord, idea));
      const backup = {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        exportedAt: new Date().toISOString(),
        prefs: await readEnvelope(prefsRecord),
        lessonProgress: await readEnvelope(lessonProgressRecord),
        drill: await readEnvelope(drillRecord),
        sessions: sessions.values.sort(compareByStartTime).map(({ envelope }) => envelope),
        ideas: ideas.values,
      };
      return { backup, unreadableCount: sessions.unreadableCount + ideas.unreadableCount };
    },

    async restoreBackup(backup) {
      await restoreSingleton(lessonProgressRecord, backup.lessonProgress, mergeLessonProgress);
      await restoreSingleton(drillRecord, backup.drill, mergeDrills);
      for (const envelope of backup.ideas) {
        const idea = decodeEnvelope(ideaRecord, envelope);
        await mergeRecord(ideaRecord, idea, mergeIdeas, idea.scoreId);
      }
      for (const batch of splitIntoBatches(backup.sessions)) {
        await restoreSessions(batch);
      }
      // Last, because restored prefs end Onboarding, where a failed restore can be repeated.
      await restoreSingleton(prefsRecord, backup.prefs, mergePrefs);
    },
  };
}
