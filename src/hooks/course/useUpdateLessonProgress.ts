import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { createLessonProgress } from '@/utils/course/lessonProgress';
import type { LessonProgress } from '@/utils/course/types';

type ProgressUpdate = (progress: LessonProgress, now: Date) => LessonProgress;
type UpdateLessonProgress = (lessonId: string, applyUpdate: ProgressUpdate) => Promise<void>;

/** The returned function never rejects: the store reports a failed write and offers a retry. */
export function useUpdateLessonProgress(): UpdateLessonProgress {
  const store = useServices().stores.lessonProgress;
  return useCallback(
    (lessonId, applyUpdate) => {
      const { progressByLessonId, saveLessonProgress } = store.getState();
      const now = new Date();
      const progress = progressByLessonId[lessonId] ?? createLessonProgress(lessonId, now);
      return saveLessonProgress(applyUpdate(progress, now));
    },
    [store],
  );
}
