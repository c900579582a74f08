import {
  mergeDrills,
  mergeIdeas,
  mergeLessonProgress,
  mergePrefs,
} from '@/utils/backup/mergeRecords';
import { inferImportCount, mergeImportCounts } from '@/utils/entitlement/importCount';

import type { Backup } from './backupFile';
import { packedIdeaRecord } from './ideaRepository';
import type { RecordStore } from './recordStore';
import { packedSessionRecord } from './sessionRecords';
import type { SessionRepository } from './sessionRepository';
import type { SingletonRepositories } from './singletonRepository';

export interface BackupRepository {
  /** `unreadableCount` sessions and ideas could not be included. */
  createBackup(): Promise<{ backup: Backup; unreadableCount: number }>;
  /** Only adds and updates, so a restore that fails part-way loses nothing and can be repeated. */
  restoreBackup(backup: Backup): Promise<void>;
}

export function createBackupRepository(
  records: RecordStore,
  singletons: SingletonRepositories,
  sessionRepository: SessionRepository,
): BackupRepository {
  return {
    async createBackup() {
      const sessions = await records.readAll(packedSessionRecord);
      const ideas = await records.readAll(packedIdeaRecord);
      const backup = {
        prefs: await singletons.prefs.load(),
        lessonProgress: await singletons.lessonProgress.load(),
        drill: await singletons.drill.load(),
        sessions: sessions.values,
        ideas: ideas.values,
      };
      return { backup, unreadableCount: sessions.unreadableCount + ideas.unreadableCount };
    },

    async restoreBackup({ prefs, lessonProgress, drill, sessions, ideas }) {
      if (lessonProgress) {
        await singletons.lessonProgress.merge(lessonProgress, mergeLessonProgress);
      }
      if (drill) {
        await singletons.drill.merge(drill, mergeDrills);
      }
      for (const idea of ideas) {
        await records.merge(packedIdeaRecord, idea, mergeIdeas, idea.scoreId);
      }
      await singletons.importCount.merge(inferImportCount(ideas, new Date()), mergeImportCounts);
      await sessionRepository.restoreSessions(sessions);
      // Last, because restored prefs end Onboarding, where a failed restore can be repeated.
      if (prefs) {
        await singletons.prefs.merge(prefs, mergePrefs);
      }
    },
  };
}
