import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { installFakeAppState } from '../support/fakes/fakeAppState';
import { saveTestIdeas } from '../support/records/ideas';
import { completeFirstLessons, createSongSessions } from '../support/records/lessons';
import { createTestSession } from '../support/records/sessions';
import { pressButton, renderApp } from '../support/screens/renderApp';

function renderWithCompletedLessons(lessonCount) {
  return renderApp('/', {
    seedStorage: ({ lessonProgress }) => lessonProgress.save(completeFirstLessons(lessonCount)),
  });
}

function renderWithSessions(practiceSessions) {
  return renderApp('/', { seedStorage: ({ sessions }) => sessions.saveSessions(practiceSessions) });
}

test('on the first day, "Start with open strings" opens the first lesson', async () => {
  const app = await renderApp('/');
  expect(screen.getByText('Start with open strings')).toBeOnTheScreen();
  await pressButton('Start lesson');
  expect(app.getPathname()).toBe('/lesson/first-notes');
});

test('a lesson that was opened and closed is offered to continue', async () => {
  await renderApp('/');
  await pressButton('Start lesson');
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('after the free units, the next lesson leads to the Paywall', async () => {
  const app = await renderWithCompletedLessons(18);
  await pressButton('Unlock with Pro');
  expect(app.getPathname()).toBe('/paywall');
});

test('a completed course points to the songbook', async () => {
  const app = await renderWithCompletedLessons(48);
  await pressButton('Choose a piece');
  expect(app.getPathname()).toBe('/songbook');
});

test('the streak counts consecutive days', async () => {
  await renderWithSessions(createSongSessions(4));
  expect(screen.getByText('4-day streak')).toBeOnTheScreen();
});

test('the streak ends when the app returns to the foreground after a missed day', async () => {
  const appState = installFakeAppState();
  await renderWithSessions(createSongSessions(4));
  await appState.setStatus('background');
  jest.setSystemTime(Date.now() + 3 * millisecondsInDay);
  await appState.setStatus('active');
  expect(screen.getByText('Start a streak')).toBeOnTheScreen();
});

test('the last song opens in Practice', async () => {
  const app = await renderWithSessions(createSongSessions(1));
  await pressButton('Ode to Joy, Pitch 86% · Timing 93%');
  expect(app.getPathname()).toBe('/practice/beethoven-ode-to-joy');
});

test('a renamed idea is shown under its current title', async () => {
  await renderApp('/', {
    async seedStorage(repositories) {
      await saveTestIdeas(repositories, [{ title: 'New title' }]);
      await repositories.sessions.saveSessions([
        createTestSession({ scoreId: 'idea-1', scoreKind: 'idea', scoreTitle: 'Old title' }),
      ]);
    },
  });
  expect(screen.getByText('New title')).toBeOnTheScreen();
});

test('a deleted idea is not offered', async () => {
  await renderWithSessions([createTestSession({ scoreId: 'idea-1', scoreKind: 'idea' })]);
  expect(screen.getByText('Find a piece to play')).toBeOnTheScreen();
});

test.each([
  [/^Tune up/, '/tuner'],
  [/^Import, 3 of 3 left/, '/ideas'],
  [/Your progress$/, '/progress'],
  ['Settings', '/settings'],
])('the button %s opens %s', async (name, expectedPathname) => {
  const app = await renderApp('/');
  await pressButton(name);
  expect(app.getPathname()).toBe(expectedPathname);
});
