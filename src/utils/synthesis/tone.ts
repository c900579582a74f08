import type { Timbre } from './types';
import { createWavetable, readWavetable } from './wavetable';

export const VIBRATO_RATE_HZ = 5.5;
export const TONE_ATTACK_SEC = 0.04;
export const TONE_RELEASE_SEC = 0.07;
/** Leaves time to render the first tone before it is due. */
export const PLAYBACK_DELAY_SEC = 0.15;

const TIMBRE_SETTINGS: Readonly<Record<Timbre, { gain: number; vibratoCents: number }>> = {
  // Consecutive notes overlap during the release, so two together must stay below full scale.
  cello: { gain: 0.6, vibratoCents: 7 },
  reference: { gain: 0.8, vibratoCents: 0 },
};

/**
 * Renders one vibrato period that holds a whole number of cycles, so that it loops without a
 * discontinuity. Rounding its length to a sample moves the pitch by about 0.1 cent at 44.1 kHz.
 */
export function renderToneLoop(
  timbre: Timbre,
  hz: number,
  sampleRateHz: number,
): Float32Array<ArrayBuffer> {
  const { gain, vibratoCents } = TIMBRE_SETTINGS[timbre];
  const wavetable = createWavetable(timbre, hz);
  const cycleCount = Math.round(hz / VIBRATO_RATE_HZ);
  const samples = new Float32Array(Math.round((cycleCount * sampleRateHz) / hz));
  const vibratoDepth = (2 ** (vibratoCents / 1200) - 1) / (2 * Math.PI);

  for (let index = 0; index < samples.length; index += 1) {
    const loopFraction = index / samples.length;
    const warpedFraction = loopFraction + vibratoDepth * Math.sin(2 * Math.PI * loopFraction);
    samples[index] = gain * readWavetable(wavetable, cycleCount * warpedFraction);
  }
  return samples;
}
