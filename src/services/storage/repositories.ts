import { createTaskQueue } from '@/utils/async/createTaskQueue';
import type { LessonProgress } from '@/utils/course/types';
import type { Entitlement } from '@/utils/entitlement/types';
import type { Score } from '@/utils/music/types';
import type { UserPrefs } from '@/utils/prefs/userPrefs';

import { type BackupRepository, createBackupRepository } from './backupRepository';
import { createIdeaRepository, type IdeaRepository } from './ideaRepository';
import type { KeyValueStore } from './keyValueStore';
import { createRecordStore, type RecordStore, type RecordType } from './recordStore';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import {
  drillRecord,
  entitlementRecord,
  type ImportCount,
  importCountRecord,
  lessonProgressRecord,
  prefsRecord,
} from './singletonRecords';

export interface SingletonRepository<Value> {
  /** Resolves to null when the record is missing or invalid. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
}

export interface Repositories {
  prefs: SingletonRepository<UserPrefs>;
  lessonProgress: SingletonRepository<LessonProgress[]>;
  importCount: SingletonRepository<ImportCount>;
  entitlement: SingletonRepository<Entitlement>;
  drill: SingletonRepository<Score>;
  sessions: SessionRepository;
  ideas: IdeaRepository;
  backup: BackupRepository;
  /** Keeps only the entitlement cache and the import count. */
  deleteUserData(): Promise<void>;
}

export function createRepositories(storage: KeyValueStore): Repositories {
  const records = createRecordStore(storage);
  const sessions = createSessionRepository(records);
  return {
    prefs: createSingletonRepository(records, prefsRecord),
    lessonProgress: createSingletonRepository(records, lessonProgressRecord),
    importCount: createSingletonRepository(records, importCountRecord),
    entitlement: createSingletonRepository(records, entitlementRecord),
    drill: createSingletonRepository(records, drillRecord),
    sessions,
    ideas: createIdeaRepository(records),
    backup: createBackupRepository(records, sessions),
    deleteUserData: () => records.removeAllExcept([entitlementRecord, importCountRecord]),
  };
}

function createSingletonRepository<Value>(
  records: RecordStore,
  type: RecordType<Value>,
): SingletonRepository<Value> {
  const enqueue = createTaskQueue();
  return {
    load: () => enqueue(() => records.read(type)),
    save: (value) => enqueue(() => records.write(type, value)),
  };
}
