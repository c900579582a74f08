import type { Lesson, LessonEntry, Unit } from '@/utils/course/types';
import type { Score } from '@/utils/music/types';

import {
  requireLessonEntries,
  requireStepsByLessonId,
  requireUnits,
} from '../../../content/generated/lessons';
import { loadBundledScore } from './scoreCatalog';

export function listUnits(): readonly Unit[] {
  return requireUnits();
}

/** Lists every lesson in course order, without loading its steps. */
export function listLessons(): readonly LessonEntry[] {
  return requireLessonEntries();
}

export function listUnitLessons(unitId: string): LessonEntry[] {
  return listLessons().filter((lesson) => lesson.unitId === unitId);
}

export function getUnit(unitId: string): Unit {
  const unit = listUnits().find(({ id }) => id === unitId);
  if (!unit) {
    throw new RangeError(`unitId must name a bundled unit, got "${unitId}"`);
  }
  return unit;
}

export function findLesson(lessonId: string): LessonEntry | null {
  return listLessons().find(({ id }) => id === lessonId) ?? null;
}

export function findLessonByScoreId(scoreId: string): LessonEntry | null {
  return listLessons().find(({ exerciseScoreId }) => exerciseScoreId === scoreId) ?? null;
}

/** Returns null for the last lesson of the course. */
export function findFollowingLesson(lesson: LessonEntry): LessonEntry | null {
  return listLessons().find(({ order }) => order === lesson.order + 1) ?? null;
}

/** True when the score is the exercise of a sustained-intonation lesson. */
export function isSustainedExercise(scoreId: string): boolean {
  return findLessonByScoreId(scoreId)?.usesSustainedRule ?? false;
}

export function loadLesson(entry: LessonEntry): Lesson {
  return { ...entry, steps: requireStepsByLessonId()[entry.id] };
}

export function loadExerciseScore({ exerciseScoreId }: LessonEntry): Score {
  const score = loadBundledScore(exerciseScoreId);
  if (!score) {
    throw new RangeError(`exerciseScoreId must name a bundled score, got "${exerciseScoreId}"`);
  }
  return score;
}
