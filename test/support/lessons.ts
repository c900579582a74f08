import { createLessonProgress } from '@/utils/course/lessonProgress';
import type { CourseState } from '@/utils/course/lessonStatus';
import type { LessonEntry, LessonProgress, Tier } from '@/utils/course/types';

const UNIT_TIERS: Tier[] = ['free', 'free', 'pro'];
const LESSONS_PER_UNIT = 3;

/** Nine lessons with ids "1.1" to "3.3"; unit 3 is Pro. */
const TEST_LESSONS: LessonEntry[] = UNIT_TIERS.flatMap((tier, unitIndex) =>
  Array.from({ length: LESSONS_PER_UNIT }, (_, lessonIndex) => ({
    id: `${unitIndex + 1}.${lessonIndex + 1}`,
    unitId: `unit-${unitIndex + 1}`,
    order: unitIndex * LESSONS_PER_UNIT + lessonIndex + 1,
    numberInUnit: lessonIndex + 1,
    title: 'Test lesson',
    durationMin: 5,
    exerciseScoreId: 'test-score',
    exerciseText: 'Test exercise',
    usesSustainedRule: false,
    tier,
  })),
);

export function getTestLesson(lessonId: string): LessonEntry {
  return TEST_LESSONS.find(({ id }) => id === lessonId)!;
}

export function createTestProgress(
  lessonId: string,
  overrides: Partial<LessonProgress> = {},
): LessonProgress {
  const progress = createLessonProgress(lessonId, new Date('2027-01-01T10:00:00Z'));
  return { ...progress, status: 'inProgress', ...overrides };
}

export function createCompletedProgress(
  lessonId: string,
  overrides: Partial<LessonProgress> = {},
): LessonProgress {
  return createTestProgress(lessonId, {
    status: 'completed',
    bestScore: 0.9,
    attemptCount: 1,
    ...overrides,
  });
}

export function createTestCourse(
  progressRecords: LessonProgress[] = [],
  overrides: Partial<CourseState> = {},
): CourseState {
  return {
    lessons: TEST_LESSONS,
    progressByLessonId: Object.fromEntries(
      progressRecords.map((progress) => [progress.lessonId, progress]),
    ),
    level: 'new',
    isPro: false,
    ...overrides,
  };
}
