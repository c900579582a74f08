import { screen } from '@testing-library/react-native';

import { completeFirstLessons, createCompletedProgress } from '../support/records/lessons';
import { pressButton, renderApp } from '../support/screens/renderApp';

function renderCourse(progressRecords) {
  return renderApp('/course', {
    seedStorage: ({ lessonProgress }) => lessonProgress.save(progressRecords),
  });
}

test('the current unit lists completed, free and locked lessons', async () => {
  await renderCourse(completeFirstLessons(13));
  for (const name of [
    'First finger, Completed · best 90%',
    'Third finger on the D string, Free · 6 min',
    'Fourth finger and the octave, Opens after lesson 2',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('a free lesson opens', async () => {
  const app = await renderCourse([]);
  await pressButton(/^Sit, pluck and count/);
  expect(app.getPathname()).toBe('/lesson/first-notes');
});

test('a Pro lesson opens the Paywall, which will return to it', async () => {
  const app = await renderCourse([]);
  await pressButton('Unit 4, Bass-clef reading, Pro');
  await pressButton(/^Lines and spaces, Pro/);
  expect([app.getPathname(), app.getSearchParams().next]).toEqual([
    '/paywall',
    '/lesson/lines-and-spaces',
  ]);
});

test('a Pro lesson keeps its best score after Pro expires', async () => {
  await renderCourse([createCompletedProgress('lines-and-spaces')]);
  await pressButton(/^Unit 4/);
  expect(screen.getByText('Pro · best 90%')).toBeOnTheScreen();
});

describe.each(['/lesson/third-finger', '/practice/over-the-hill'])('a deep link to %s', (url) => {
  test('is stopped by the order lock, which leads to the open lesson', async () => {
    const app = await renderApp(url);
    await pressButton('Go to that lesson');
    expect(app.getPathname()).toBe('/lesson/first-notes');
  });

  test('records no progress while locked', async () => {
    const app = await renderApp(url);
    expect(await app.repositories.lessonProgress.load()).toBeNull();
  });

  test('passes the order lock for an experienced player', async () => {
    await renderApp(url, { prefs: { level: 'experienced' } });
    expect(screen.getByRole('button', { name: /^(Next|Play)$/ })).toBeOnTheScreen();
  });
});

test.each(['/lesson/lines-and-spaces', '/practice/stepping-stones'])(
  'a deep link to %s is stopped by the Pro lock for an experienced player',
  async (url) => {
    const app = await renderApp(url, { prefs: { level: 'experienced' } });
    expect(app.getPathname()).toBe('/paywall');
  },
);
