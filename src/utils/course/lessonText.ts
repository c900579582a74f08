import { convertScoreToPercent, isStarted } from './lessonProgress';
import type { LessonEntry, LessonProgress, LessonStatus, Unit } from './types';

/** Returns the line under a lesson's title, such as "Completed · best 92%". */
export function formatStatusLine(
  lesson: LessonEntry,
  unit: Unit,
  status: LessonStatus,
  progress: LessonProgress | undefined,
): string {
  const bestScore = progress?.bestScore ?? null;
  const detail =
    bestScore === null ? `${lesson.durationMin} min` : `best ${convertScoreToPercent(bestScore)}%`;
  switch (status) {
    case 'completed':
      return `Completed · ${detail}`;
    case 'proLocked':
      return `Pro · ${detail}`;
    case 'locked':
      return lesson.numberInUnit === 1
        ? `Opens after unit ${unit.order - 1}`
        : `Opens after lesson ${lesson.numberInUnit - 1}`;
    case 'available':
      if (isStarted(progress)) {
        return `In progress · ${detail}`;
      }
      return lesson.tier === 'free' ? `Free · ${detail}` : detail;
  }
}

/** Gives the attempt's score and the best one, or how the score is made while there is neither. */
export function formatScoreSummary(
  lesson: LessonEntry,
  progress: LessonProgress | undefined,
  attemptScore: number | null,
): string {
  const bestScore = progress?.bestScore ?? attemptScore;
  if (bestScore === null) {
    const criteria = lesson.usesSustainedRule
      ? 'Only pitch counts'
      : 'Pitch and timing count equally';
    return `Play it through with the metronome. ${criteria}.`;
  }
  const bestPercent = convertScoreToPercent(bestScore);
  if (attemptScore === null) {
    return `Your best is ${bestPercent}%.`;
  }
  const attemptPercent = convertScoreToPercent(attemptScore);
  return attemptPercent < bestPercent
    ? `You scored ${attemptPercent}%. Your best is ${bestPercent}%.`
    : `You scored ${attemptPercent}%.`;
}
