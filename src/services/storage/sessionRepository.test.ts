import { createFakeStorage, type FakeStorage } from '../../../test/support/fakes/fakeStorage';
import { createTestSession } from '../../../test/support/records/sessions';
import { createRepositories } from './repositories';

const DECEMBER_SESSION = createTestSession({ startedAt: '2026-12-31T12:00:00.000Z' });
const JANUARY_SESSION = createTestSession({ startedAt: '2027-01-01T12:00:00.000Z' });
const EIGHT_HOURS_MS = 8 * 3600 * 1000;

async function createStorage(sessions = [DECEMBER_SESSION, JANUARY_SESSION]) {
  const storage = createFakeStorage();
  await createRepositories(storage).sessions.saveSessions(sessions);
  return storage;
}

async function launchRepository(storage: FakeStorage) {
  const { sessions } = createRepositories(storage);
  await sessions.getActivity();
  return sessions;
}

async function listStoredSessions(storage: FakeStorage) {
  const repository = await launchRepository(storage);
  return (await repository.listSessions({ limit: 10 })).sessions;
}

test('sessions are listed newest first across months', async () => {
  expect(await listStoredSessions(await createStorage())).toEqual([
    JANUARY_SESSION,
    DECEMBER_SESSION,
  ]);
});

test('saving a session again updates its record', async () => {
  const storage = await createStorage([{ ...JANUARY_SESSION, isPartial: true }]);

  await createRepositories(storage).sessions.saveSessions([JANUARY_SESSION]);

  expect(await listStoredSessions(storage)).toEqual([JANUARY_SESSION]);
});

test('the next page continues where the previous one ended', async () => {
  const repository = await launchRepository(await createStorage());

  const { nextOffset } = await repository.listSessions({ limit: 1 });

  expect(await repository.listSessions({ limit: 1, offset: nextOffset! })).toMatchObject({
    sessions: [DECEMBER_SESSION],
    nextOffset: null,
  });
});

test('startedSince leaves out older sessions', async () => {
  const repository = await launchRepository(await createStorage());

  const page = await repository.listSessions({
    limit: 10,
    startedSince: '2027-01-01T00:00:00.000Z',
  });

  expect(page.sessions).toEqual([JANUARY_SESSION]);
});

test.each(['activity', 'session-months', 'session-month/2026-12'])(
  'a corrupt %s record is rebuilt',
  async (name) => {
    const storage = await createStorage();

    storage.entries.set(`endpin/${name}`, 'corrupt');

    expect(await listStoredSessions(storage)).toHaveLength(2);
  },
);

test('a session that fails to load while the index is rebuilt is listed once it loads', async () => {
  const storage = await createStorage();
  storage.entries.delete('endpin/activity');
  storage.shouldFailRead = (key) => key.endsWith(DECEMBER_SESSION.id);
  await launchRepository(storage);

  storage.shouldFailRead = () => false;

  expect(await listStoredSessions(storage)).toHaveLength(2);
});

describe.each([0, 1, 2, 3, 4, 5])('when write %d of a save fails', (writeOffset) => {
  async function failSave() {
    const storage = await createStorage([DECEMBER_SESSION]);
    const failingIndex = storage.writeCount + writeOffset;
    storage.shouldFailWrite = (writeIndex) => writeIndex === failingIndex;
    await expect(
      createRepositories(storage).sessions.saveSessions([JANUARY_SESSION]),
    ).rejects.toThrow();
    return storage;
  }

  test('every stored session is listed after a relaunch', async () => {
    const storage = await failSave();
    const wasStored = storage.entries.has(`endpin/session/${JANUARY_SESSION.id}`);

    expect(await listStoredSessions(storage)).toEqual(
      wasStored ? [JANUARY_SESSION, DECEMBER_SESSION] : [DECEMBER_SESSION],
    );
  });

  test('a retry gives the same records as a save that did not fail', async () => {
    const storage = await failSave();

    await createRepositories(storage).sessions.saveSessions([JANUARY_SESSION]);

    expect(storage.entries).toEqual((await createStorage()).entries);
  });
});

test('start-up and the first page read no more with 5,000 sessions than with 500', async () => {
  async function countReads(sessionCount: number) {
    const sessions = Array.from({ length: sessionCount }, (_, index) =>
      createTestSession({
        startedAt: new Date(Date.UTC(2027, 0, 8) - index * EIGHT_HOURS_MS).toISOString(),
      }),
    );
    const storage = await createStorage(sessions);
    storage.readCount = 0;
    await listStoredSessions(storage);
    return storage.readCount;
  }

  expect(await countReads(5000)).toBe(await countReads(500));
});
