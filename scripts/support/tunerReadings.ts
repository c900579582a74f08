import { DEFAULT_TUNING } from '@/utils/music/tuning';
import type { StringName } from '@/utils/music/types';
import { createPitchTracker } from '@/utils/pitch/createPitchTracker';
import { INITIAL_TUNER_STATE } from '@/utils/tuner/initialState';
import type { TunerHint } from '@/utils/tuner/types';
import { isMeasured, updateTunerState } from '@/utils/tuner/updateTunerState';

import type { MonoAudio } from './wav';

export interface TimedReading {
  timeSec: number;
  string: StringName | null;
  cents: number | null;
  hint: TunerHint;
}

/** Returns the tuner's reading after each frame, in Auto mode at default settings. */
export function listTunerReadings({ samples, sampleRateHz }: MonoAudio): TimedReading[] {
  const frames = createPitchTracker({ sampleRateHz }).pushSamples(samples);
  let state = INITIAL_TUNER_STATE;
  return frames.map((frame) => {
    state = updateTunerState(state, { type: 'frame', frame }, DEFAULT_TUNING);
    const { reading } = state;
    const { string, cents } = isMeasured(reading) ? reading : { string: null, cents: null };
    return { timeSec: frame.timeSec, string, cents, hint: reading.hint };
  });
}
