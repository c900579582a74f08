import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { BackupOutcome } from '@/context/backupStore';

import { Notice } from '../ui/Notice';

const ERROR_MESSAGES: Record<Exclude<BackupOutcome, 'restored'>, string> = {
  exportIncomplete:
    'Some records are damaged or couldn’t be saved, so they were left out. Everything else is in the backup.',
  exportFailed: 'Couldn’t create the backup. Check that your phone has free space, then try again.',
  notBackup: 'That file isn’t an Endpin backup. Nothing was changed.',
  tooLarge: 'That file is too large to be an Endpin backup. Nothing was changed.',
  damaged: 'That backup is incomplete or damaged. Nothing was changed. Try copying the file again.',
  newerVersion:
    'That backup comes from a newer Endpin. Nothing was changed. Update the app, then try again.',
  readFailed: 'Couldn’t open that file. If it’s in cloud storage, download it first.',
  restoreIncomplete:
    'Couldn’t finish restoring, but nothing was lost. Free some space on your phone, then restore again.',
};

export function BackupOutcomeNotice({
  outcome,
}: {
  outcome: BackupOutcome | null;
}): ReactElement | null {
  if (outcome === 'restored') {
    return (
      <Notice
        tone="status"
        icon={CircleCheck}
        message="Backup restored. Anything newer on this phone was kept."
      />
    );
  }
  return outcome && <Notice tone="error" message={ERROR_MESSAGES[outcome]} />;
}
