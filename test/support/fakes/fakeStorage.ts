import type { KeyValueStore } from '@/services/storage/keyValueStore';

export interface FakeStorage extends KeyValueStore {
  readonly entries: Map<string, string>;
  /** Values and keys returned so far. */
  readCount: number;
  /** Entries set and calls to `multiRemove` so far, including failed ones. */
  writeCount: number;
  shouldFailRead: (key: string) => boolean;
  /** `writeIndex` is the value of `writeCount` before the write. */
  shouldFailWrite: (writeIndex: number) => boolean;
}

export function createFakeStorage(entries = new Map<string, string>()): FakeStorage {
  function beginWrite() {
    if (storage.shouldFailWrite(storage.writeCount++)) {
      throw new Error('database or disk is full');
    }
  }

  const storage: FakeStorage = {
    entries,
    readCount: 0,
    writeCount: 0,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,

    async getItem(key) {
      storage.readCount += 1;
      if (storage.shouldFailRead(key)) {
        throw new Error(`Failed to read key "${key}"`);
      }
      return entries.get(key) ?? null;
    },
    async getAllKeys() {
      storage.readCount += entries.size;
      return [...entries.keys()];
    },
    async multiSet(newEntries) {
      if (newEntries.length === 0) {
        throw new Error('Expected array of key-value pairs as first argument to multiSet');
      }
      for (const [key, value] of newEntries) {
        beginWrite();
        entries.set(key, value);
      }
    },
    async multiRemove(keys) {
      beginWrite();
      keys.forEach((key) => entries.delete(key));
    },
  };
  return storage;
}
