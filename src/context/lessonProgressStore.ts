import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/services/storage/repositories';
import { mergeLessonProgress } from '@/utils/backup/mergeRecords';
import type { LessonProgress, ProgressByLessonId } from '@/utils/course/types';

import type { RunSave } from './failedSaveStore';

export interface LessonProgressState {
  progressByLessonId: ProgressByLessonId;
  loadLessonProgress(): Promise<void>;
  saveLessonProgress(progress: LessonProgress): Promise<void>;
}

export function createLessonProgressStore(
  repository: Repositories['lessonProgress'],
  runSave: RunSave,
): StoreApi<LessonProgressState> {
  return createStore<LessonProgressState>((set, get) => ({
    progressByLessonId: {},

    async loadLessonProgress() {
      const entries = (await repository.load()) ?? [];
      set({
        progressByLessonId: Object.fromEntries(entries.map((entry) => [entry.lessonId, entry])),
      });
    },

    saveLessonProgress(progress) {
      set({ progressByLessonId: { ...get().progressByLessonId, [progress.lessonId]: progress } });
      return runSave({
        key: `lessonProgress/${progress.lessonId}`,
        subject: 'your lesson progress',
        // Merged, because a restore in progress may have stored lessons that are not loaded yet.
        write: () => repository.merge([progress], mergeLessonProgress),
      });
    },
  }));
}
