import { useAppStore } from '@/context/ServicesProvider';
import { isSustainedExercise } from '@/services/catalog/lessonCatalog';
import { createPracticeSession } from '@/utils/assessment/practiceSession';
import type { PracticeState } from '@/utils/practice/practiceState';
import type { PassResult } from '@/utils/practice/types';

import { useRecordLessonAttempt } from './useRecordLessonAttempt';

/** `state` already includes `result`. */
type SavePass = (state: PracticeState, result: PassResult) => void;

/** Saves the attempt after each pass, and reports a completed pass to the course. */
export function useSavePass(): SavePass {
  const saveSession = useAppStore('sessions', (sessions) => sessions.saveSession);
  const { recordAttempt, recordReadThrough } = useRecordLessonAttempt();

  return ({ score, bars, attempt, mode, originBar, isFinished }, result) => {
    if (mode === 'reading' && isFinished && originBar === bars[0].number) {
      void recordReadThrough(score.id);
    }
    if (attempt && result.noteResults.length > 0) {
      const isSustained = isSustainedExercise(score.id);
      const session = createPracticeSession({ ...attempt, score, isSustained });
      void saveSession(session);
      if (result.resumeNoteIndex === null) {
        void recordAttempt(session);
      }
    }
  };
}
