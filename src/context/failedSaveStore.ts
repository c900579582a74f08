import { createStore, type StoreApi } from 'zustand';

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
  discardFailedSaves(): void;
}

export type RunSave = FailedSaveState['runSave'];

export function createFailedSaveStore(): StoreApi<FailedSaveState> {
  return createStore<FailedSaveState>((set, get) => {
    const listOtherTasks = (key: string): SaveTask[] =>
      get().failedTasks.filter((task) => task.key !== key);
    return {
      failedTasks: [],

      async runSave(task) {
        try {
          await task.write();
          set({ failedTasks: listOtherTasks(task.key) });
        } catch {
          set({ failedTasks: [...listOtherTasks(task.key), task] });
        }
      },

      async retryFailedSaves() {
        await Promise.all(get().failedTasks.map(get().runSave));
      },

      discardFailedSaves: () => set({ failedTasks: [] }),
    };
  });
}
