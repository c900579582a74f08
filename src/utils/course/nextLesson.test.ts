import {
  createCompletedProgress,
  createTestCourse,
  createTestProgress,
} from '../../../test/support/records/lessons';
import { findNextLesson } from './nextLesson';

const FREE_LESSON_IDS = ['1.1', '1.2', '1.3', '2.1', '2.2', '2.3'];
const PRO_LESSON_IDS = ['3.1', '3.2', '3.3'];

function completeLessons(lessonIds) {
  return lessonIds.map((lessonId) => createCompletedProgress(lessonId));
}

test('suggests the first lesson on the first day', () => {
  expect(findNextLesson(createTestCourse()).id).toBe('1.1');
});

test('suggests the lesson in progress', () => {
  const course = createTestCourse([createTestProgress('2.1')], { level: 'returning' });
  expect(findNextLesson(course).id).toBe('2.1');
});

test('continues after the latest lesson when earlier units were skipped', () => {
  const course = createTestCourse(completeLessons(['2.1']), { level: 'returning' });
  expect(findNextLesson(course).id).toBe('2.2');
});

test('skips completed lessons after an early one is replayed', () => {
  const course = createTestCourse([
    createCompletedProgress('1.1', { updatedAt: '2027-02-01T10:00:00.000Z' }),
    ...completeLessons(['1.2', '1.3']),
  ]);
  expect(findNextLesson(course).id).toBe('2.1');
});

test('skips a deferred lesson', () => {
  const course = createTestCourse([createTestProgress('1.1', { isDeferred: true })]);
  expect(findNextLesson(course).id).toBe('1.2');
});

test('prefers a deferred lesson to a Pro-locked one', () => {
  const course = createTestCourse([
    createTestProgress('1.1', { isDeferred: true }),
    ...completeLessons(FREE_LESSON_IDS.slice(1)),
  ]);
  expect(findNextLesson(course).id).toBe('1.1');
});

test('suggests the first Pro lesson once the free lessons are completed', () => {
  expect(findNextLesson(createTestCourse(completeLessons(FREE_LESSON_IDS))).id).toBe('3.1');
});

test('returns null once every lesson is completed', () => {
  const course = createTestCourse(completeLessons([...FREE_LESSON_IDS, ...PRO_LESSON_IDS]));
  expect(findNextLesson(course)).toBeNull();
});
