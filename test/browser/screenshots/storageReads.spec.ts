import { expect, type Page, test } from '@playwright/test';

import { saveTestIdeas } from '../../support/records/ideas';
import { createTestSession } from '../../support/records/sessions';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

const SCREENS = [
  { name: 'ideas', url: '/ideas', loadingText: 'Opening your ideas' },
  { name: 'practice', url: '/practice/idea-1', loadingText: 'Opening the music' },
  { name: 'progress', url: '/progress', loadingText: 'Reading your practice' },
  { name: 'summary', url: '/summary/session-1', loadingText: 'Opening your results' },
];

/** Stores an idea and a practice session whose reads reject, or else never settle. */
async function openWithFaultyReads(page: Page, url: string, fault: 'rejected' | 'pending') {
  await page.addInitScript((shouldReject) => {
    const { getItem } = Storage.prototype;
    Object.assign(Storage.prototype, {
      getItem(key: string) {
        if (!/(idea|session)-1/.test(key)) {
          return getItem.call(localStorage, key);
        }
        return new Promise((_, reject) => shouldReject && reject(new Error(`Cannot read ${key}`)));
      },
    });
  }, fault === 'rejected');
  await openApp(page, url, {
    async seedStorage(repositories) {
      await saveTestIdeas(repositories, [{ title: 'Lullaby' }]);
      await repositories.sessions.saveSessions([
        createTestSession({ id: 'session-1', startedAt: new Date().toISOString() }),
      ]);
    },
  });
}

for (const { name, url, loadingText } of SCREENS) {
  test(`${name}: loading`, async ({ page }) => {
    await openWithFaultyReads(page, url, 'pending');
    await expect(page.getByText(loadingText)).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name}: read error`, async ({ page }) => {
    await openWithFaultyReads(page, url, 'rejected');
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
