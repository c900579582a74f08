import { createTaskQueue } from '@/utils/async/createTaskQueue';
import type { LessonProgress } from '@/utils/course/types';
import type { ImportCount } from '@/utils/entitlement/importCount';
import type { Entitlement } from '@/utils/entitlement/types';
import type { Score } from '@/utils/music/types';
import type { UserPrefs } from '@/utils/prefs/userPrefs';

import type { MergeValues, RecordStore, RecordType } from './recordStore';
import {
  drillRecord,
  entitlementRecord,
  importCountRecord,
  lessonProgressRecord,
  prefsRecord,
} from './singletonRecords';

export interface SingletonRepository<Value> {
  /** Resolves to null when the record is missing or invalid. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  /** Combines `value` with the stored one. No other call runs between the read and the write. */
  merge(value: Value, mergeValues: MergeValues<Value>): Promise<void>;
}

export interface SingletonRepositories {
  prefs: SingletonRepository<UserPrefs>;
  lessonProgress: SingletonRepository<LessonProgress[]>;
  importCount: SingletonRepository<ImportCount>;
  entitlement: SingletonRepository<Entitlement>;
  drill: SingletonRepository<Score>;
}

export function createSingletonRepositories(records: RecordStore): SingletonRepositories {
  return {
    prefs: createSingletonRepository(records, prefsRecord),
    lessonProgress: createSingletonRepository(records, lessonProgressRecord),
    importCount: createSingletonRepository(records, importCountRecord),
    entitlement: createSingletonRepository(records, entitlementRecord),
    drill: createSingletonRepository(records, drillRecord),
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
    merge: (value, mergeValues) => enqueue(() => records.merge(type, value, mergeValues)),
  };
}
