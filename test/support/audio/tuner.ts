import { DEFAULT_TUNING, getOpenStringHz, shiftByCents } from '@/utils/music/tuning';
import type { StringName, Tuning } from '@/utils/music/types';
import { createPitchTracker } from '@/utils/pitch/createPitchTracker';
import { convertDbToGain } from '@/utils/pitch/level';
import { INITIAL_TUNER_STATE } from '@/utils/tuner/initialState';
import { describeReading } from '@/utils/tuner/messages';
import type { TunerEvent } from '@/utils/tuner/types';
import { updateTunerState } from '@/utils/tuner/updateTunerState';

import { generateSilence, generateTone, type ToneOptions } from './signals';

/** Low enough to keep long signals cheap. */
const SAMPLE_RATE_HZ = 16_000;

export function generateSound(
  hz: ToneOptions['hz'],
  durationSec = 1,
  options: Partial<ToneOptions> = {},
) {
  return generateTone({ hz, durationSec, sampleRateHz: SAMPLE_RATE_HZ, ...options });
}

/** An open string that is `cents` from its target, or glides between two such deviations. */
export function generateStroke(
  string: StringName,
  cents: number | [number, number] = 0,
  durationSec = 1,
) {
  const [startCents, endCents] = typeof cents === 'number' ? [cents, cents] : cents;
  const targetHz = getOpenStringHz(string, DEFAULT_TUNING);
  const centsPerSec = (endCents - startCents) / durationSec;
  return generateSound(
    (timeSec) => shiftByCents(targetHz, startCents + centsPerSec * timeSec),
    durationSec,
  );
}

const PLUCK_DECAY_DB_PER_SEC = 45;
const PLUCK_ATTACK_CENTS = 18;
const PLUCK_ATTACK_TIME_CONSTANT_SEC = 0.2;

/** Starts sharp, as a real pluck does, and is too quiet to measure after 0.7 s. */
export function generatePluck(string: StringName, cents = 0, durationSec = 1.2) {
  const targetHz = getOpenStringHz(string, DEFAULT_TUNING);
  const getHz = (timeSec: number) =>
    shiftByCents(
      targetHz,
      cents + PLUCK_ATTACK_CENTS * Math.exp(-timeSec / PLUCK_ATTACK_TIME_CONSTANT_SEC),
    );
  return applyPluckDecay(generateSound(getHz, durationSec));
}

export function applyPluckDecay(samples: Float32Array) {
  return samples.map(
    (sample, index) => sample * convertDbToGain((-PLUCK_DECAY_DB_PER_SEC * index) / SAMPLE_RATE_HZ),
  );
}

export function generatePause(durationSec: number) {
  return generateSilence(durationSec, SAMPLE_RATE_HZ);
}

/** Runs samples through the pitch tracker and the tuner's rules. */
export function createTestTuner(tuning: Partial<Tuning> = {}) {
  const tracker = createPitchTracker({ sampleRateHz: SAMPLE_RATE_HZ });
  let state = INITIAL_TUNER_STATE;
  const applyEvent = (event: TunerEvent) => {
    state = updateTunerState(state, event, { ...DEFAULT_TUNING, ...tuning });
    return state;
  };

  return {
    applyEvent,
    getState: () => state,
    getReading: () => state.reading,
    getMessage: () => describeReading(state),
    /** Returns the distinct hints that showed, in order of appearance. */
    playSignals(...signals: Float32Array[]) {
      const frames = signals.flatMap((signal) => tracker.pushSamples(signal));
      return [...new Set(frames.map((frame) => applyEvent({ type: 'frame', frame }).reading.hint))];
    },
  };
}
