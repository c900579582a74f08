import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/chooseFile';
import { clickButton, failStorageWrites, openApp } from '../support/openApp';

test('settings', async ({ page }) => {
  await openApp(page, '/settings');
  await expect(page.getByText('Tuning and listening')).toBeVisible();
  await captureScreen(page, 'settings');

  for (const [name, button] of Object.entries({
    pitch: /^Reference pitch/,
    level: /^Your level/,
    delete: /^Delete all/,
  })) {
    await clickButton(page, button);
    await captureScreen(page, `settings-${name}`);
    await clickButton(page, 'Dismiss');
  }

  await chooseFile(page, /^Restore from backup/, 'notes.txt', Buffer.from('Scales'));
  await page.getByText('isn’t an Endpin backup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-backup-refused');

  await failStorageWrites(page);
  await page.getByRole('switch', { name: 'Pure fifths' }).click();
  await captureScreen(page, 'settings-save-failed');
});
