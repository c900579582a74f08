import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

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

test('the error boundary, which recovers', async ({ page }) => {
  await openApp(page, '/course');
  await expect(page.getByText('0 of 48 lessons')).toBeVisible();
  // Home's greeting calls `getHours` while rendering.
  const restoreDate = await page.evaluateHandle(() => {
    const { getHours } = Date.prototype;
    Object.assign(Date.prototype, { getHours: undefined });
    return () => void Object.assign(Date.prototype, { getHours });
  });
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'render-error');

  await restoreDate.evaluate((restore) => restore());
  await clickButton(page, 'Try again');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
