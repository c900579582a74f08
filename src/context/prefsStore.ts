import { createStore, type StoreApi } from 'zustand';

import type { Repositories } from '@/services/storage/repositories';
import { DEFAULT_PREFS, type UserPrefs } from '@/utils/prefs/userPrefs';

import type { RunSave } from './failedSaveStore';

export interface PrefsState {
  prefs: UserPrefs;
  loadPrefs(): Promise<void>;
  updatePrefs(changes: Partial<UserPrefs>): Promise<void>;
}

export function createPrefsStore(
  repository: Repositories['prefs'],
  runSave: RunSave,
): StoreApi<PrefsState> {
  return createStore<PrefsState>((set, get) => ({
    prefs: DEFAULT_PREFS,

    loadPrefs: async () => set({ prefs: (await repository.load()) ?? DEFAULT_PREFS }),

    updatePrefs(changes) {
      const { prefs } = get();
      const updatedAt = prefs.onboardingDone ? new Date().toISOString() : null;
      set({ prefs: { ...prefs, ...changes, updatedAt } });
      return runSave({
        key: 'prefs',
        subject: 'your settings',
        write: () => repository.save(get().prefs),
      });
    },
  }));
}
