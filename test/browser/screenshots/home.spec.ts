import { expect, test } from '@playwright/test';

import { completeFirstLessons, createSongSessions } from '../../support/records/lessons';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

const STATES = [
  { name: 'first-day', completedCount: 0, streakDayCount: 0, text: 'Start with open strings' },
  { name: 'in-progress', completedCount: 13, streakDayCount: 4, text: 'Last practised' },
  { name: 'pro-locked', completedCount: 18, streakDayCount: 21, text: 'Unlock with Pro' },
  { name: 'course-completed', completedCount: 48, streakDayCount: 120, text: 'Course completed' },
];

for (const { name, completedCount, streakDayCount, text } of STATES) {
  test(`home: ${name}`, async ({ page }) => {
    await openApp(page, '/', {
      async seedStorage({ lessonProgress, sessions }) {
        await lessonProgress.save(completeFirstLessons(completedCount));
        await sessions.saveSessions(createSongSessions(streakDayCount));
      },
    });
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `home-${name}`);
  });
}
