import { isCompletedOrDeferred, isStarted } from './lessonProgress';
import { getLessonStatus, type CourseState } from './lessonStatus';
import type { LessonEntry } from './types';

/**
 * Returns the lesson to suggest, or null when every lesson is completed. The search runs from the
 * most recently updated lesson to the end of the course, then over skipped lessons, then over
 * deferred ones. A Pro-locked lesson is returned only when no other lesson is available.
 */
export function findNextLesson(course: CourseState): LessonEntry | null {
  const { lessons, progressByLessonId } = course;
  const startIndex = findLatestLessonIndex(course);
  const rotatedLessons = [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)];
  const candidates = [
    ...rotatedLessons.filter(({ id }) => !isCompletedOrDeferred(progressByLessonId[id])),
    ...lessons.filter(({ id }) => progressByLessonId[id]?.isDeferred),
  ];
  return (
    candidates.find((lesson) => getLessonStatus(lesson, course) === 'available') ??
    candidates.find((lesson) => getLessonStatus(lesson, course) === 'proLocked') ??
    null
  );
}

export function hasStartedCourse({ lessons, progressByLessonId }: CourseState): boolean {
  return lessons.some(({ id }) => isStarted(progressByLessonId[id]));
}

/** Returns 0 when no lesson is started. */
function findLatestLessonIndex({ lessons, progressByLessonId }: CourseState): number {
  const updateTimesMs = lessons.map(({ id }) => {
    const progress = progressByLessonId[id];
    return isStarted(progress) ? Date.parse(progress.updatedAt) : -Infinity;
  });
  return updateTimesMs.indexOf(Math.max(...updateTimesMs));
}
