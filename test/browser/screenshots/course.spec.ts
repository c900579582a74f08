import { expect, test } from '@playwright/test';

import { completeFirstLessons, createTestProgress } from '../../support/records/lessons';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openApp } from '../support/openApp';

test('course on the first day', async ({ page }) => {
  await openApp(page, '/course');
  await expect(page.getByText('0 of 48 lessons')).toBeVisible();
  await captureScreen(page, 'course-first-day');
});

test('course in progress, then a Pro-locked unit', async ({ page }) => {
  await openApp(page, '/course', {
    seedStorage: ({ lessonProgress }) =>
      lessonProgress.save([
        ...completeFirstLessons(13),
        createTestProgress('third-finger', { bestScore: 0.72, attemptCount: 2, isDeferred: true }),
      ]),
  });
  await expect(page.getByText('13 of 48 lessons')).toBeVisible();
  await captureScreen(page, 'course-in-progress');

  await clickButton(page, /^Unit 3/);
  await clickButton(page, /^Unit 4/);
  await captureScreen(page, 'course-pro-locked');
});

test('course completed', async ({ page }) => {
  await openApp(page, '/course?subscription=pro', {
    seedStorage: ({ lessonProgress }) => lessonProgress.save(completeFirstLessons(48)),
  });
  await expect(page.getByText('48 of 48 lessons')).toBeVisible();
  await captureScreen(page, 'course-completed');
});
