import { expect, type Page, test } from '@playwright/test';

import { createTestProgress } from '../../support/records/lessons';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

async function openStep(page: Page, url: string, stepNumber: number) {
  await openApp(page, url, { prefs: { level: 'experienced' } });
  for (let count = 1; count < stepNumber; count += 1) {
    await clickButton(page, 'Next');
  }
  await expect(page.getByText(`Step ${stepNumber} of`)).toBeVisible();
}

test('lesson: first step', async ({ page }) => {
  await openStep(page, '/lesson/first-notes', 1);
  await captureScreen(page, 'lesson-first-step');
});

test('lesson: illustration and self-check', async ({ page }) => {
  await openStep(page, '/lesson/first-notes', 3);
  await captureScreen(page, 'lesson-posture');
});

test('lesson: bow diagram', async ({ page }) => {
  await openStep(page, '/lesson/contact-point', 2);
  await captureScreen(page, 'lesson-bow');
});

test('lesson: example and "Try it"', async ({ page }) => {
  await openStep(page, '/lesson/third-finger?microphone=146.8', 2);
  await captureScreen(page, 'lesson-example');

  await clickButton(page, 'Try it');
  await expect(page.getByText('D is in tune')).toBeVisible();
  await captureScreen(page, 'lesson-try-it');
});

test('lesson: microphone denied', async ({ page }) => {
  await openStep(page, '/lesson/third-finger?microphone=denied', 2);
  await clickButton(page, 'Try it');
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await captureScreen(page, 'lesson-microphone-denied');
});

test('lesson: output busy', async ({ page }) => {
  await openStep(page, '/lesson/third-finger?microphone=busy', 2);
  await clickButton(page, 'Hear it');
  await expect(page.getByText('Couldn’t play the notes')).toBeVisible();
  await captureScreen(page, 'lesson-output-busy');
});

test('lesson: question', async ({ page }) => {
  await openStep(page, '/lesson/open-strings-on-the-staff', 3);
  await page.getByRole('radio', { name: 'G' }).click();
  await captureScreen(page, 'lesson-question-wrong');

  await page.getByRole('radio', { name: 'D' }).click();
  await captureScreen(page, 'lesson-question-right');
});

test('lesson: exercise after two attempts', async ({ page }) => {
  await openApp(page, '/lesson/third-finger', {
    seedStorage: ({ lessonProgress }) =>
      lessonProgress.save([
        createTestProgress('third-finger', { bestScore: 0.72, attemptCount: 2 }),
      ]),
  });
  await expect(page.getByText('Move on for now')).toBeVisible();
  await captureScreen(page, 'lesson-exercise');
});

test('lesson: completed in the summary', async ({ page }) => {
  await openApp(page, '/practice/first-steps?tempo=120&microphone=cello');
  await clickButton(page, 'Play');
  await expect(page.getByText('Lesson completed')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'lesson-completed');
});

test('lesson: locked', async ({ page }) => {
  await openApp(page, '/lesson/third-finger');
  await expect(page.getByText('An earlier lesson comes first')).toBeVisible();
  await captureScreen(page, 'lesson-locked');
});
