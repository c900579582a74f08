import { useAppStore } from '@/context/ServicesProvider';
import { findLessonByScoreId, isSustainedExercise } from '@/services/catalog/lessonCatalog';
import { createPracticeSession } from '@/utils/assessment/practiceSession';
import { recordAttempt, recordReadThrough } from '@/utils/course/lessonProgress';
import type { PracticeState } from '@/utils/practice/practiceState';

import { useUpdateLessonProgress } from '../course/useUpdateLessonProgress';

type SavePass = (stateBeforePass: PracticeState, stateAfterPass: PracticeState) => void;

/** Saves what a pass changed: the practice session and, for an exercise, its lesson's progress. */
export function useSavePass(): SavePass {
  const saveSession = useAppStore('sessions', (sessions) => sessions.saveSession);
  const updateLessonProgress = useUpdateLessonProgress();

  return ({ attempt: previousAttempt }, state) => {
    const { score, attempt } = state;
    const lesson = findLessonByScoreId(score.id);
    if (lesson && isReadThrough(state)) {
      void updateLessonProgress(lesson.id, recordReadThrough);
    }
    if (attempt === null || attempt === previousAttempt) {
      return;
    }

    const isSustained = isSustainedExercise(score.id);
    const session = createPracticeSession({ ...attempt, score, isSustained });
    void saveSession(session);

    const hasNewResults = attempt.noteResults !== previousAttempt?.noteResults;
    const coversScore = !attempt.isPartial && attempt.noteResults.length === score.notes.length;
    if (lesson && hasNewResults && coversScore) {
      void updateLessonProgress(lesson.id, (progress, now) =>
        recordAttempt(progress, session.exerciseScore, now),
      );
    }
  };
}

function isReadThrough({ mode, isFinished, originBar, bars }: PracticeState): boolean {
  return mode === 'reading' && isFinished && originBar === bars[0].number;
}
