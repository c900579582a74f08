import { readFileSync, writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

const INT16_FULL_SCALE = 2 ** 15;

export interface MonoAudio {
  /** In [−1, 1]. */
  samples: Float32Array;
  sampleRateHz: number;
}

/** Reads a mono WAV file of any bit depth and sample rate, at 16-bit precision. */
export function readWav(filePath: string): MonoAudio {
  const wav = new WaveFile(readFileSync(filePath));
  const { numChannels, sampleRate } = wav.fmt as { numChannels: number; sampleRate: number };
  if (numChannels !== 1) {
    throw new RangeError(`${filePath} must have 1 channel, got ${numChannels}`);
  }
  // `toBitDepth` takes 30 times as long as reading, even when the depth is unchanged.
  if (wav.bitDepth !== '16') {
    wav.toBitDepth('16');
  }
  const samples = new Float32Array(wav.getSamples()).map((sample) => sample / INT16_FULL_SCALE);
  return { samples, sampleRateHz: sampleRate };
}

/** Writes 16-bit PCM. */
export function writeWav(filePath: string, { samples, sampleRateHz }: MonoAudio): void {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '32f', samples);
  wav.toBitDepth('16');
  writeFileSync(filePath, wav.toBuffer());
}
