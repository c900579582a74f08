import { expect, test } from '@playwright/test';

import {
  createMxlFile,
  encodeUtf8,
  formatNotesXml,
  formatScoreXml,
} from '../../support/import/musicXmlFiles';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/chooseFile';
import { clickButton, failStorageWrites, openApp } from '../support/openApp';

const ATTRIBUTES =
  '<key><fifths>1</fifths></key><time><beats>3</beats><beat-type>4</beat-type></time>';
const MELODIES = {
  Violin: 'B5 A5 G5 | D6:2 B5 | C6 A5 F#5 | G5:3 | E5 G5 C6 | B5:2 G5 | A5 D5 F#5 | G5:3',
  Viola: 'D4:0.25 '.repeat(10_001).trim(),
  Cello:
    'G2+D3 B3 A3 | G3:1.5 F#3:0.5 E3 | C3 D3 D2 | G2:3 | C3:0.5 D3:0.5 E3 F#3 | G3:2 E3 | C3 D3 D2 | G2+D3+B3:3',
};
const TRIO_XML = formatScoreXml(
  Object.entries(MELODIES).map(([name, melody]) => ({
    name,
    attributes: ATTRIBUTES,
    measures: melody.split(' | ').map(formatNotesXml),
  })),
  '<movement-title>Minuet for three</movement-title>',
);

test('import review', async ({ page }) => {
  await openApp(page, '/ideas');
  await chooseFile(page, 'Import a file', 'minuet.mxl', await createMxlFile(TRIO_XML));
  await expect(page.getByText(/^Left out/)).toBeVisible();
  await captureScreen(page, 'import-review');

  await clickButton(page, 'Part: Cello');
  await captureScreen(page, 'import-parts');
  await page.getByRole('radio', { name: 'Viola' }).click();
  await expect(page.getByText(/more than 10,000 notes/)).toBeVisible();
  await captureScreen(page, 'import-part-too-long');

  await clickButton(page, 'Part: Viola');
  await page.getByRole('radio', { name: 'Violin' }).click();
  await captureScreen(page, 'import-out-of-range');

  await clickButton(page, 'Fix the range');
  await captureScreen(page, 'import-range-fixes');
  await page.getByRole('radio', { name: /^Move the whole part/ }).click();
  await failStorageWrites(page);
  await clickButton(page, 'Save');
  await captureScreen(page, 'import-save-failed');

  await page.getByLabel('Title').fill('');
  await clickButton(page, 'Close');
  await captureScreen(page, 'import-discard');
});

test('import review without a readable file', async ({ page }) => {
  await openApp(page, '/import-review');
  await expect(page.getByText('Bring a score')).toBeVisible();
  await captureScreen(page, 'import-no-file');

  await chooseFile(page, 'Choose a file', 'sonata.pdf', encodeUtf8('%PDF-1.7'));
  await captureScreen(page, 'import-unreadable');
});

test('import review of a long file', async ({ page }) => {
  const measures = new Array(9000).fill(formatNotesXml('C3 r r r'));
  await openApp(page, '/ideas');
  await expect(page.getByText('Import a file or hum a melody')).toBeVisible();
  // Stretches each pause between slices of parsing, so that the progress state stays up.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs || 1000);
  });

  await chooseFile(
    page,
    'Import a file',
    'Quartet.mxl',
    await createMxlFile(formatScoreXml([{ measures }])),
  );
  await page.getByText('Reading the notes').waitFor();
  await captureScreen(page, 'import-progress');
});
