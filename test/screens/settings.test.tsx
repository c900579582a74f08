import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listLessons } from '@/services/catalog/lessonCatalog';

import backupVersion1 from '../fixtures/backup-v1.json';
import { createTestSession } from '../support/records/sessions';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

const SESSION = createTestSession();

function renderSettings() {
  return renderApp('/settings', {
    seedStorage: ({ sessions }) => sessions.saveSessions([SESSION]),
  });
}

async function deleteAllData() {
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
}

test.each([
  ['Pure fifths', { temperament: 'pureFifths' }],
  ['Note names', { showNoteNames: true }],
  ['Fingerboard helper', { fingerHelperDefault: false }],
])('the switch "%s" is stored', async (name, expectedPrefs) => {
  const app = await renderSettings();

  await pressButton(name, 'switch');

  expect(await app.repositories.prefs.load()).toMatchObject(expectedPrefs);
});

test('a new reference pitch is shown after a relaunch', async () => {
  const app = await renderSettings();

  await pressButton(/^Reference pitch/);
  await pressButton('Raise by 1 hertz');
  await pressButton('Save');
  await app.relaunch('/settings');

  expect(screen.getByText('A = 441 Hz')).toBeOnTheScreen();
});

test.each([
  [0, 0.95],
  [7, 0.6],
])('sensitivity step %d stores the threshold %d', async (stepIndex, confidenceThreshold) => {
  const app = await renderSettings();

  const slider = screen.getByTestId('native-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', stepIndex);
  await advanceTime(0);

  expect(await app.repositories.prefs.load()).toMatchObject({ confidenceThreshold });
});

test('restoring purchases activates Pro', async () => {
  const app = await renderSettings();
  await app.entitlement.purchase('yearly');

  await pressButton('Restore purchases');

  expect(screen.getByText('Endpin Pro is active.')).toBeOnTheScreen();
});

test('deleting all data returns to Onboarding', async () => {
  const app = await renderSettings();

  await deleteAllData();

  expect(app.getPathname()).toBe('/onboarding');
});

test('deleting all data deletes the cached copy of an exported backup', async () => {
  const app = await renderSettings();

  await deleteAllData();

  expect(app.files.deleteSharedFiles).toHaveBeenCalled();
});

test('cancelling the confirmation deletes nothing', async () => {
  const app = await renderSettings();

  await pressButton('Delete all my data');
  await pressButton('Cancel');

  expect(await app.repositories.sessions.getSession(SESSION.id)).toEqual(SESSION);
});

test('a failed deletion is reported', async () => {
  const app = await renderSettings();
  app.storage.shouldFailWrite = () => true;

  await deleteAllData();

  expect(screen.getByText(/Couldn’t delete your data/)).toBeOnTheScreen();
});

test.each(['utf8', 'utf16le'] as const)(
  'a backup re-saved as %s with a byte order mark is restored',
  async (encoding) => {
    const app = await renderSettings();

    app.files.setNextFile(
      'backup.txt',
      Uint8Array.from(Buffer.from(`\uFEFF${JSON.stringify(backupVersion1, null, 2)}`, encoding)),
    );
    await pressButton(/^Restore from backup/);

    expect(screen.getByText(/Backup restored/)).toBeOnTheScreen();
  },
);

test('an exported backup can be restored from Onboarding', async () => {
  const app = await renderSettings();
  await pressButton(/^Export backup/);
  const [name, json] = app.files.shareJsonFile.mock.calls[0];
  await deleteAllData();

  app.files.setNextFile(name, new TextEncoder().encode(json));
  await pressButton('Restore from backup');

  expect(await app.repositories.sessions.getSession(SESSION.id)).toEqual(SESSION);
  expect(app.getPathname()).toBe('/');
});

test.each([
  ['{"format":"endpin-backup","version":1,"sess', /incomplete or damaged/],
  ['{"format":"other"}', /isn’t an Endpin backup/],
  ['{"format":"endpin-backup","version":2}', /newer Endpin/],
])('the file %s is refused without a write', async (json, expectedMessage) => {
  const app = await renderSettings();
  const expectedWriteCount = app.storage.writeCount;

  app.files.setNextFile('backup.json', new TextEncoder().encode(json));
  await pressButton(/^Restore from backup/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.storage.writeCount).toBe(expectedWriteCount);
});

test('an export that lacks an unsaved change says so', async () => {
  const app = await renderSettings();
  app.storage.shouldFailWrite = () => true;
  await pressButton('Note names', 'switch');

  await pressButton(/^Export backup/);

  expect(screen.getByText(/they were left out/)).toBeOnTheScreen();
});

describe('after leaving Settings during a restore', () => {
  const SESSION_READ_DELAY_MS = 5000;

  async function leaveDuringRestore(url: string) {
    const app = await renderApp('/settings', { prefs: { level: 'experienced' } });
    const { getItem } = app.storage;
    app.storage.getItem = async (key) => {
      if (key.startsWith('endpin/session/')) {
        await new Promise((resolve) => setTimeout(resolve, SESSION_READ_DELAY_MS));
      }
      return getItem(key);
    };
    app.files.setNextFile('backup.json', new TextEncoder().encode(JSON.stringify(backupVersion1)));
    await pressButton(/^Restore from backup/);
    await act(async () => router.replace(url));
    return app;
  }

  test('starting a lesson does not overwrite the restored ones', async () => {
    const lessonId = listLessons()[1].id;
    const app = await leaveDuringRestore(`/lesson/${lessonId}`);

    await advanceTime(3 * SESSION_READ_DELAY_MS);

    expect(await app.repositories.lessonProgress.load()).toMatchObject([
      { lessonId: 'first-notes', status: 'completed' },
      { lessonId, status: 'inProgress' },
    ]);
  });

  test('deleting stays unavailable on return', async () => {
    await leaveDuringRestore('/terms');

    await act(async () => router.replace('/settings'));

    expect(screen.getByRole('button', { name: 'Delete all my data' })).toBeDisabled();
  });
});
