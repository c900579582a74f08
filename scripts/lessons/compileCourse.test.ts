import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { writeTextFile } from '../support/files';
import { compileCourse } from './compileCourse';

const UNIT = { id: 'unit', title: 'Unit', description: 'Text', tier: 'free', lessons: ['scale'] };
const PLAIN_STEP = { title: 'Step', text: 'Text' };
const QUESTION = { choices: ['C', 'G'], answer: 'C', hint: 'Text', explanation: 'Text' };

let contentDirectory;

function writeContentFile(relativePath, text) {
  writeTextFile(path.join(contentDirectory, relativePath), text);
}

function writeLesson(secondStepFields, lessonId = 'scale') {
  const steps = [PLAIN_STEP, { ...PLAIN_STEP, ...secondStepFields }, PLAIN_STEP];
  const lesson = { title: 'Scale', durationMin: 5, steps, exercise: { score: 'tune', text: 'Go' } };
  writeContentFile(`lessons/${lessonId}.yaml`, stringify(lesson));
}

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'endpin-course-'));
  writeContentFile('course.yaml', stringify([UNIT]));
  writeContentFile('exercises/tune.abc', '%%tier free');
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

test('an example is compiled in its key, with fingerings', () => {
  writeLesson({ example: { abc: 'D, E, F,2 |', key: 'D', focus: 3 } });
  const { score, focusNoteIndex } = compileCourse(contentDirectory).lessons[0].steps[1].example;
  expect(score.notes[focusNoteIndex]).toMatchObject({ midi: 54, string: 'D', finger: 3 });
});

test.each([
  ['a misspelt field', { selfcheck: ['Text'] }, /steps\[1\].*selfcheck/],
  ['an unknown illustration', { illustration: 'violin' }, /steps\[1\]\.illustration/],
  ['a focus past the last note', { example: { abc: 'D,4 |', focus: 2 } }, /steps\[1\]: focus/],
  ['a wrong bar length', { example: { abc: 'D,4 | D,3 | D,4 |' } }, /steps\[1\]: bar 2/],
  ['an impossible fingering', { example: { abc: '!4!"_D:1"E,4 |' } }, /steps\[1\]: bar 1/],
  [
    'an answer that is not a choice',
    { question: { ...QUESTION, answer: 'D' } },
    /steps\[1\]\.question\.answer/,
  ],
  [
    'a question whose example has no description',
    { question: QUESTION, example: { abc: 'C,4 |' } },
    /steps\[1\]\.example\.description/,
  ],
])('%s fails with the file and the step', (_description, stepFields, expectedPattern) => {
  writeLesson(stepFields);
  expect(() => compileCourse(contentDirectory)).toThrow(
    new RegExp(`^content/lessons/scale.yaml: ${expectedPattern.source}`),
  );
});

test('a lesson that course.yaml does not list fails the build', () => {
  writeLesson({});
  writeLesson({}, 'unlisted');
  expect(() => compileCourse(contentDirectory)).toThrow('content/lessons/unlisted.yaml');
});

test('an exercise with another tier than its lesson fails the build', () => {
  writeLesson({});
  writeContentFile('exercises/tune.abc', '%%tier pro');
  expect(() => compileCourse(contentDirectory)).toThrow('content/exercises/tune.abc: %%tier');
});
