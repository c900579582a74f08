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
}

/** Versioned, validated records. `id` is omitted for a type that has a single record. */
export interface RecordStore {
  /** Resolves to null for a missing or invalid record, and rejects when the storage fails. */
  read<Value>(type: RecordDecoder<Value>, id?: string): Promise<Value | null>;
  /** Skips and counts each record that is missing, invalid or fails to load. */
  readMany<Value>(type: RecordDecoder<Value>, ids: readonly string[]): Promise<RecordList<Value>>;
  /** Rejects a value that `read` would not accept. Keeps a copy of an invalid record that it replaces. */
  write<Value>(type: RecordType<Value>, value: Value, id?: string): Promise<void>;
  remove(type: RecordDecoder<unknown>, id?: string): Promise<void>;
  /** Scans every key, so it must stay off the start-up path. Only what `select` returns is retained. */
  readAll<Value, Selection>(
    type: RecordDecoder<Value>,
    select: (value: Value) => Selection,
  ): Promise<RecordList<Selection>>;
  removeAllExcept(retainedTypes: readonly RecordDecoder<unknown>[]): Promise<void>;
}

const KEY_PREFIX = 'endpin/';
const QUARANTINE_PREFIX = `${KEY_PREFIX}unreadable/`;

/** Bounds the memory that decoded records take while a whole collection is processed. */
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
    const results = await Promise.all(ids.map((id) => readRecord(type, id).catch(() => null)));
    const values = results.filter((value) => value !== null);
    return { values, unreadableCount: ids.length - values.length };
  }

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    read: readRecord,

    readMany,

    async write(type, value, id) {
      const key = getKey(type, id);
      const json = JSON.stringify(encodeEnvelope(type, value));
      decodeEnvelope(type, JSON.parse(json));

      const previousJson = await storage.getItem(key);
      if (previousJson !== null && parseRecord(type, previousJson) === null) {
        await storage.setItem(`${QUARANTINE_PREFIX}${Date.now()}/${key}`, previousJson);
      }
      await storage.setItem(key, json);
    },

    remove: (type, id) => storage.multiRemove([getKey(type, id)]),

    async readAll(type, select) {
      const prefix = getKey(type, '');
      const ids = (await listKeys(prefix)).map((key) => key.slice(prefix.length));
      const values = [];
      for (const batch of splitIntoBatches(ids)) {
        values.push(...(await readMany(type, batch)).values.map((value) => select(value)));
      }
      return { values, unreadableCount: ids.length - values.length };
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

function parseRecord<Value>(type: RecordDecoder<Value>, json: string): Value | null {
  try {
    return decodeEnvelope(type, JSON.parse(json));
  } catch {
    return null;
  }
}
