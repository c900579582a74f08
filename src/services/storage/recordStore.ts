import type { KeyValueStore } from './keyValueStore';

/** A stored record: `data` in the layout that `version` of its type defines. */
export interface Envelope {
  version: number;
  data: unknown;
}

export interface RecordDecoder<Value> {
  name: string;
  version: number;
  /** Throws when `data` is invalid. */
  decode(data: unknown): Value;
}

export interface RecordType<Value> extends RecordDecoder<Value> {
  encode(value: Value): unknown;
}

export interface RecordList<Value> {
  values: Value[];
  unreadableCount: number;
  /** The unreadable records that the storage failed to load, so that a later read may succeed. */
  failedIds: string[];
}

export type MergeValues<Value> = (storedValue: Value, newValue: Value) => Value;

/** Versioned, validated records. `id` is omitted for a type that has a single record. */
export interface RecordStore {
  /** Resolves to null for a missing or invalid record, and rejects when the storage fails. */
  read<Value>(type: RecordDecoder<Value>, id?: string): Promise<Value | null>;
  /** Skips and counts each record that is missing, invalid or fails to load. */
  readMany<Value>(type: RecordDecoder<Value>, ids: readonly string[]): Promise<RecordList<Value>>;
  /** Rejects a value that `read` would not accept. Keeps a copy of an invalid record that it replaces. */
  write<Value>(type: RecordType<Value>, value: Value, id?: string): Promise<void>;
  /** Like `write`, but in one storage call and for values that `type.decode` has returned. */
  writeValidated<Value extends { id: string }>(
    type: RecordType<Value>,
    values: readonly Value[],
  ): Promise<void>;
  /** Writes `value`, combined with the stored one if there is any. */
  merge<Value>(
    type: RecordType<Value>,
    value: Value,
    mergeValues: MergeValues<Value>,
    id?: string,
  ): Promise<void>;
  remove(type: RecordDecoder<unknown>, id?: string): Promise<void>;
  /** Scans every key, so it must stay off the start-up path. */
  readAll<Value>(type: RecordDecoder<Value>): Promise<RecordList<Value>>;
  removeAllExcept(retainedTypes: readonly RecordDecoder<unknown>[]): Promise<void>;
}

const KEY_PREFIX = 'endpin/';
const QUARANTINE_PREFIX = `${KEY_PREFIX}unreadable/`;

/** Bounds the storage calls in flight while a whole collection is processed. */
const BATCH_SIZE = 100;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

export function encodeEnvelope<Value>(type: RecordType<Value>, value: Value): Envelope {
  return { version: type.version, data: type.encode(value) };
}

export function decodeEnvelope<Value>(type: RecordDecoder<Value>, envelope: Envelope): Value {
  if (envelope.version !== type.version) {
    throw new RangeError(
      `${type.name} record must have version ${type.version}, got ${envelope.version}`,
    );
  }
  return type.decode(envelope.data);
}

export function createRecordStore(storage: KeyValueStore): RecordStore {
  async function readRecord<Value>(type: RecordDecoder<Value>, id?: string): Promise<Value | null> {
    const json = await storage.getItem(getKey(type, id));
    return json === null ? null : parseRecord(type, json);
  }

  async function readMany<Value>(
    type: RecordDecoder<Value>,
    ids: readonly string[],
  ): Promise<RecordList<Value>> {
    const results: (Value | null)[] = [];
    const failedIds: string[] = [];
    const readOrSkip = (id: string): Promise<Value | null> =>
      readRecord(type, id).catch(() => {
        failedIds.push(id);
        return null;
      });
    for (const batch of splitIntoBatches(ids)) {
      results.push(...(await Promise.all(batch.map(readOrSkip))));
    }
    const values = results.filter((value) => value !== null);
    return { values, unreadableCount: ids.length - values.length, failedIds };
  }

  async function writeRecord<Value>(
    type: RecordType<Value>,
    value: Value,
    id?: string,
  ): Promise<void> {
    const json = serializeRecord(type, value);
    decodeEnvelope(type, JSON.parse(json));
    await writeEntries(type, [[getKey(type, id), json]]);
  }

  async function writeEntries(
    type: RecordDecoder<unknown>,
    entries: [key: string, json: string][],
  ): Promise<void> {
    if (entries.length > 0) {
      await Promise.all(entries.map(([key, json]) => quarantineReplacedRecord(type, key, json)));
      await storage.multiSet(entries);
    }
  }

  async function quarantineReplacedRecord(
    type: RecordDecoder<unknown>,
    key: string,
    newJson: string,
  ): Promise<void> {
    const json = await storage.getItem(key);
    if (json !== null && json !== newJson && parseRecord(type, json) === null) {
      await storage.multiSet([[`${QUARANTINE_PREFIX}${Date.now()}/${key}`, json]]);
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    read: readRecord,

    readMany,

    write: writeRecord,

    writeValidated: (type, values) =>
      writeEntries(
        type,
        values.map((value) => [getKey(type, value.id), serializeRecord(type, value)]),
      ),

    async merge(type, value, mergeValues, id) {
      const storedValue = await readRecord(type, id);
      await writeRecord(type, storedValue === null ? value : mergeValues(storedValue, value), id);
    },

    remove: (type, id) => storage.multiRemove([getKey(type, id)]),

    async readAll(type) {
      const prefix = getKey(type, '');
      const ids = (await listKeys(prefix)).map((key) => key.slice(prefix.length));
      return readMany(type, ids);
    },

    async removeAllExcept(retainedTypes) {
      const retainedKeys = retainedTypes.map((type) => getKey(type));
      const keys = (await listKeys(KEY_PREFIX)).filter((key) => !retainedKeys.includes(key));
      await storage.multiRemove(keys);
    },
  };
}

function getKey(type: RecordDecoder<unknown>, id?: string): string {
  return id === undefined ? `${KEY_PREFIX}${type.name}` : `${KEY_PREFIX}${type.name}/${id}`;
}

function serializeRecord<Value>(type: RecordType<Value>, value: Value): string {
  return JSON.stringify(encodeEnvelope(type, value));
}

function parseRecord<Value>(type: RecordDecoder<Value>, json: string): Value | null {
  try {
    return decodeEnvelope(type, JSON.parse(json));
  } catch {
    return null;
  }
}
