import type { Page } from '@playwright/test';

import { createRepositories, type Repositories } from '@/services/storage/repositories';
import { DEFAULT_PREFS, type UserPrefs } from '@/utils/prefs/userPrefs';

import { createFakeEntitlement } from '../../../dev/fakeEntitlement';
import { createFakeStorage } from '../../support/fakes/fakeStorage';

interface OpenAppOptions {
  prefs?: Partial<UserPrefs>;
  /** Writes records before the app starts. */
  seedStorage?: (repositories: Repositories) => Promise<unknown>;
}

/** Opens the preview at `url` as a player who has finished Onboarding. Call it once per test. */
export async function openApp(page: Page, url: string, options: OpenAppOptions = {}) {
  const storage = createFakeStorage();
  const repositories = createRepositories(storage);
  await repositories.prefs.save({ ...DEFAULT_PREFS, onboardingDone: true, ...options.prefs });
  if (url.includes('subscription=pro')) {
    await repositories.entitlement.save(
      await createFakeEntitlement({ subscription: 'pro' }).getEntitlement(),
    );
  }
  await options.seedStorage?.(repositories);

  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [...storage.entries],
  );
  await page.goto(url);
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Makes every later write to the preview's storage fail, as on a full disk. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    const throwQuotaError = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
    Storage.prototype.setItem = throwQuotaError;
    Storage.prototype.removeItem = throwQuotaError;
  });
}
