import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { createStore, type StoreApi } from 'zustand';

import type { FileService } from '@/services/files/types';
import {
  type Backup,
  type BackupProblem,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
} from '@/services/storage/backupFile';
import type { BackupRepository } from '@/services/storage/backupRepository';
import { formatLocalDate } from '@/utils/time/localDate';

import type { FailedSaveState } from './failedSaveStore';

type BackupActionName = 'export' | 'restore';

export type BackupOutcome =
  | BackupProblem
  | 'exportIncomplete'
  | 'exportFailed'
  | 'restored'
  | 'tooLarge'
  | 'readFailed'
  | 'restoreIncomplete';

/** A store, because an action goes on when the player leaves the screen that started it. */
export interface BackupState {
  runningAction: BackupActionName | null;
  outcome: BackupOutcome | null;
  /** Both actions are ignored while either is running, and report a failure as an outcome. */
  exportBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
  clearOutcome(): void;
}

interface BackupDependencies {
  files: FileService;
  repository: BackupRepository;
  failedSaves: StoreApi<FailedSaveState>;
  reloadUserData(): Promise<void>;
}

export function createBackupStore(dependencies: BackupDependencies): StoreApi<BackupState> {
  return createStore<BackupState>((set, get) => {
    async function runAction(
      name: BackupActionName,
      task: () => Promise<BackupOutcome | null>,
    ): Promise<void> {
      if (get().runningAction === null) {
        set({ runningAction: name, outcome: null });
        const outcome = await task();
        set({ runningAction: null, outcome });
      }
    }

    return {
      runningAction: null,
      outcome: null,
      exportBackup: () =>
        runAction('export', () => shareBackup(dependencies).catch(() => 'exportFailed')),
      restoreBackup: () =>
        runAction('restore', () => pickAndApplyBackup(dependencies).catch(() => 'readFailed')),
      clearOutcome: () => set({ outcome: null }),
    };
  });
}

/** Has no success outcome, because the share sheet does not report whether the file was saved. */
async function shareBackup(dependencies: BackupDependencies): Promise<BackupOutcome | null> {
  const { files, repository, failedSaves } = dependencies;
  await failedSaves.getState().retryFailedSaves();
  const hasUnsavedChanges = failedSaves.getState().failedTasks.length > 0;
  const { backup, unreadableCount } = await repository.createBackup();
  const fileName = `endpin-backup-${formatLocalDate(new Date())}.json`;
  await files.shareJsonFile(fileName, serializeBackup(backup));
  return hasUnsavedChanges || unreadableCount > 0 ? 'exportIncomplete' : null;
}

async function pickAndApplyBackup(dependencies: BackupDependencies): Promise<BackupOutcome | null> {
  const file = await dependencies.files.pickFile(MAX_BACKUP_BYTE_COUNT);
  if (file.status !== 'picked') {
    return file.status === 'tooLarge' ? 'tooLarge' : null;
  }
  const result = await parseBackup(legacyHookDecode(file.bytes));
  return result.status === 'valid'
    ? applyBackup(result.backup, dependencies).catch(() => 'restoreIncomplete' as const)
    : result.status;
}

async function applyBackup(backup: Backup, dependencies: BackupDependencies): Promise<'restored'> {
  const { repository, failedSaves, reloadUserData } = dependencies;
  await failedSaves.getState().retryFailedSaves();
  await repository.restoreBackup(backup).finally(reloadUserData);
  return 'restored';
}
