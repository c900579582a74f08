import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/services/storage/repositories';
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
        key: 'lessonProgress',
        subject: 'your lesson progress',
        write: () =>
          repository.save(
            Object.values(get().progressByLessonId).filter((entry) => entry !== undefined),
          ),
      });
    },
  }));
}
