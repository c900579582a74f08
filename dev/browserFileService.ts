import type { FileService } from '@/services/files/types';

export function createBrowserFileService(): FileService {
  return {
    async pickFile(maxByteCount) {
      const file = await showFileInput();
      if (!file) {
        return { status: 'cancelled' };
      }
      if (file.size > maxByteCount) {
        return { status: 'tooLarge', name: file.name };
      }
      return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },

    async shareJsonFile(name, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },

    // A download leaves no copy in the app.
    deleteSharedFiles: async () => undefined,
  };
}

function showFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
