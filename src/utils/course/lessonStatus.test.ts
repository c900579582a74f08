import {
  createCompletedProgress,
  createTestCourse,
  createTestProgress,
  getTestLesson,
} from '../../../test/support/records/lessons';
import { findPrerequisiteLesson, getLessonStatus } from './lessonStatus';

function listLessonIds(course, status) {
  return course.lessons
    .filter((lesson) => getLessonStatus(lesson, course) === status)
    .map(({ id }) => id);
}

describe('the order lock', () => {
  test('opens only the first lesson to a new player', () => {
    expect(listLessonIds(createTestCourse(), 'available')).toEqual(['1.1']);
  });

  test('holds while the previous lesson is in progress', () => {
    const course = createTestCourse([createTestProgress('1.1', { attemptCount: 5 })]);
    expect(listLessonIds(course, 'available')).toEqual(['1.1']);
  });

  test('opens the lesson after a completed one', () => {
    const course = createTestCourse([createCompletedProgress('1.1')]);
    expect(listLessonIds(course, 'available')).toEqual(['1.2']);
  });

  test('opens the lesson after a deferred one', () => {
    const course = createTestCourse([createTestProgress('1.1', { isDeferred: true })]);
    expect(listLessonIds(course, 'available')).toEqual(['1.1', '1.2']);
  });

  test('opens the start of every unit to a returning player', () => {
    const course = createTestCourse([], { level: 'returning', isPro: true });
    expect(listLessonIds(course, 'available')).toEqual(['1.1', '2.1', '3.1']);
  });

  test('opens every lesson to an experienced player', () => {
    const course = createTestCourse([], { level: 'experienced', isPro: true });
    expect(listLessonIds(course, 'available')).toHaveLength(course.lessons.length);
  });

  test('keeps open a lesson that was started at a higher level', () => {
    const course = createTestCourse([createTestProgress('2.2')]);
    expect(listLessonIds(course, 'available')).toEqual(['1.1', '2.2']);
  });
});

describe('the Pro lock', () => {
  test.each(['new', 'returning', 'experienced'])('applies at level %s', (level) => {
    expect(listLessonIds(createTestCourse([], { level }), 'proLocked')).toEqual([
      '3.1',
      '3.2',
      '3.3',
    ]);
  });

  test('applies to a completed lesson after Pro expires', () => {
    const course = createTestCourse([createCompletedProgress('3.1')]);
    expect(getLessonStatus(getTestLesson('3.1'), course)).toBe('proLocked');
  });
});

describe('findPrerequisiteLesson', () => {
  const course = createTestCourse([createCompletedProgress('1.1')]);

  test('returns the nearest open lesson before a locked one', () => {
    expect(findPrerequisiteLesson(getTestLesson('2.3'), course).id).toBe('1.2');
  });

  test('returns null for an open lesson', () => {
    expect(findPrerequisiteLesson(getTestLesson('1.2'), course)).toBeNull();
  });
});
