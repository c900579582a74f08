import { create } from 'zustand';

import type { ImportResult } from '@/services/import/scoreFile';

export interface PickedFile {
  /** Undefined when the picker itself failed. */
  name?: string;
  content: ImportResult<Uint8Array>;
}

/** Hands the picked file to Import review, because route parameters cannot carry its bytes. */
export const usePickedFileStore = create<{ pickedFile: PickedFile | null }>(() => ({
  pickedFile: null,
}));
