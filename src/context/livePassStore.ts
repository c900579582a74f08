import { create } from 'zustand';

import type { PassProgress } from '@/utils/practice/pass';
import type { PassPlan } from '@/utils/practice/passPlan';

/** Both fields are null between runs. */
interface LivePassState {
  plan: PassPlan | null;
  progress: PassProgress | null;
}

export const NO_LIVE_PASS: LivePassState = { plan: null, progress: null };

/**
 * The pass being played. It changes many times a second, so each part of the Practice screen
 * selects only what it draws. One store is enough, because one audio stream runs at a time.
 */
export const useLivePassStore = create<LivePassState>(() => NO_LIVE_PASS);
