import { randomUUID } from 'node:crypto';

import type { FileService } from '@/services/files/types';

import { createFakeEntitlement } from '../../../dev/fakeEntitlement';
import { createFakeAudio } from './fakeAudio';
import { createFakeStorage } from './fakeStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    audio: createFakeAudio(),
    entitlement: createFakeEntitlement(),
    files: createFakeFiles(),
    haptics: { notifySuccess: jest.fn() },
    network: createFakeNetwork(),
    storage: createFakeStorage(),
    createId: () => randomUUID(),
  };
}

/** The picker reports a cancellation unless `setNextFile` has supplied a file. */
function createFakeFiles() {
  const pickFile = jest.fn<ReturnType<FileService['pickFile']>, [number]>(async () => ({
    status: 'cancelled',
  }));
  return {
    pickFile,
    shareJsonFile: jest.fn<Promise<void>, [string, string]>(async () => undefined),
    deleteSharedFiles: jest.fn(async () => undefined),
    setNextFile(name: string, bytes: Uint8Array) {
      pickFile.mockImplementationOnce(async (maxByteCount) =>
        bytes.length > maxByteCount
          ? { status: 'tooLarge', name }
          : { status: 'picked', name, bytes },
      );
    },
  };
}

export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: async () => isOnline,
    addChangeListener(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
