import { create } from 'zustand';

import type { HumProgress } from '@/utils/hum/createHumRecording';
import { MIN_LEVEL_DBFS } from '@/utils/pitch/thresholds';

export const NO_HUM_PROGRESS: HumProgress = { elapsedSec: 0, levelDbfs: MIN_LEVEL_DBFS, notes: [] };

/** The hum being recorded. Each part of the Hum screen selects only what it draws. */
export const useLiveHumStore = create<HumProgress>(() => NO_HUM_PROGRESS);
