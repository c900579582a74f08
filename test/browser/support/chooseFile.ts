import type { Page } from '@playwright/test';

import { clickButton } from './openApp';

/** Presses a button that opens the file picker, and picks a file with this name and content. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  bytes: Uint8Array,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
