import * as fc from 'fast-check';

import {
  canDeferLesson,
  convertScoreToPercent,
  createLessonProgress,
  deferLesson,
  getInitialPageIndex,
  recordAttempt,
  recordReadThrough,
  startLesson,
} from './lessonProgress';

const NOW = new Date('2027-01-08T18:00:00Z');
const INITIAL_PROGRESS = createLessonProgress('first-finger', NOW);

function recordAttempts(exerciseScores) {
  return exerciseScores.reduce(
    (progress, exerciseScore) => recordAttempt(progress, exerciseScore, NOW),
    INITIAL_PROGRESS,
  );
}

describe('recordAttempt', () => {
  test.each([
    [0.79, 'inProgress'],
    [0.799, 'inProgress'],
    [0.8, 'completed'],
    [0.7 + 0.1, 'completed'],
    [0.85, 'completed'],
  ])('a score of %f gives the status %s', (exerciseScore, expectedStatus) => {
    expect(recordAttempts([exerciseScore]).status).toBe(expectedStatus);
  });

  test('a lower later score keeps the best score and the completion', () => {
    expect(recordAttempts([0.92, 0.4])).toMatchObject({ status: 'completed', bestScore: 0.92 });
  });

  test('an unscored attempt is counted but sets no best score', () => {
    expect(recordAttempts([null])).toMatchObject({ attemptCount: 1, bestScore: null });
  });

  test('the best score is the maximum of any sequence of scores', () => {
    const scoreSequences = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(scoreSequences, (exerciseScores) => {
        expect(recordAttempts(exerciseScores).bestScore).toBe(Math.max(...exerciseScores));
      }),
      { seed: 1 },
    );
  });

  test('completing a deferred lesson clears the deferral', () => {
    const deferredProgress = deferLesson(recordAttempts([0.5, 0.6]), NOW);
    expect(recordAttempt(deferredProgress, 0.9, NOW).isDeferred).toBe(false);
  });
});

describe('deferring', () => {
  test('is refused after one attempt', () => {
    expect(deferLesson(recordAttempts([0.5]), NOW).isDeferred).toBe(false);
  });

  test('leaves the lesson in progress after two attempts', () => {
    expect(deferLesson(recordAttempts([0.5, null]), NOW)).toMatchObject({
      status: 'inProgress',
      isDeferred: true,
    });
  });

  test('is offered after a silent read-through', () => {
    expect(canDeferLesson(recordReadThrough(INITIAL_PROGRESS, NOW))).toBe(true);
  });

  test('is not offered for a completed lesson', () => {
    expect(canDeferLesson(recordAttempts([0.5, 0.9]))).toBe(false);
  });
});

test('reopening a completed lesson keeps it completed', () => {
  expect(startLesson(recordAttempts([0.9]), NOW).status).toBe('completed');
});

test.each([
  [0.796, 79],
  [0.58, 58],
  [1, 100],
])('a score of %f is displayed as %i percent', (exerciseScore, expectedPercent) => {
  expect(convertScoreToPercent(exerciseScore)).toBe(expectedPercent);
});

test.each([
  ['a completed lesson', { status: 'completed', pageIndex: 2 }, 0],
  ['an attempted lesson', { status: 'inProgress', pageIndex: 2, attemptCount: 1 }, 5],
  ['a lesson that an update shortened', { status: 'inProgress', pageIndex: 7 }, 5],
])('%s with %j and five steps opens at page index %i', (_, fields, expectedIndex) => {
  expect(getInitialPageIndex({ ...INITIAL_PROGRESS, ...fields }, 5)).toBe(expectedIndex);
});
