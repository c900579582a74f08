import { useEffect } from 'react';

import type { BackupState } from '@/context/backupStore';
import { useAppStore } from '@/context/ServicesProvider';

/** An outcome is shown until the player leaves the screen. */
export function useBackup(): BackupState {
  const backupState = useAppStore('backup', (state) => state);
  const { clearOutcome } = backupState;
  useEffect(() => () => clearOutcome(), [clearOutcome]);
  return backupState;
}
