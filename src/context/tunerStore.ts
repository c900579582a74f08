import { createStore, type StoreApi } from 'zustand';

import type { Tuning } from '@/utils/music/types';
import type { PitchFrame } from '@/utils/pitch/types';
import { INITIAL_TUNER_STATE } from '@/utils/tuner/initialState';
import { computeDisplayedConfidence } from '@/utils/tuner/readout';
import type { TunerEvent, TunerReading, TunerState } from '@/utils/tuner/types';
import { updateTunerState } from '@/utils/tuner/updateTunerState';

/** Digits that change faster than this cannot be read. */
const READOUT_INTERVAL_SEC = 0.2;

interface LiveTunerState {
  tuning: Tuning;
  tuner: TunerState;
  /** `tuner.reading`, refreshed when its hint changes and otherwise once per readout interval. */
  readout: TunerReading;
  readoutTimeSec: number;
  confidence: number;
  applyFrames: (frames: readonly PitchFrame[]) => void;
  applyEvent: (event: TunerEvent) => void;
  setTuning: (tuning: Tuning) => void;
}

/** Changes with every microphone buffer, so each part of the screen selects only what it draws. */
export type TunerStore = StoreApi<LiveTunerState>;

export function createTunerStore(initialTuning: Tuning): TunerStore {
  return createStore<LiveTunerState>((set, get) => ({
    tuning: initialTuning,
    tuner: INITIAL_TUNER_STATE,
    readout: INITIAL_TUNER_STATE.reading,
    readoutTimeSec: 0,
    confidence: 0,

    applyFrames(frames) {
      if (frames.length === 0) return;
      const { timeSec } = frames[frames.length - 1];
      set((state) => {
        const tuner = frames.reduce(
          (current, frame) => updateTunerState(current, { type: 'frame', frame }, state.tuning),
          state.tuner,
        );
        const confidence = computeDisplayedConfidence(frames, tuner.reading);
        const isReadoutDue =
          tuner.reading.hint !== state.readout.hint ||
          timeSec - state.readoutTimeSec >= READOUT_INTERVAL_SEC;
        return isReadoutDue
          ? { tuner, confidence, readout: tuner.reading, readoutTimeSec: timeSec }
          : { tuner, confidence };
      });
    },

    applyEvent(event) {
      set((state) => {
        const tuner = updateTunerState(state.tuner, event, state.tuning);
        return { tuner, readout: tuner.reading, readoutTimeSec: 0, confidence: 0 };
      });
    },

    setTuning(tuning) {
      set({ tuning });
      get().applyEvent({ type: 'clearTicks' });
    },
  }));
}
