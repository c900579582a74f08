import { subDays } from 'date-fns/subDays';

import { listLessons } from '@/services/catalog/lessonCatalog';
import type { PracticeSession } from '@/utils/assessment/types';
import { createLessonProgress } from '@/utils/course/lessonProgress';
import type { CourseState } from '@/utils/course/lessonStatus';
import type { LessonEntry, LessonProgress } from '@/utils/course/types';
import type { Tier } from '@/utils/music/types';
import { formatLocalDate } from '@/utils/time/localDate';

import { createTestSession } from './sessions';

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

/** Returns completed progress for the first lessons of the bundled course. */
export function completeFirstLessons(lessonCount: number): LessonProgress[] {
  return listLessons()
    .slice(0, lessonCount)
    .map(({ id }) => createCompletedProgress(id));
}

/** Returns one session of a bundled song for each of `dayCount` days, ending on `lastDate`. */
export function createSongSessions(dayCount: number, lastDate = new Date()): PracticeSession[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = subDays(lastDate, dayIndex);
    return createTestSession({
      scoreId: 'beethoven-ode-to-joy',
      scoreTitle: 'Ode to Joy',
      startedAt: date.toISOString(),
      localDate: formatLocalDate(date),
      pitchAccuracy: 0.86,
      timingAccuracy: 0.93,
    });
  });
}
