import type { StoreApi } from 'zustand';

import type { Repositories } from '@/services/storage/repositories';
import type { Services } from '@/services/types';

import { type BackupState, createBackupStore } from './backupStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createFailedSaveStore, type FailedSaveState } from './failedSaveStore';
import { createIdeaStore, type IdeaState } from './ideaStore';
import { createLessonProgressStore, type LessonProgressState } from './lessonProgressStore';
import { createPrefsStore, type PrefsState } from './prefsStore';
import { createSessionStore, type SessionState } from './sessionStore';

export interface AppStates {
  failedSaves: FailedSaveState;
  prefs: PrefsState;
  lessonProgress: LessonProgressState;
  sessions: SessionState;
  ideas: IdeaState;
  entitlement: EntitlementState;
  backup: BackupState;
}

export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

export function createAppStores(services: Services, repositories: Repositories): AppStores {
  const failedSaves = createFailedSaveStore();
  const { runSave } = failedSaves.getState();
  const stores: AppStores = {
    failedSaves,
    prefs: createPrefsStore(repositories.prefs, runSave),
    lessonProgress: createLessonProgressStore(repositories.lessonProgress, runSave),
    sessions: createSessionStore(repositories.sessions, runSave),
    ideas: createIdeaStore(repositories, services.createId),
    entitlement: createEntitlementStore(services, repositories.entitlement, runSave),
    backup: createBackupStore({
      files: services.files,
      repository: repositories.backup,
      failedSaves,
      reloadUserData: () => loadUserData(stores),
    }),
  };
  return stores;
}

/** Replaces the player's data in memory with what is stored. */
export async function loadUserData(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.prefs.getState().loadPrefs(),
    stores.lessonProgress.getState().loadLessonProgress(),
    stores.sessions.getState().loadActivity(),
    stores.ideas.getState().loadImportCount(),
  ]);
}
