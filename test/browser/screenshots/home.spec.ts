import { expect, test } from '@playwright/test';

import { saveTestIdeas } from '../../support/records/ideas';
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

test('home: a last song with a long title', async ({ page }) => {
  const title = 'String Quartet No. 2 in D major, third movement: Notturno (Andante), cello part';
  await openApp(page, '/', {
    async seedStorage(repositories) {
      await saveTestIdeas(repositories, [{ title }]);
      await repositories.sessions.saveSessions(
        createSongSessions(1).map((session) => ({ ...session, scoreId: 'idea-1' })),
      );
    },
  });
  await page.getByText(title).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-long-title');
});
