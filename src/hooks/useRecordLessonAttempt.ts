import { useMemo } from 'react';

import { findLessonByScoreId } from '@/services/catalog/lessonCatalog';
import { loadBundledScore } from '@/services/catalog/scoreCatalog';
import type { PracticeSession } from '@/utils/assessment/types';
import { recordAttempt, recordReadThrough } from '@/utils/course/lessonProgress';

import { useUpdateLessonProgress } from './useUpdateLessonProgress';

/** Both functions do nothing unless the score is a lesson's exercise. */
interface LessonAttemptRecorder {
  /** Ignores a session that stopped early or covered only some bars. */
  recordAttempt(session: PracticeSession): Promise<void>;
  recordReadThrough(scoreId: string): Promise<void>;
}

export function useRecordLessonAttempt(): LessonAttemptRecorder {
  const updateLessonProgress = useUpdateLessonProgress();
  return useMemo(
    () => ({
      async recordAttempt(session) {
        const lesson = findLessonByScoreId(session.scoreId);
        if (lesson && coversWholeExercise(session)) {
          await updateLessonProgress(lesson.id, (progress, now) =>
            recordAttempt(progress, session.exerciseScore, now),
          );
        }
      },

      async recordReadThrough(scoreId) {
        const lesson = findLessonByScoreId(scoreId);
        if (lesson) {
          await updateLessonProgress(lesson.id, recordReadThrough);
        }
      },
    }),
    [updateLessonProgress],
  );
}

function coversWholeExercise({ scoreId, isPartial, noteResults }: PracticeSession): boolean {
  return !isPartial && noteResults.length === loadBundledScore(scoreId)?.notes.length;
}
