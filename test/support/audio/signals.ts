import { convertDbToGain, measureLevelDbfs } from '@/utils/pitch/level';

import { mixSamples } from '../../../dev/audio/mixSamples';
import { createSeededRandom } from '../../../dev/random';

export const TEST_SAMPLE_RATE_HZ = 44_100;
const DEFAULT_LEVEL_DBFS = -20;

export const SINE_HARMONICS: readonly number[] = [1];
/** The sawtooth spectrum of an ideal bowed string. */
export const BOWED_HARMONICS: readonly number[] = Array.from(
  { length: 24 },
  (_, index) => 1 / (index + 1),
);
/** Odd harmonics 20 dB down, which tempts a detector into the octave above. */
export const WEAK_ODD_HARMONICS: readonly number[] = BOWED_HARMONICS.map((amplitude, index) =>
  index % 2 === 0 ? amplitude / 10 : amplitude,
);

interface SignalOptions {
  durationSec: number;
  sampleRateHz?: number;
  /** RMS level. */
  levelDbfs?: number;
}

export interface ToneOptions extends SignalOptions {
  /** A function of time gives a glide, vibrato or slur with a continuous phase. */
  hz: number | ((timeSec: number) => number);
  /** Relative amplitudes, from the fundamental up. */
  harmonics?: readonly number[];
}

export function generateTone({
  hz,
  durationSec,
  sampleRateHz = TEST_SAMPLE_RATE_HZ,
  levelDbfs = DEFAULT_LEVEL_DBFS,
  harmonics = BOWED_HARMONICS,
}: ToneOptions): Float32Array {
  const samples = generateSilence(durationSec, sampleRateHz);
  let phase = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const currentHz = typeof hz === 'number' ? hz : hz(index / sampleRateHz);
    const countBelowNyquist = Math.floor(sampleRateHz / 2 / currentHz);
    samples[index] = sumHarmonics(harmonics, Math.min(harmonics.length, countBelowNyquist), phase);
    phase += (2 * Math.PI * currentHz) / sampleRateHz;
  }
  return scaleToLevel(samples, levelDbfs);
}

/** Uses sin((n + 1)x) = 2 cos(x) sin(nx) − sin((n − 1)x), which avoids one sine per harmonic. */
function sumHarmonics(amplitudes: readonly number[], count: number, phase: number): number {
  const doubledCosine = 2 * Math.cos(phase);
  let previousSine = 0;
  let sine = Math.sin(phase);
  let sum = 0;
  for (let index = 0; index < count; index += 1) {
    sum += amplitudes[index] * sine;
    const nextSine = doubledCosine * sine - previousSine;
    previousSine = sine;
    sine = nextSine;
  }
  return sum;
}

/** White noise; the same `seed` gives the same samples. */
export function generateNoise({
  durationSec,
  sampleRateHz = TEST_SAMPLE_RATE_HZ,
  levelDbfs = DEFAULT_LEVEL_DBFS,
  seed = 1,
}: SignalOptions & { seed?: number }): Float32Array {
  const getRandom = createSeededRandom(seed);
  const samples = generateSilence(durationSec, sampleRateHz).map(() => getRandom() - 0.5);
  return scaleToLevel(samples, levelDbfs);
}

export function generateSilence(
  durationSec: number,
  sampleRateHz = TEST_SAMPLE_RATE_HZ,
): Float32Array {
  return new Float32Array(Math.round(durationSec * sampleRateHz));
}

export function scaleToLevel(samples: Float32Array, levelDbfs: number): Float32Array {
  const gain = convertDbToGain(levelDbfs - measureLevelDbfs(samples));
  return samples.map((sample) => sample * gain);
}

/** Sums signals that start together; the result is as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const mix = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  signals.forEach((signal) => mixSamples(mix, signal, 0));
  return mix;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const result = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    result.set(signal, offset);
    offset += signal.length;
  }
  return result;
}

/** Splits into consecutive buffers, as a microphone delivers them; the last may be shorter. */
export function splitSignal(samples: Float32Array, bufferSize: number): Float32Array[] {
  return Array.from({ length: Math.ceil(samples.length / bufferSize) }, (_, index) =>
    samples.subarray(index * bufferSize, (index + 1) * bufferSize),
  );
}
