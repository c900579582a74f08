import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '../support/openApp';

test('a hum is drawn live, corrected and saved as an idea', async ({ page }) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await openApp(page, '/hum?microphone=cello');

  await clickButton(page, 'Start humming');
  await expect(page.getByTestId('live-note').nth(5)).toBeAttached();
  await clickButton(page, 'Finish humming');
  await clickButton(page, 'Lower');
  await expect(page.getByRole('button', { name: /note 1: F sharp$/ })).toBeVisible();
  await page.getByLabel('Title').fill('Evening tune');
  await clickButton(page, 'Save');

  await expect(page).toHaveURL(/\/practice\/idea-/);
  await expect(page.getByText('Evening tune')).toBeVisible();
  expect(errors).toEqual([]);
});
