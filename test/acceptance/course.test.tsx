import { screen } from '@testing-library/react-native';

import { findLesson, loadExerciseScore } from '@/services/catalog/lessonCatalog';

import { completeFirstLessons } from '../support/records/lessons';
import { layOutNotation } from '../support/screens/notation';
import { startPerformance } from '../support/screens/practiceScreen';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

/** The first lesson of the First position unit. Its exercise has 20 notes. */
const lesson = findLesson('first-finger');

/** Goes from Home to the exercise and plays it in time, with its first notes 30 cents flat. */
async function performExercise(flatNoteCount) {
  const app = await renderApp('/', {
    seedStorage: ({ lessonProgress }) =>
      lessonProgress.save(completeFirstLessons(lesson.order - 1)),
  });
  await pressButton('Continue');
  await pressButton('To exercise');
  await pressButton('Start exercise');
  layOutNotation();
  const performance = await startPerformance(app.audio, loadExerciseScore(lesson), {
    getDeviation: (noteIndex) => ({ centsOff: noteIndex < flatNoteCount ? -30 : 0 }),
  });
  await performance.advanceToEnd();
  await advanceTime(0);
  return app;
}

test('check 11: a First position exercise at 85% completes its lesson, and Home suggests the next', async () => {
  const app = await performExercise(6);
  expect(screen.getByText('You scored 85%.')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByText('Third finger on the D string')).toBeOnTheScreen();

  await app.relaunch('/course');
  expect(
    screen.getByRole('button', { name: 'First finger, Completed · best 85%' }),
  ).toBeOnTheScreen();
});

test('an exercise one note short of 80% leaves the next lesson locked', async () => {
  const app = await performExercise(9);
  expect(screen.getByText('You scored 77%.')).toBeOnTheScreen();

  await app.relaunch('/course');
  expect(
    screen.getByRole('button', { name: 'Third finger on the D string, Opens after lesson 1' }),
  ).toBeOnTheScreen();
});
