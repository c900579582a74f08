import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listLessons, loadExerciseScore } from '@/services/catalog/lessonCatalog';

import { completeFirstLessons } from '../support/records/lessons';
import { createPlayedSession, SESSION_ID } from '../support/records/summary';
import { pressButton, renderApp } from '../support/screens/renderApp';

const LESSONS = listLessons();
const FREE_LESSON_COUNT = LESSONS.filter(({ tier }) => tier === 'free').length;

/** Goes from Home through Progress to the summary of the last completed lesson. */
async function openLessonSummary(completedCount, outcomes = {}) {
  const score = loadExerciseScore(LESSONS[completedCount - 1]);
  const app = await renderApp('/', {
    async seedStorage({ lessonProgress, sessions }) {
      await lessonProgress.save(completeFirstLessons(completedCount));
      await sessions.saveSessions([createPlayedSession(score, outcomes)]);
    },
  });
  await pressButton(/Your progress$/);
  await pressButton(new RegExp(`^${score.title}`));
  return app;
}

test('the summary of a completed lesson leads to the next lesson', async () => {
  const app = await openLessonSummary(1);

  await pressButton('Next lesson');

  expect(app.getPathname()).toBe(`/lesson/${LESSONS[1].id}`);
});

test('the summary of a completed lesson has no second primary action', async () => {
  await openLessonSummary(1, { 0: { onsetErrorMs: 130 } });

  expect(screen.queryByText('Practise these notes')).toBeNull();
});

test.each([
  ['the repeated exercise', 1, ['Play again']],
  ['the next lesson’s exercise', 1, ['Next lesson', 'To exercise', 'Start exercise']],
  ['the Paywall before the first Pro lesson', FREE_LESSON_COUNT, ['Next lesson']],
])('closing %s returns to where the summary was opened', async (_, completedCount, buttonNames) => {
  const app = await openLessonSummary(completedCount);
  for (const name of buttonNames) {
    await pressButton(name);
  }

  await pressButton('Close');

  expect(app.getPathname()).toBe('/progress');
});

test('the summary of the last lesson leads to Home with nothing beneath it', async () => {
  await openLessonSummary(LESSONS.length);

  await pressButton('Go to Home');

  expect(router.canGoBack()).toBe(false);
});

test('going back from the tuner returns to the summary that opened it', async () => {
  const { notes } = loadExerciseScore(LESSONS[0]);
  const app = await openLessonSummary(
    1,
    notes.map(() => ({ centsOff: -21 })),
  );
  await pressButton('Open tuner');

  await pressButton('Back');

  expect(app.getPathname()).toBe(`/summary/${SESSION_ID}`);
});

test('a double tap on Back goes back one screen', async () => {
  const app = await renderApp('/');
  await pressButton('Settings');
  await pressButton('Terms of use');
  const backButton = screen.getByRole('button', { name: 'Back' });

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(app.getPathname()).toBe('/settings');
});
