import { expect, test } from '@playwright/test';

import {
  captureScreen,
  LANDSCAPE_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
} from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

const STATES = [
  { name: 'peg-down', microphone: '66.94', text: 'Turn peg down' },
  { name: 'peg-up', microphone: '214', text: 'Turn peg up' },
  { name: 'check-peg', microphone: '214', text: 'Check the peg' },
  { name: 'fine-tuner', microphone: '145.82', text: 'Use fine tuner' },
  { name: 'in-tune', microphone: '98', text: 'In tune' },
  { name: 'unclear', microphone: '20', text: 'Listening unclear' },
  { name: 'too-quiet', microphone: 'silent', text: 'Play a string' },
  { name: 'denied', microphone: 'denied', text: 'The microphone is off' },
  { name: 'busy', microphone: 'busy', text: 'The microphone is busy' },
  { name: 'interrupted', microphone: 'interrupted', text: 'Listening paused' },
];

for (const { name, microphone, text } of STATES) {
  test(`tuner: ${name}`, async ({ page }) => {
    await openApp(page, `/tuner?microphone=${microphone}`);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `tuner-${name}`);
  });
}

test('tuner: starting', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
  });
  await openApp(page, '/tuner');
  await expect(page.getByText('Starting the microphone')).toBeVisible();
  await captureScreen(page, 'tuner-starting');
});

test('tuner: an unknown string that is too tight', async ({ page }) => {
  await openApp(page, '/tuner?microphone=170');
  await expect(page.getByText('Which string?')).toBeVisible();
  await captureScreen(page, 'tuner-question', [LANDSCAPE_PHONE, TABLET, SMALL_PHONE, PHONE]);

  await clickButton(page, 'D string');
  await expect(page.getByText('too tight')).toBeVisible();
  await captureScreen(page, 'tuner-too-tight');
});

test('tuner: the reference tone, opened from another screen', async ({ page }) => {
  await openApp(page, '/tune?microphone=silent', { prefs: { a4Hz: 450 } });
  await expect(page.getByText('Play a string')).toBeVisible();
  await captureScreen(page, 'tuner-high-reference');

  await clickButton(page, 'Hear A');
  await captureScreen(page, 'tuner-reference-tone', [PHONE]);
});
