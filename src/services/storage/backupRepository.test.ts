import * as fc from 'fast-check';

import { createLessonProgress, recordAttempt } from '@/utils/course/lessonProgress';
import { DEFAULT_PREFS } from '@/utils/prefs/userPrefs';

import { createFakeEntitlement } from '../../../dev/fakeEntitlement';
import { createFakeStorage } from '../../../test/support/fakes/fakeStorage';
import { createTestScore } from '../../../test/support/music/scores';
import { parseValidBackup } from '../../../test/support/records/backups';
import { createTestSession } from '../../../test/support/records/sessions';
import { parseBackup, serializeBackup } from './backupFile';
import { createRepositories } from './repositories';

const NOW = new Date('2027-01-08T12:00:00.000Z');

jest.useFakeTimers({ now: NOW });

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
  return { storage, repositories, backup, json: serializeBackup(backup) };
}

test('export, delete and restore give identical records', async () => {
  const { storage, repositories, json } = await createPlayerData();
  const expectedEntries = new Map(storage.entries);

  await repositories.deleteUserData();
  await repositories.backup.restoreBackup(await parseValidBackup(json));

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

test('reinstalling and restoring does not give back the imports of the month', async () => {
  const repositories = createRepositories(createFakeStorage());

  await repositories.backup.restoreBackup((await createPlayerData()).backup);

  expect(await repositories.importCount.load()).toEqual({ month: '2027-01', count: 1 });
});

test('a restore replaces a damaged session', async () => {
  const { storage, repositories, backup } = await createPlayerData();
  const session = createTestSession();
  storage.entries.set(`endpin/session/${session.id}`, 'corrupt');

  await repositories.backup.restoreBackup(backup);

  expect(await repositories.sessions.getSession(session.id)).toEqual(session);
});

test('days practised on two phones in turn make one streak after a restore', async () => {
  const phones = [createFakeStorage(), createFakeStorage()].map(createRepositories);
  for (let day = 1; day <= 30; day++) {
    const startedAt = new Date(Date.UTC(2026, 11, day)).toISOString();
    await phones[day % 2].sessions.saveSessions([createTestSession({ startedAt })]);
  }

  await phones[0].backup.restoreBackup((await phones[1].backup.createBackup()).backup);

  expect((await phones[0].sessions.getActivity()).practiceDateRanges).toEqual([
    { firstDate: '2026-12-01', lastDate: '2026-12-30' },
  ]);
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

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: json.indexOf(','), max: json.length - 1 }),
        async (length) => {
          expect((await parseBackup(json.slice(0, length))).status).toBe('damaged');
        },
      ),
      { seed: 1 },
    );
  });

  test.each([
    ['"pitchAccuracy":1', '"pitchAccuracy":7'],
    ['"localDate":"2027-01-08"', '"localDate":"2027-02-30"'],
    ['"noteResults":"', '"noteResults":"!'],
  ])('reports %s changed to %s as damaged', async (validText, invalidText) => {
    const { json } = await createPlayerData();

    expect((await parseBackup(json.replace(validText, invalidText))).status).toBe('damaged');
  });

  test('reports a newer version', async () => {
    const { json } = await createPlayerData();
    const newerJson = JSON.stringify({ ...JSON.parse(json), version: 2 });

    expect((await parseBackup(newerJson)).status).toBe('newerVersion');
  });

  test.each(['{"version":1,"contacts":[]}', '%PDF-1.7', 'null', ''])(
    'reports "%s" as foreign',
    async (text) => {
      expect((await parseBackup(text)).status).toBe('notBackup');
    },
  );
});
