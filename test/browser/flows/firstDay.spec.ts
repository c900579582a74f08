import { expect, type Page, test } from '@playwright/test';

import { encodeUtf8, formatNotesXml, formatScoreXml } from '../../support/import/musicXmlFiles';
import { chooseFile } from '../support/chooseFile';
import { clickButton } from '../support/openApp';

const EXERCISE_TIMEOUT_MS = 90_000;
const PRO_SONG_PATH = '/practice/saint-saens-the-swan';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function openSong(page: Page, title: string) {
  await page.getByPlaceholder('Title or composer').fill(title);
  await clickButton(page, new RegExp(`^${title}`));
}

async function completeOnboarding(page: Page) {
  await page.goto('/?microphone=cello');
  await clickButton(page, 'Get started');
  for (const step of ['pitch', 'level', 'microphone']) {
    await expect(page).toHaveURL(new RegExp(`/onboarding/${step}`));
    await clickButton(page, 'Continue');
  }
}

async function tuneString(page: Page) {
  await openTab(page, 'Tuner');
  await expect(page.getByRole('button', { name: 'A string, tuned' })).toBeVisible();
}

async function completeLesson(page: Page) {
  await openTab(page, 'Home');
  await clickButton(page, /^Start lesson/);
  await expect(page.getByText('Step 1 of')).toBeVisible();
  while (await page.getByRole('button', { name: 'Next', exact: true }).isVisible()) {
    await clickButton(page, 'Next');
  }
  await clickButton(page, 'Start exercise');
  await clickButton(page, 'Play');
  await expect(page.getByText('Lesson completed')).toBeVisible({ timeout: EXERCISE_TIMEOUT_MS });
  await clickButton(page, 'Close');
}

async function playSong(page: Page) {
  await openTab(page, 'Songbook');
  await openSong(page, 'Ode to Joy');
  await clickButton(page, 'Play');
  await expect(page.getByTestId('note-3-inTune')).toBeAttached();
  await clickButton(page, 'Close');
}

async function saveIdea(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await clickButton(page, 'Close');
}

async function importFile(page: Page) {
  const xml = formatScoreXml([{ name: 'Cello', measures: [formatNotesXml('D3 E3 F#3 G3')] }]);
  await clickButton(page, 'My ideas');
  await chooseFile(page, 'Import a file', 'scale.musicxml', encodeUtf8(xml));
  await saveIdea(page, 'Imported scale');
}

async function recordHum(page: Page) {
  await clickButton(page, 'Hum an idea');
  await clickButton(page, 'Start humming');
  await expect(page.getByTestId('live-note').nth(4)).toBeAttached();
  await clickButton(page, 'Finish humming');
  await saveIdea(page, 'Hummed tune');
  await clickButton(page, 'Back');
}

async function purchasePro(page: Page) {
  await openSong(page, 'The Swan');
  await clickButton(page, /^Subscribe/);
  await expect(page).toHaveURL(PRO_SONG_PATH);
}

async function relaunchWithoutStore(page: Page) {
  await page.goto('/course?store=unavailable');
  await expect(page.getByText('1 of 48 lessons')).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByText('Ode to Joy')).toBeVisible();
  await openTab(page, 'Songbook');
  await clickButton(page, 'My ideas');
  await expect(page.getByText(/^(Imported scale|Hummed tune)$/)).toHaveCount(2);
  await clickButton(page, 'Back');
  await openSong(page, 'The Swan');
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
}

test('the first day runs without a console error or an external request', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const errors: string[] = [];
  const requestOrigins = new Set<string>();
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  const steps = [
    completeOnboarding,
    tuneString,
    completeLesson,
    playSong,
    importFile,
    recordHum,
    purchasePro,
    relaunchWithoutStore,
  ];
  for (const runStep of steps) {
    await test.step(runStep.name, () => runStep(page));
  }

  expect(errors).toEqual([]);
  expect([...requestOrigins]).toEqual([baseURL]);
});
