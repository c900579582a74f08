import { expect, type Page, test } from '@playwright/test';

import { MAX_TITLE_LENGTH } from '@/utils/music/limits';

import { saveTestIdeas } from '../../support/records/ideas';
import {
  captureScreen,
  emulateDevice,
  LANDSCAPE_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
} from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

const ODE_TO_JOY = '/practice/beethoven-ode-to-joy';
const ALL_DEVICES = [PHONE, SMALL_PHONE, LANDSCAPE_PHONE, TABLET];

test.beforeEach(({ page }) => page.clock.install());

/** From here on the music moves only with `page.clock.runFor`, so every picture is repeatable. */
async function startOnPausedClock(page: Page, buttonName: string) {
  await expect(page.getByRole('button', { name: /^Bar 1:/ })).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await clickButton(page, buttonName);
}

async function captureRun(page: Page, name: string, devices = [SMALL_PHONE, PHONE]) {
  for (const device of devices) {
    await emulateDevice(page, device);
    await page.clock.runFor(750);
    await captureScreen(page, name, [device]);
  }
}

test('practice with the metronome', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=cello`);
  await expect(page.getByText('Bar 1 of 16')).toBeVisible();
  await captureScreen(page, 'practice-ready');

  await startOnPausedClock(page, 'Play');
  await page.clock.runFor(1200);
  await captureRun(page, 'practice-count-in');

  await page.clock.runFor(8300);
  await captureRun(page, 'practice-playing', ALL_DEVICES);

  await clickButton(page, 'Pause');
  await captureRun(page, 'practice-paused');
});

test('practice tools', async ({ page }) => {
  await openApp(page, '/practice/faure-sicilienne?microphone=cello&subscription=pro');
  await expect(page.getByRole('button', { name: /^About this piece/ })).toBeVisible();
  await captureScreen(page, 'practice-edition', [LANDSCAPE_PHONE, TABLET, SMALL_PHONE, PHONE]);

  await clickButton(page, /^About this piece/);
  await captureScreen(page, 'practice-details');
  await clickButton(page, 'Dismiss');

  await clickButton(page, /^Tempo/);
  await captureScreen(page, 'practice-tempo');
  await clickButton(page, 'Done');

  await clickButton(page, 'Loop');
  await captureScreen(page, 'practice-loop');
  await clickButton(page, /^Loop /);

  await clickButton(page, 'Practice options');
  await captureScreen(page, 'practice-options');
  await clickButton(page, 'Dismiss');

  await startOnPausedClock(page, 'Listen');
  await captureRun(page, 'practice-listening');
});

test('practice in wait mode', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=164.8`);
  await clickButton(page, 'Practice options');
  await page.getByRole('radio', { name: /^Wait for me/ }).click();
  await clickButton(page, 'Dismiss');
  await startOnPausedClock(page, 'Play');
  await captureRun(page, 'practice-waiting');
});

test('practice on the long notes of a harmony chart', async ({ page }) => {
  await openApp(page, '/practice/chart-canon?microphone=cello&subscription=pro');
  await startOnPausedClock(page, 'Play');
  await page.clock.runFor(11_500);
  await captureRun(page, 'practice-trace');
});

test('practice without permission', async ({ page }) => {
  await openApp(page, '/practice/first-steps?microphone=denied&tempo=120');
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await captureScreen(page, 'practice-denied', [LANDSCAPE_PHONE, SMALL_PHONE, PHONE]);

  await clickButton(page, 'Read silently');
  await startOnPausedClock(page, 'Play');
  await page.clock.runFor(5000);
  await captureRun(page, 'practice-reading');

  await page.clock.fastForward(20_000);
  await captureRun(page, 'practice-read-through');
});

test('practice with a busy microphone', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=busy`);
  await clickButton(page, 'Play');
  await captureScreen(page, 'practice-busy');
});

test('practice interrupted by a call', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=interrupted`);
  await startOnPausedClock(page, 'Play');
  await page.clock.runFor(9000);
  await expect(page.getByText(/stopped the music/)).toBeVisible();
  await captureRun(page, 'practice-interrupted', [LANDSCAPE_PHONE, SMALL_PHONE, PHONE]);
});

test('practice with the longest title', async ({ page }) => {
  const title = 'Variations on a tune from the long walk home '
    .repeat(2)
    .slice(0, MAX_TITLE_LENGTH);
  await openApp(page, '/practice/idea-1?microphone=silent', {
    prefs: { fingerHelperDefault: false, showNoteNames: true },
    seedStorage: (repositories) => saveTestIdeas(repositories, [{ title }]),
  });
  await expect(page.getByText(title)).toBeVisible();
  await captureScreen(page, 'practice-long-title', [LANDSCAPE_PHONE, SMALL_PHONE]);
});

test('practice with a missing score', async ({ page }) => {
  await openApp(page, '/practice/idea-deleted');
  await expect(page.getByText('This piece isn’t here')).toBeVisible();
  await captureScreen(page, 'practice-missing');
});
