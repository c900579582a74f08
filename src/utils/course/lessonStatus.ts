import { canOpenTier } from '../entitlement/accessPolicy';
import { isCompletedOrDeferred, isStarted } from './lessonProgress';
import type { LessonEntry, LessonStatus, PlayerLevel, ProgressByLessonId } from './types';

export interface CourseState {
  /** Every lesson, in course order. */
  lessons: readonly LessonEntry[];
  progressByLessonId: ProgressByLessonId;
  level: PlayerLevel;
  isPro: boolean;
}

/** The Pro lock comes first: it applies at every level, and to completed lessons too. */
export function getLessonStatus(lesson: LessonEntry, course: CourseState): LessonStatus {
  if (!canOpenTier(lesson.tier, course.isPro)) {
    return 'proLocked';
  }
  if (course.progressByLessonId[lesson.id]?.status === 'completed') {
    return 'completed';
  }
  return isUnlockedByOrder(lesson, course) ? 'available' : 'locked';
}

/** Returns the nearest earlier lesson that the order lock leaves open; null if `lesson` is open. */
export function findPrerequisiteLesson(
  lesson: LessonEntry,
  course: CourseState,
): LessonEntry | null {
  if (isUnlockedByOrder(lesson, course)) {
    return null;
  }
  const earlierLessons = course.lessons.filter(({ order }) => order < lesson.order).reverse();
  return earlierLessons.find((earlierLesson) => isUnlockedByOrder(earlierLesson, course)) ?? null;
}

export function countCompletedLessons(
  lessons: readonly LessonEntry[],
  progressByLessonId: ProgressByLessonId,
): number {
  return lessons.filter(({ id }) => progressByLessonId[id]?.status === 'completed').length;
}

/** A started lesson stays open when the player's level is lowered afterwards. */
function isUnlockedByOrder(lesson: LessonEntry, course: CourseState): boolean {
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
