import {
  listLessons,
  listUnitLessons,
  listUnits,
  loadLesson,
} from '@/services/catalog/lessonCatalog';
import { loadBundledScore } from '@/services/catalog/scoreCatalog';
import { listBars } from '@/utils/music/bars';

import { listFingeringConcepts, listNotationConcepts } from '../support/music/scoreConcepts';

const lessons = listLessons().map(loadLesson);

function listExampleConcepts(example) {
  if (!example) return [];
  const { score, showsStaff } = example;
  return [...listFingeringConcepts(score), ...(showsStaff ? listNotationConcepts(score) : [])];
}

/** Every step and exercise of the course in order, with the concepts that it teaches and uses. */
const pages = lessons.flatMap((lesson) => [
  ...lesson.steps.map((step) => ({
    name: `${lesson.id}: ${step.title}`,
    taughtConcepts: step.teaches,
    usedConcepts: listExampleConcepts(step.example),
  })),
  {
    name: `${lesson.id}: exercise`,
    taughtConcepts: [],
    usedConcepts: listExampleConcepts({
      score: loadBundledScore(lesson.exerciseScoreId),
      showsStaff: true,
    }),
  },
]);

test('the course has the eight units in order, and the first three are free', () => {
  expect(listUnits().map(({ title, tier }) => [title, tier])).toEqual([
    ['Open strings', 'free'],
    ['Bow direction & contact point', 'free'],
    ['First position', 'free'],
    ['Bass-clef reading', 'pro'],
    ['Fingerboard landmarks', 'pro'],
    ['Shifts', 'pro'],
    ['Sustained intonation', 'pro'],
    ['Tenor clef', 'pro'],
  ]);
});

test.each(listUnits())('unit $id has at least six lessons', ({ id }) => {
  expect(listUnitLessons(id).length).toBeGreaterThanOrEqual(6);
});

test('no concept is used before it is taught', () => {
  const knownConcepts = new Set();
  const violations = pages.flatMap(({ name, taughtConcepts, usedConcepts }) => {
    taughtConcepts.forEach((concept) => knownConcepts.add(concept));
    return usedConcepts
      .filter((concept) => !knownConcepts.has(concept))
      .map((concept) => `${name} uses ${concept}`);
  });
  expect(violations).toEqual([]);
});

test('a step that teaches a concept shows it in its example', () => {
  const violations = pages.flatMap(({ name, taughtConcepts, usedConcepts }) =>
    taughtConcepts
      .filter((concept) => !usedConcepts.includes(concept))
      .map((concept) => `${name} does not show ${concept}`),
  );
  expect(violations).toEqual([]);
});

test('every step has more than text', () => {
  const textOnlySteps = lessons
    .flatMap((lesson) => lesson.steps)
    .filter(
      (step) => !(step.illustration ?? step.bow ?? step.example ?? step.question ?? step.selfCheck),
    );
  expect(textOnlySteps).toEqual([]);
});

test.each(['bass-clef-reading', 'tenor-clef'])('every lesson of %s asks a question', (unitId) => {
  const lessonsWithoutQuestion = lessons.filter(
    (lesson) => lesson.unitId === unitId && !lesson.steps.some((step) => step.question),
  );
  expect(lessonsWithoutQuestion).toEqual([]);
});

test('exactly the sustained-intonation lessons use the sustained rule', () => {
  expect(listLessons().filter((lesson) => lesson.usesSustainedRule)).toEqual(
    listUnitLessons('sustained-intonation'),
  );
});

test.each(lessons)('the exercise of $id has at least eight bars', ({ exerciseScoreId }) => {
  expect(listBars(loadBundledScore(exerciseScoreId)).at(-1).number).toBeGreaterThanOrEqual(8);
});

test('no two exercises have the same melody', () => {
  const melodies = lessons.map(({ exerciseScoreId }) =>
    loadBundledScore(exerciseScoreId)
      .notes.map((note) => note.midi)
      .join(),
  );
  expect(new Set(melodies).size).toBe(lessons.length);
});

test('only the exercises before the bow hold have no bow signs', () => {
  const pluckedLessons = lessons.filter(({ exerciseScoreId }) =>
    loadBundledScore(exerciseScoreId).notes.every(({ bow }) => bow === 'none'),
  );
  expect(pluckedLessons.map(({ id }) => id)).toEqual(['first-notes', 'tuning-safely']);
});

test.each(['from-the-balcony', 'twin-voices', 'glass-bells'])(
  '%s stays in fourth position, as its lesson says',
  (scoreId) => {
    const positions = loadBundledScore(scoreId).notes.map(({ position }) => position);
    expect(new Set(positions)).toEqual(new Set(['4th']));
  },
);
