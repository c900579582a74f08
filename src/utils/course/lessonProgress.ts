import type { LessonProgress } from './types';

/** The lowest exercise score that completes a lesson. */
export const PASS_SCORE_PERCENT = 80;

/** Attempts after which "Move on for now" is offered, so that the pass mark blocks nobody. */
const MIN_ATTEMPT_COUNT_TO_DEFER = 2;

/** Absorbs floating-point error, such as 0.58 * 100 = 57.999…, before rounding down. */
const PERCENT_EPSILON = 1e-6;

/** Rounds down, so that a score below the pass mark is never displayed as the pass mark. */
export function convertScoreToPercent(exerciseScore: number): number {
  return Math.floor(exerciseScore * 100 + PERCENT_EPSILON);
}

export function isPassingScore(exerciseScore: number | null): boolean {
  return exerciseScore !== null && convertScoreToPercent(exerciseScore) >= PASS_SCORE_PERCENT;
}

export function createLessonProgress(lessonId: string, now: Date): LessonProgress {
  return {
    lessonId,
    status: 'notStarted',
    bestScore: null,
    attemptCount: 0,
    hasReadThrough: false,
    isDeferred: false,
    updatedAt: now.toISOString(),
  };
}

export function startLesson(progress: LessonProgress, now: Date): LessonProgress {
  const status = progress.status === 'completed' ? 'completed' : 'inProgress';
  return { ...progress, status, updatedAt: now.toISOString() };
}

/** `exerciseScore` is null for an attempt that reached the end but did not qualify for a score. */
export function recordAttempt(
  progress: LessonProgress,
  exerciseScore: number | null,
  now: Date,
): LessonProgress {
  const bestScore =
    exerciseScore === null ? progress.bestScore : Math.max(progress.bestScore ?? 0, exerciseScore);
  const nextProgress = {
    ...startLesson(progress, now),
    bestScore,
    attemptCount: progress.attemptCount + 1,
  };
  return isPassingScore(bestScore)
    ? { ...nextProgress, status: 'completed', isDeferred: false }
    : nextProgress;
}

export function recordReadThrough(progress: LessonProgress, now: Date): LessonProgress {
  return { ...startLesson(progress, now), hasReadThrough: true };
}

export function canDeferLesson(progress: LessonProgress | undefined): boolean {
  return (
    progress?.status === 'inProgress' &&
    (progress.attemptCount >= MIN_ATTEMPT_COUNT_TO_DEFER || progress.hasReadThrough)
  );
}

/** "Move on for now". Returns `progress` unchanged unless `canDeferLesson` allows it. */
export function deferLesson(progress: LessonProgress, now: Date): LessonProgress {
  return canDeferLesson(progress)
    ? { ...progress, isDeferred: true, updatedAt: now.toISOString() }
    : progress;
}

export function isCompletedOrDeferred(progress: LessonProgress | undefined): boolean {
  return progress !== undefined && (progress.status === 'completed' || progress.isDeferred);
}

/** An unfinished lesson reopens where it was left, or at its exercise once that has been tried. */
export function getInitialPageIndex(
  progress: LessonProgress | undefined,
  stepCount: number,
): number {
  if (progress?.status !== 'inProgress') {
    return 0;
  }
  const { attemptCount, hasReadThrough, pageIndex = 0 } = progress;
  return attemptCount > 0 || hasReadThrough ? stepCount : Math.min(pageIndex, stepCount);
}

export function isStarted(progress: LessonProgress | undefined): progress is LessonProgress {
  return progress !== undefined && progress.status !== 'notStarted';
}
