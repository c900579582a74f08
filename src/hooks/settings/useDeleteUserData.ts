import { loadUserData } from '@/context/appStores';
import { useServices } from '@/context/ServicesProvider';

import { useMutation } from '../async/useMutation';

interface UserDataDeletion {
  isDeleting: boolean;
  hasFailed: boolean;
  /** Success resets the prefs, which returns the navigator to Onboarding. */
  deleteUserData(): void;
}

export function useDeleteUserData(): UserDataDeletion {
  const { files, repositories, stores } = useServices();
  const { isRunning, hasFailed, runMutation } = useMutation();

  async function deleteAndReload(): Promise<void> {
    await stores.failedSaves.getState().discardFailedSaves();
    await files.deleteSharedFiles();
    await repositories.deleteUserData();
    await loadUserData(stores);
  }

  return { isDeleting: isRunning, hasFailed, deleteUserData: () => runMutation(deleteAndReload) };
}
