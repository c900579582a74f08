import type { SessionSummary } from '../assessment/types';
import type { LessonProgress } from '../course/types';
import type { Score } from '../music/types';
import type { UserPrefs } from '../prefs/userPrefs';

/** On a new phone the local prefs have no `updatedAt`, so the backup's apply. */
export function mergePrefs(local: UserPrefs, restored: UserPrefs): UserPrefs {
  return (local.updatedAt ?? '') > (restored.updatedAt ?? '') ? local : restored;
}

export function mergeIdeas<Idea extends { updatedAt: string }>(local: Idea, restored: Idea): Idea {
  return restored.updatedAt > local.updatedAt ? restored : local;
}

export function mergeDrills(local: Score, restored: Score): Score {
  return restored.createdAt > local.createdAt ? restored : local;
}

/**
 * A session changes only by being resumed, so the longer copy is the newer one. An equal copy is
 * written again, because iOS can return a value from its memory cache that never reached the disk.
 */
export function shouldRestoreSession(
  restored: SessionSummary,
  local: SessionSummary | null,
): boolean {
  return local === null || restored.durationSec >= local.durationSec;
}

export function mergeLessonProgress(
  local: LessonProgress[],
  restored: LessonProgress[],
): LessonProgress[] {
  const progressByLessonId = new Map(local.map((progress) => [progress.lessonId, progress]));
  for (const progress of restored) {
    const localProgress = progressByLessonId.get(progress.lessonId);
    progressByLessonId.set(
      progress.lessonId,
      localProgress ? mergeLesson(localProgress, progress) : progress,
    );
  }
  return [...progressByLessonId.values()];
}

/** Opening a lesson on a new phone must not undo having completed it on the old one. */
function mergeLesson(local: LessonProgress, restored: LessonProgress): LessonProgress {
  const newer = restored.updatedAt >= local.updatedAt ? restored : local;
  const isCompleted = local.status === 'completed' || restored.status === 'completed';
  const scores = [local.bestScore, restored.bestScore].filter((score) => score !== null);
  return {
    ...newer,
    status: isCompleted ? 'completed' : newer.status,
    bestScore: scores.length > 0 ? Math.max(...scores) : null,
    attemptCount: Math.max(local.attemptCount, restored.attemptCount),
    hasReadThrough: local.hasReadThrough || restored.hasReadThrough,
    isDeferred: !isCompleted && (local.isDeferred || restored.isDeferred),
  };
}
