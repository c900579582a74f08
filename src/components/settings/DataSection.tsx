import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useBackup } from '@/hooks/settings/useBackup';
import { useDeleteUserData } from '@/hooks/settings/useDeleteUserData';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Divider } from '../ui/Divider';
import { ListSection } from '../ui/ListSection';
import { ActionRow } from './ActionRow';
import { BackupOutcomeNotice } from './BackupOutcomeNotice';

export function DataSection(): ReactElement {
  const { runningAction, outcome, exportBackup, restoreBackup } = useBackup();
  const { isDeleting, hasFailed, deleteUserData } = useDeleteUserData();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <ListSection title="Your data" notice={<BackupOutcomeNotice outcome={outcome} />}>
      <ActionRow
        title="Export backup"
        subtitle="Your progress and ideas in one file."
        icon={Share}
        isRunning={runningAction === 'export'}
        isDisabled={runningAction === 'restore'}
        onPress={exportBackup}
      />
      <Divider />
      <ActionRow
        title="Restore from backup"
        subtitle="Adds to what is on this phone."
        icon={ArchiveRestore}
        isRunning={runningAction === 'restore'}
        isDisabled={runningAction === 'export'}
        onPress={restoreBackup}
      />
      <Divider />
      <ActionRow
        title="Delete all my data"
        icon={Trash}
        isDisabled={runningAction !== null}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete all your data?"
        message="Your settings, lesson progress, ideas and practice history will be removed from this phone for good. Your subscription and this month’s import count are kept. To cancel Pro, use your store settings."
        confirmLabel="Delete everything"
        isConfirming={isDeleting}
        errorMessage={hasFailed ? 'Couldn’t delete your data. Please try again.' : undefined}
        onConfirm={deleteUserData}
        onCancel={() => setIsDialogVisible(false)}
      />
    </ListSection>
  );
}
