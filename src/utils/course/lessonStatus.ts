import { isCompletedOrDeferred, isStarted } from './lessonProgress';
import type { Lesson, LessonStatus, PlayerLevel, ProgressByLessonId } from './types';

export interface CourseState {
  /** Every lesson, in course order. */
  lessons: readonly Lesson[];
  progressByLessonId: ProgressByLessonId;
  level: PlayerLevel;
  isPro: boolean;
}

/** The Pro lock comes first: it applies at every level, and to completed lessons too. */
export function getLessonStatus(lesson: Lesson, course: CourseState): LessonStatus {
  if (lesson.tier === 'pro' && !course.isPro) {
    return 'proLocked';
  }
  if (course.progressByLessonId[lesson.id]?.status === 'completed') {
    return 'completed';
  }
  return isUnlockedByOrder(lesson, course) ? 'available' : 'locked';
}

/** Returns the nearest earlier lesson that the order lock leaves open; null if `lesson` is open. */
export function findPrerequisiteLesson(lesson: Lesson, course: CourseState): Lesson | null {
  if (isUnlockedByOrder(lesson, course)) {
    return null;
  }
  const earlierLessons = course.lessons.filter(({ order }) => order < lesson.order).reverse();
  return earlierLessons.find((earlierLesson) => isUnlockedByOrder(earlierLesson, course)) ?? null;
}

export function countCompletedLessons(
  lessons: readonly Lesson[],
  progressByLessonId: ProgressByLessonId,
): number {
  return lessons.filter(({ id }) => progressByLessonId[id]?.status === 'completed').length;
}

/** A started lesson stays open when the player's level is lowered afterwards. */
function isUnlockedByOrder(lesson: Lesson, course: CourseState): boolean {
  const { lessons, level, progressByLessonId } = course;
  const previousLesson = lessons.find(({ order }) => order === lesson.order - 1);
  return (
    previousLesson === undefined ||
    level === 'experienced' ||
    (level === 'returning' && lesson.numberInUnit === 1) ||
    isStarted(progressByLessonId[lesson.id]) ||
    isCompletedOrDeferred(progressByLessonId[previousLesson.id])
  );
}
