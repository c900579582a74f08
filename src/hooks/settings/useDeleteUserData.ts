import { loadUserData } from '@/context/appStores';
import { useServices } from '@/context/ServicesProvider';

import { useExclusiveAction } from '../async/useExclusiveAction';

interface DeleteUserData {
  isDeleting: boolean;
  hasFailed: boolean;
  /** Success resets the prefs, which returns the navigator to Onboarding. */
  deleteUserData(): void;
}

export function useDeleteUserData(): DeleteUserData {
  const { files, repositories, stores } = useServices();
  const { runningAction, outcome, runAction } = useExclusiveAction<
    'delete',
    'deleted' | 'failed'
  >();

  async function deleteAndReload(): Promise<'deleted'> {
    await stores.failedSaves.getState().discardFailedSaves();
    await files.deleteSharedFiles();
    await repositories.deleteUserData();
    await loadUserData(stores);
    return 'deleted';
  }

  return {
    isDeleting: runningAction !== null,
    hasFailed: outcome === 'failed',
    deleteUserData: () => runAction('delete', () => deleteAndReload().catch(() => 'failed')),
  };
}
