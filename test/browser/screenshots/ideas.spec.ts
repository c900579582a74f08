import { expect, test } from '@playwright/test';

import { saveTestIdeas } from '../../support/records/ideas';
import { captureScreen } from '../support/captureScreen';
import { clickButton, failStorageWrites, openApp } from '../support/openApp';

const IDEAS = [
  {
    title: 'String Quartet No. 2 in D major, third movement: Notturno (Andante), cello part',
    keySig: 'A',
  },
  { title: 'Tune from the bus', keySig: 'Gm', source: 'hum' as const },
  { title: 'Wedding processional', keySig: 'D' },
  { title: 'Lullaby', keySig: 'Bb', source: 'hum' as const },
];

test('my ideas, empty', async ({ page }) => {
  await openApp(page, '/ideas');
  await expect(page.getByText('Import a file or hum a melody')).toBeVisible();
  await captureScreen(page, 'ideas-empty');
});

test('my ideas, with Pro', async ({ page }) => {
  await openApp(page, '/ideas?subscription=pro', {
    seedStorage: (repositories) => saveTestIdeas(repositories, IDEAS),
  });
  await expect(page.getByText('Lullaby')).toBeVisible();
  await captureScreen(page, 'ideas-list');

  const { y } = (await page.getByText('Lullaby').boundingBox())!;
  await page.mouse.move(310, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 10 });
  await page.mouse.up();
  await captureScreen(page, 'ideas-swiped');
  await expect(page).toHaveURL(/ideas/);
});

test('my ideas, beyond the free limit', async ({ page }) => {
  await openApp(page, '/ideas', {
    seedStorage: (repositories) => saveTestIdeas(repositories, IDEAS),
  });
  await expect(page.getByText('Lullaby')).toBeVisible();
  await captureScreen(page, 'ideas-limit');

  await clickButton(page, 'Rename or delete Lullaby');
  await captureScreen(page, 'ideas-menu');
  await clickButton(page, 'Rename, needs Pro');
  await captureScreen(page, 'ideas-locked');
  await clickButton(page, 'Dismiss');

  await clickButton(page, 'Rename or delete Lullaby');
  await clickButton(page, 'Delete');
  await captureScreen(page, 'ideas-delete');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Rename or delete Tune from the bus');
  await clickButton(page, 'Rename');
  await page.getByLabel('Title').fill('Night bus');
  await failStorageWrites(page);
  await clickButton(page, 'Save');
  await captureScreen(page, 'ideas-rename-failed');
});
