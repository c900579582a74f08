import { expect, test } from '@playwright/test';

import {
  captureScreen,
  LANDSCAPE_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
} from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

const ODE_TO_JOY = '/practice/beethoven-ode-to-joy';
const ALL_VIEWPORTS = [PHONE, SMALL_PHONE, LANDSCAPE_PHONE, TABLET];

test('practice with the metronome', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=cello`);
  await expect(page.getByText('Bar 1 of 16')).toBeVisible();
  await captureScreen(page, 'practice-ready');

  await clickButton(page, 'Play');
  await expect(page.getByText('Count-in')).toBeVisible();
  await captureScreen(page, 'practice-count-in', [PHONE]);

  await expect(page.getByText('Bar 3 of 16')).toBeVisible();
  await captureScreen(page, 'practice-playing', ALL_VIEWPORTS);

  await clickButton(page, 'Pause');
  await captureScreen(page, 'practice-paused');
});

test('practice tools', async ({ page }) => {
  await openApp(page, '/practice/faure-sicilienne?microphone=cello&subscription=pro');
  await clickButton(page, /^Tempo/);
  await captureScreen(page, 'practice-tempo');
  await clickButton(page, 'Done');

  await clickButton(page, 'Loop');
  await captureScreen(page, 'practice-loop');
  await clickButton(page, /^Loop /);

  await clickButton(page, 'Listen');
  await captureScreen(page, 'practice-listening');

  await clickButton(page, 'Practice options');
  await captureScreen(page, 'practice-options');
});

test('practice in wait mode', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=164.8`);
  await clickButton(page, 'Practice options');
  await page.getByRole('radio', { name: /^Wait for me/ }).click();
  await clickButton(page, 'Dismiss');
  await clickButton(page, 'Play');
  await expect(page.getByText('Go higher')).toBeVisible();
  await captureScreen(page, 'practice-waiting');
});

test('practice on the long notes of a harmony chart', async ({ page }) => {
  await openApp(page, '/practice/chart-twelve-bar-blues?microphone=cello&subscription=pro');
  await clickButton(page, 'Play');
  await expect(page.getByText(/^Bar 2 of/)).toBeVisible();
  await captureScreen(page, 'practice-trace');
});

test('practice without permission', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=denied`);
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await captureScreen(page, 'practice-denied', [LANDSCAPE_PHONE, SMALL_PHONE, PHONE]);

  await clickButton(page, 'Read silently');
  await clickButton(page, 'Play');
  await expect(page.getByText('Read along')).toBeVisible();
  await captureScreen(page, 'practice-reading');
});

test('practice with a busy microphone', async ({ page }) => {
  await openApp(page, `${ODE_TO_JOY}?microphone=busy`);
  await clickButton(page, 'Play');
  await captureScreen(page, 'practice-busy');
});

test('practice with a missing score', async ({ page }) => {
  await openApp(page, '/practice/idea-deleted');
  await expect(page.getByText('This piece isn’t here')).toBeVisible();
  await captureScreen(page, 'practice-missing');
});
