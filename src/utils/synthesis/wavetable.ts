import type { Timbre } from './types';

/** A power of two, with at least 25 points for each cycle of the highest harmonic. */
const WAVETABLE_LENGTH = 1024;
const MAX_HARMONIC_COUNT = 40;
/** Below the Nyquist frequency of the lowest sample rate that a headset uses, 8 kHz. */
const MAX_HARMONIC_HZ = 3900;

/** The air mode, two wood modes and the bridge resonance of a generic cello. */
const CELLO_RESONANCES = [
  { centerHz: 100, widthOctaves: 0.3, gain: 0.5 },
  { centerHz: 200, widthOctaves: 0.4, gain: 1.2 },
  { centerHz: 420, widthOctaves: 0.4, gain: 0.7 },
  { centerHz: 1500, widthOctaves: 0.5, gain: 0.6 },
];
const CELLO_CUTOFF_HZ = 2000;

/** A phone speaker radiates little below this, so the reference tone's energy lies above it. */
const SPEAKER_CUTOFF_HZ = 500;
const REFERENCE_CUTOFF_HZ = 1200;

const SINE_TABLE = Float32Array.from({ length: WAVETABLE_LENGTH }, (_, index) =>
  Math.sin((2 * Math.PI * index) / WAVETABLE_LENGTH),
);

/** Returns one cycle of `timbre` at the fundamental `hz`, with a peak of 1. */
export function createWavetable(timbre: Timbre, hz: number): Float32Array {
  const wavetable = new Float32Array(WAVETABLE_LENGTH);
  const getAmplitude = timbre === 'cello' ? getCelloAmplitude : getReferenceAmplitude;
  const harmonicCount = Math.min(MAX_HARMONIC_COUNT, Math.floor(MAX_HARMONIC_HZ / hz));

  for (let harmonic = 1; harmonic <= harmonicCount; harmonic += 1) {
    const amplitude = getAmplitude(harmonic, harmonic * hz);
    // Schroeder phases, π·k²/N, lower the crest factor, so the tone is louder for the same peak.
    const phaseIndex = Math.round((WAVETABLE_LENGTH * harmonic ** 2) / (2 * harmonicCount));
    for (let index = 0; index < WAVETABLE_LENGTH; index += 1) {
      wavetable[index] +=
        amplitude * SINE_TABLE[(harmonic * index + phaseIndex) & (WAVETABLE_LENGTH - 1)];
    }
  }

  const peak = wavetable.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return wavetable.map((sample) => sample / peak);
}

/** Interpolates linearly at `phaseCycles`, which must not be negative. */
export function readWavetable(wavetable: Float32Array, phaseCycles: number): number {
  const position = (phaseCycles % 1) * WAVETABLE_LENGTH;
  const index = position | 0;
  const nextSample = wavetable[(index + 1) & (WAVETABLE_LENGTH - 1)];
  return wavetable[index] + (nextSample - wavetable[index]) * (position - index);
}

/** The bowed string's sawtooth, 1/k, filtered by the body. */
function getCelloAmplitude(harmonic: number, harmonicHz: number): number {
  const bodyGain = CELLO_RESONANCES.reduce(
    (sum, { centerHz, widthOctaves, gain }) =>
      sum + gain * Math.exp(-((Math.log2(harmonicHz / centerHz) / widthOctaves) ** 2)),
    0.5,
  );
  return (bodyGain * getLowPassGain(harmonicHz, CELLO_CUTOFF_HZ)) / harmonic;
}

/** The ear hears the fundamental from its harmonics, even where the speaker cannot produce it. */
function getReferenceAmplitude(harmonic: number, harmonicHz: number): number {
  const highPassGain = Math.min(1, harmonicHz / SPEAKER_CUTOFF_HZ);
  return (highPassGain * getLowPassGain(harmonicHz, REFERENCE_CUTOFF_HZ)) / Math.sqrt(harmonic);
}

/** Magnitude response of a second-order Butterworth filter. */
function getLowPassGain(hz: number, cutoffHz: number): number {
  return 1 / Math.sqrt(1 + (hz / cutoffHz) ** 4);
}
