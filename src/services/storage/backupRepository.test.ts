import * as fc from 'fast-check';

import { createLessonProgress, recordAttempt } from '@/utils/course/lessonProgress';
import { DEFAULT_PREFS } from '@/utils/prefs/userPrefs';

import { createFakeEntitlement } from '../../../dev/fakeEntitlement';
import { createFakeStorage } from '../../../test/support/fakeStorage';
import { createTestScore } from '../../../test/support/scores';
import { createTestSession } from '../../../test/support/sessions';
import { parseBackup } from './backupFile';
import { createRepositories } from './repositories';

const NOW = new Date('2027-01-08T12:00:00.000Z');

async function createPlayerData() {
  const storage = createFakeStorage();
  const repositories = createRepositories(storage);
  await repositories.prefs.save({ ...DEFAULT_PREFS, a4Hz: 442, onboardingDone: true });
  await repositories.lessonProgress.save([
    recordAttempt(createLessonProgress('first-notes', NOW), 0.9, NOW),
  ]);
  await repositories.sessions.saveSessions([createTestSession()]);
  await repositories.drill.save(createTestScore('D3 F#3'));
  await repositories.ideas.saveIdea({
    scoreId: 'idea-1',
    source: 'hum',
    originalFileName: null,
    importMonth: '2027-01',
    importOrdinal: 1,
    updatedAt: NOW.toISOString(),
    score: createTestScore('D3 E3', { id: 'idea-1', title: '“Élégie” <b>' }),
  });
  await repositories.importCount.save({ month: '2027-01', count: 1 });
  await repositories.entitlement.save(
    await createFakeEntitlement({ subscription: 'pro' }).getEntitlement(),
  );
  const { backup } = await repositories.backup.createBackup();
  return { storage, repositories, backup, json: JSON.stringify(backup) };
}

test('export, delete and restore give identical records', async () => {
  const { storage, repositories, json } = await createPlayerData();
  const expectedEntries = new Map(storage.entries);

  await repositories.deleteUserData();
  await repositories.backup.restoreBackup(JSON.parse(json));

  expect(storage.entries).toEqual(expectedEntries);
});

test('deleting all data keeps only the entitlement and the import count', async () => {
  const { storage, repositories } = await createPlayerData();

  await repositories.deleteUserData();

  expect([...storage.entries.keys()]).toEqual(['endpin/import-count', 'endpin/entitlement']);
});

test('a backup does not carry Pro', async () => {
  expect((await createPlayerData()).json).not.toContain('isPro');
});

test('a restore that fails at any write can be repeated to completion', async () => {
  const { backup } = await createPlayerData();
  const expectedStorage = createFakeStorage();
  await createRepositories(expectedStorage).backup.restoreBackup(backup);

  for (let failingIndex = 0; failingIndex < expectedStorage.writeCount; failingIndex++) {
    const storage = createFakeStorage();
    storage.shouldFailWrite = (writeIndex) => writeIndex === failingIndex;
    await expect(createRepositories(storage).backup.restoreBackup(backup)).rejects.toThrow();

    await createRepositories(storage).backup.restoreBackup(backup);

    expect(storage.entries).toEqual(expectedStorage.entries);
  }
});

describe('parseBackup', () => {
  test('reports a file truncated anywhere after its header as damaged', async () => {
    const { json } = await createPlayerData();

    fc.assert(
      fc.property(fc.integer({ min: json.indexOf(','), max: json.length - 1 }), (length) => {
        expect(parseBackup(json.slice(0, length)).status).toBe('damaged');
      }),
      { seed: 1 },
    );
  });

  test('reports one invalid record as damaged', async () => {
    const { json } = await createPlayerData();

    expect(parseBackup(json.replace('"pitchAccuracy":1', '"pitchAccuracy":7')).status).toBe(
      'damaged',
    );
  });

  test('reports a newer version', async () => {
    const { backup } = await createPlayerData();

    expect(parseBackup(JSON.stringify({ ...backup, version: 2 })).status).toBe('newerVersion');
  });

  test.each(['{"version":1,"contacts":[]}', '%PDF-1.7', 'null', ''])(
    'reports "%s" as foreign',
    (text) => {
      expect(parseBackup(text).status).toBe('notBackup');
    },
  );
});
