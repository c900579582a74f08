import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

const HEADINGS_BY_ROUTE = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  'not-found': 'Page not found',
};

for (const [route, name] of Object.entries(HEADINGS_BY_ROUTE)) {
  test(route, async ({ page }) => {
    await openApp(page, `/${route}`);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(page, route);
  });
}

test('storage failure at launch', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await page.goto('/');
  await expect(page.getByText('Couldn’t open your data')).toBeVisible();
  await captureScreen(page, 'launch-error');
});
