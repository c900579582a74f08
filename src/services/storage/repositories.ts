import { type BackupRepository, createBackupRepository } from './backupRepository';
import { createIdeaRepository, type IdeaRepository } from './ideaRepository';
import type { KeyValueStore } from './keyValueStore';
import { createRecordStore } from './recordStore';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { entitlementRecord, importCountRecord } from './singletonRecords';
import { createSingletonRepositories, type SingletonRepositories } from './singletonRepository';

export interface Repositories extends SingletonRepositories {
  sessions: SessionRepository;
  ideas: IdeaRepository;
  backup: BackupRepository;
  /** Keeps only the entitlement cache and the import count. */
  deleteUserData(): Promise<void>;
}

export function createRepositories(storage: KeyValueStore): Repositories {
  const records = createRecordStore(storage);
  const singletons = createSingletonRepositories(records);
  const sessions = createSessionRepository(records);
  return {
    ...singletons,
    sessions,
    ideas: createIdeaRepository(records),
    backup: createBackupRepository(records, singletons, sessions),
    deleteUserData: () => records.removeAllExcept([entitlementRecord, importCountRecord]),
  };
}
