import { screen } from '@testing-library/react-native';

import { loadBundledScore } from '@/services/catalog/scoreCatalog';

import { layOutNotation } from '../support/screens/notation';
import { selectMode, startPerformance } from '../support/screens/practiceScreen';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

/** Eight bars of 1.5 s each. */
const EXERCISE = { ...loadBundledScore('first-steps'), tempo: 160 };
const READ_THROUGH_MS = 15_000;

async function renderExercise(query = '') {
  const app = await renderApp(`/practice/${EXERCISE.id}?tempo=${EXERCISE.tempo}${query}`);
  layOutNotation();
  await advanceTime(0);
  return app;
}

async function playBars({ audio }, fromBar, toBar) {
  await (await startPerformance(audio, EXERCISE, { range: { fromBar, toBar } })).advanceToEnd();
}

async function readToEnd() {
  await selectMode(/^Read silently/);
  await pressButton('Play');
  await advanceTime(READ_THROUGH_MS);
}

function loadProgress({ repositories }) {
  return repositories.lessonProgress.load();
}

test('a paused and resumed exercise completes its lesson in one attempt', async () => {
  const app = await renderExercise();
  await playBars(app, 1, 2);
  await pressButton('Pause');

  await playBars(app, 3, 8);

  expect(await loadProgress(app)).toMatchObject([{ status: 'completed', attemptCount: 1 }]);
});

test('a perfect run from bar 2 is no attempt at the lesson', async () => {
  const app = await renderExercise();
  await pressButton(/^Bar 2:/);

  await playBars(app, 2, 8);

  expect(await loadProgress(app)).toBeNull();
});

test('a perfect loop over some bars is no attempt at the lesson', async () => {
  const app = await renderExercise('&fromBar=1&toBar=2');

  await playBars(app, 1, 2);

  expect(await loadProgress(app)).toBeNull();
});

test('reading the exercise through offers to move on', async () => {
  await renderExercise();

  await readToEnd();

  expect(screen.getByRole('button', { name: 'Move on for now' })).toBeOnTheScreen();
});

test('reading from bar 2 is no read-through', async () => {
  const app = await renderExercise();
  await pressButton(/^Bar 2:/);

  await readToEnd();

  expect(await loadProgress(app)).toBeNull();
});

test('the options repeat the lesson’s instructions', async () => {
  await renderExercise();

  await pressButton('Practice options');

  expect(screen.getByText(/^You will hear four clicks/)).toBeOnTheScreen();
});
