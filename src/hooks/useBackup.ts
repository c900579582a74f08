import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { loadUserData } from '@/context/appStores';
import { useServices } from '@/context/ServicesProvider';
import {
  type Backup,
  type BackupProblem,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
} from '@/services/storage/backupFile';
import { formatLocalDate } from '@/utils/time/localDate';

import { useExclusiveAction } from './useExclusiveAction';

type BackupActionName = 'export' | 'restore';

export type BackupOutcome =
  | BackupProblem
  | 'exportIncomplete'
  | 'exportFailed'
  | 'restored'
  | 'tooLarge'
  | 'readFailed'
  | 'restoreIncomplete';

interface BackupActions {
  runningAction: BackupActionName | null;
  outcome: BackupOutcome | null;
  exportBackup(): void;
  restoreBackup(): void;
}

export function useBackup(): BackupActions {
  const { files, repositories, stores } = useServices();
  const { runningAction, outcome, runAction } = useExclusiveAction<
    BackupActionName,
    BackupOutcome
  >();
  const { retryFailedSaves } = stores.failedSaves.getState();

  /** Has no success outcome, because the share sheet does not report whether the file was saved. */
  async function shareBackup(): Promise<BackupOutcome | null> {
    await retryFailedSaves();
    const { backup, unreadableCount } = await repositories.backup.createBackup();
    await files.shareJsonFile(
      `endpin-backup-${formatLocalDate(new Date())}.json`,
      JSON.stringify(backup),
    );
    return unreadableCount > 0 ? 'exportIncomplete' : null;
  }

  async function applyBackup(backup: Backup): Promise<BackupOutcome> {
    await retryFailedSaves();
    try {
      await repositories.backup.restoreBackup(backup);
      return 'restored';
    } catch {
      return 'restoreIncomplete';
    } finally {
      await loadUserData(stores);
    }
  }

  async function pickAndApplyBackup(): Promise<BackupOutcome | null> {
    const file = await files.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (file.status !== 'picked') {
      return file.status === 'tooLarge' ? 'tooLarge' : null;
    }
    const result = parseBackup(legacyHookDecode(file.bytes));
    return result.status === 'valid' ? applyBackup(result.backup) : result.status;
  }

  return {
    runningAction,
    outcome,
    exportBackup: () => runAction('export', () => shareBackup().catch(() => 'exportFailed')),
    restoreBackup: () => runAction('restore', () => pickAndApplyBackup().catch(() => 'readFailed')),
  };
}
