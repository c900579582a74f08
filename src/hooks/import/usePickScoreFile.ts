import { useRouter } from 'expo-router';

import { type PickedFile, usePickedFileStore } from '@/context/pickedFileStore';
import { useServices } from '@/context/ServicesProvider';
import type { FileService } from '@/services/files/types';
import { MAX_FILE_BYTES } from '@/services/import/limits';

import { useExclusiveAction } from '../async/useExclusiveAction';
import { useImportQuota } from '../entitlement/useImportQuota';

interface ScoreFilePicker {
  /** Also true while the system copies a file from cloud storage. */
  isPicking: boolean;
  /** Opens the picker and then Import review, or the Paywall when no import is left. */
  pickScoreFile: () => Promise<void>;
}

export function usePickScoreFile(): ScoreFilePicker {
  const router = useRouter();
  const { files } = useServices();
  const { canImport } = useImportQuota();
  const { runningAction, runAction } = useExclusiveAction<'pick', void>();

  async function pickAndReview(): Promise<void> {
    if (!canImport) {
      router.navigate({ pathname: '/paywall', params: { next: '/import-review' } });
      return;
    }
    const pickedFile = await pickFile(files);
    if (pickedFile) {
      usePickedFileStore.setState({ pickedFile });
      router.navigate('/import-review');
    }
  }

  return {
    isPicking: runningAction !== null,
    pickScoreFile: () => runAction('pick', pickAndReview),
  };
}

/** Resolves to null when the player cancels. */
async function pickFile(files: FileService): Promise<PickedFile | null> {
  try {
    const result = await files.pickFile(MAX_FILE_BYTES);
    if (result.status === 'cancelled') {
      return null;
    }
    return result.status === 'picked'
      ? { name: result.name, content: { status: 'ok', value: result.bytes } }
      : { name: result.name, content: { status: 'failed', problem: { kind: 'fileTooLarge' } } };
  } catch {
    return { content: { status: 'failed', problem: { kind: 'inaccessible' } } };
  }
}
