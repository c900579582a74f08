import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from '@/utils/async/createTaskQueue';

export interface SaveTask {
  /** A later task with the same key supersedes a failed one. */
  key: string;
  /** Completes the sentence "Couldn’t save …". */
  subject: string;
  write(): Promise<void>;
}

export interface FailedSaveState {
  failedTasks: SaveTask[];
  /** Never rejects: a task that fails joins `failedTasks`, which the app shows with a retry. */
  runSave(task: SaveTask): Promise<void>;
  retryFailedSaves(): Promise<void>;
  /** Waits for the saves in progress, then forgets those that failed. */
  discardFailedSaves(): Promise<void>;
}

export type RunSave = FailedSaveState['runSave'];

export function createFailedSaveStore(): StoreApi<FailedSaveState> {
  // One queue for every action, so that a retry cannot write over the save that supersedes it.
  const enqueue = createTaskQueue();

  return createStore<FailedSaveState>((set, get) => {
    async function attemptSave(task: SaveTask): Promise<void> {
      const otherTasks = get().failedTasks.filter(({ key }) => key !== task.key);
      try {
        await task.write();
        set({ failedTasks: otherTasks });
      } catch {
        set({ failedTasks: [...otherTasks, task] });
      }
    }

    return {
      failedTasks: [],

      runSave: (task) => enqueue(() => attemptSave(task)),

      retryFailedSaves: () =>
        enqueue(async () => {
          for (const task of get().failedTasks) {
            await attemptSave(task);
          }
        }),

      discardFailedSaves: () => enqueue(async () => set({ failedTasks: [] })),
    };
  });
}
