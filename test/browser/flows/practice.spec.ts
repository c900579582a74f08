import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '../support/openApp';

test('an exercise is coloured live, survives a pause and ends in its summary', async ({ page }) => {
  const errors: string[] = [];
  const uploads: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('request', (request) => request.method() !== 'GET' && uploads.push(request.url()));
  await openApp(page, '/practice/first-steps?microphone=cello&tempo=140');

  await clickButton(page, 'Play');
  await expect(page.getByTestId('note-0-inTune')).toBeAttached();
  await expect(page.getByTestId('note-5-unsure')).toBeAttached();
  await clickButton(page, 'Pause');
  await expect(page.getByText(/^Paused at bar/)).toBeVisible();
  await clickButton(page, 'Resume');

  await expect(page).toHaveURL(/\/summary\//, { timeout: 40_000 });
  expect({ errors, uploads }).toEqual({ errors: [], uploads: [] });
});
