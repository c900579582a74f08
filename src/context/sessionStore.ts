import { createStore, type StoreApi } from 'zustand';

import type { SessionRepository } from '@/services/storage/sessionRepository';
import type { PracticeSession } from '@/utils/assessment/types';
import { type Activity, EMPTY_ACTIVITY } from '@/utils/history/activity';

import type { RunSave } from './failedSaveStore';

export interface SessionState {
  /** A new object after each successful save, so that lists can reload on it. */
  activity: Activity;
  /** The argument of the last `saveSession`, which stays viewable even if its write fails. */
  latestSession: PracticeSession | null;
  loadActivity(): Promise<void>;
  saveSession(session: PracticeSession): Promise<void>;
  /** Resolves to null for a missing or unreadable session. */
  getSession(id: string): Promise<PracticeSession | null>;
}

export function createSessionStore(
  repository: SessionRepository,
  runSave: RunSave,
): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    activity: EMPTY_ACTIVITY,
    latestSession: null,

    async loadActivity() {
      // Repairing the index takes writes, and a full disk must not keep the app from starting.
      const activity = await repository.getActivity().catch(repository.getStoredActivity);
      set({ activity, latestSession: null });
    },

    saveSession(session) {
      set({ latestSession: session });
      return runSave({
        key: `session/${session.id}`,
        subject: 'your practice session',
        async write() {
          await repository.saveSessions([session]);
          set({ activity: await repository.getActivity() });
        },
      });
    },

    async getSession(id) {
      const { latestSession } = get();
      return latestSession?.id === id ? latestSession : repository.getSession(id);
    },
  }));
}
