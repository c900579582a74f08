import { expect, test } from '@playwright/test';

import { captureScreen, LANDSCAPE_PHONE, PHONE, SMALL_PHONE } from '../support/captureScreen';
import { clickButton, failStorageWrites, openApp } from '../support/openApp';

const DEVICES = [LANDSCAPE_PHONE, SMALL_PHONE, PHONE];

test('Hum, from ready to a failed save', async ({ page }) => {
  await openApp(page, '/hum?microphone=cello');
  await expect(page.getByText('Tap to start')).toBeVisible();
  await captureScreen(page, 'hum-ready', DEVICES);

  await clickButton(page, 'Start humming');
  await page.getByText(/1\d notes so far/).waitFor();
  await captureScreen(page, 'hum-recording', DEVICES);

  await clickButton(page, 'Finish humming');
  await clickButton(page, /^Bar 2, note 1:/);
  await captureScreen(page, 'hum-review', DEVICES);

  await clickButton(page, /^Key:/);
  await captureScreen(page, 'hum-key');
  await clickButton(page, 'Done');

  await clickButton(page, /^Tempo:/);
  await captureScreen(page, 'hum-tempo');
  await clickButton(page, 'Done');

  await clickButton(page, 'Hum again');
  await captureScreen(page, 'hum-again');
  await clickButton(page, 'Keep this melody');

  await failStorageWrites(page);
  await clickButton(page, 'Save');
  await expect(page.getByText(/^Couldn’t save this idea/)).toBeVisible();
  await captureScreen(page, 'hum-save-failed');
});

test('Hum, interrupted', async ({ page }) => {
  await openApp(page, '/hum?microphone=cello');
  await clickButton(page, 'Start humming');
  await page.getByText(/[4-9] notes so far/).waitFor();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByText(/^Listening was interrupted/)).toBeVisible();
  await captureScreen(page, 'hum-interrupted');
});

test('Hum, with too few notes', async ({ page }) => {
  await openApp(page, '/hum?microphone=silent');
  await clickButton(page, 'Start humming');
  await captureScreen(page, 'hum-listening');

  await clickButton(page, 'Finish humming');
  await expect(page.getByText('Try humming louder or longer')).toBeVisible();
  await captureScreen(page, 'hum-too-few-notes');
});

for (const microphone of ['denied', 'busy']) {
  test(`Hum, with the microphone ${microphone}`, async ({ page }) => {
    await openApp(page, `/hum?microphone=${microphone}`);
    await clickButton(page, 'Start humming');
    await expect(page.getByText(/^The microphone is/)).toBeVisible();
    await captureScreen(page, `hum-${microphone}`);
  });
}
