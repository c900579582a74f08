import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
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

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Restore from backup/);
  await (
    await fileChooser
  ).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Scales') });
  await page.getByText('isn’t an Endpin backup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-backup-refused');

  await failStorageWrites(page);
  await page.getByRole('switch', { name: 'Pure fifths' }).click();
  await captureScreen(page, 'settings-save-failed');
});
