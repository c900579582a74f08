import { number } from 'yup';

import { createFakeStorage } from '../../../test/support/fakes/fakeStorage';
import { createRecordStore } from './recordStore';
import { defineRecord } from './schemaFields';

const tempoRecord = defineRecord('tempo', number().min(40).required());

function createStore(entries: Record<string, string> = {}) {
  const storage = createFakeStorage(new Map(Object.entries(entries)));
  return { storage, records: createRecordStore(storage) };
}

test('a record is stored with its version', async () => {
  const { storage, records } = createStore();

  await records.write(tempoRecord, 72, 'a');

  expect(storage.entries.get('endpin/tempo/a')).toBe('{"version":1,"data":72}');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an invalid value', '{"version":1,"data":"72"}'],
  ['a newer version', '{"version":2,"data":72}'],
])('a record with %s reads as null', async (_, json) => {
  const { records } = createStore({ 'endpin/tempo': json });

  expect(await records.read(tempoRecord)).toBeNull();
});

test('an invalid record does not block the others', async () => {
  const { records } = createStore({ 'endpin/tempo/a': 'corrupt' });
  await records.write(tempoRecord, 72, 'b');

  expect(await records.readAll(tempoRecord)).toEqual({
    failedIds: [],
    values: [72],
    unreadableCount: 1,
  });
});

test('a row that fails to load does not block the others', async () => {
  const { storage, records } = createStore();
  await records.write(tempoRecord, 60, 'a');
  await records.write(tempoRecord, 72, 'b');
  storage.shouldFailRead = (key) => key.endsWith('/a');

  expect(await records.readMany(tempoRecord, ['a', 'b'])).toEqual({
    failedIds: ['a'],
    values: [72],
    unreadableCount: 1,
  });
});

test('an unreadable record is kept when a new value replaces it', async () => {
  const { storage, records } = createStore({ 'endpin/tempo': 'corrupt' });

  await records.write(tempoRecord, 72);

  expect([...storage.entries.values()]).toContain('corrupt');
});

test('an invalid value does not replace a valid record', async () => {
  const { records } = createStore();
  await records.write(tempoRecord, 72);

  await expect(records.write(tempoRecord, NaN)).rejects.toThrow();
  expect(await records.read(tempoRecord)).toBe(72);
});
