import { execFileSync } from 'node:child_process';

import which from 'which';

import type { MonoAudio } from './wav';

const RAW_FORMAT = ['-t', 'f32', '-c', '1'];

/** Decodes any format that sox reads, at the file's own sample rate. */
export function decodeAudio(filePath: string): MonoAudio {
  const sampleRateHz = Number(runSox(['--info', '-r', filePath]).toString());
  return { samples: renderSamples([filePath], []), sampleRateHz };
}

/** `effects` is a sox effect chain that keeps the sample rate, such as "highpass 200 norm -12". */
export function applyEffects({ samples, sampleRateHz }: MonoAudio, effects: string): MonoAudio {
  const source = [...RAW_FORMAT, '-r', String(sampleRateHz), '-'];
  return { samples: renderSamples(source, effects.split(' '), samples), sampleRateHz };
}

export function generatePinkNoise(sampleCount: number, sampleRateHz: number): Float32Array {
  return renderSamples(
    ['-r', String(sampleRateHz), '-n'],
    ['synth', `${sampleCount}s`, 'pinknoise'],
  );
}

function renderSamples(source: string[], effects: string[], input?: Float32Array): Float32Array {
  // -R seeds the noise generators, so that every run gives the same samples.
  const output = runSox(['-R', '-V1', ...source, ...RAW_FORMAT, '-', ...effects], input);
  return new Float32Array(new Uint8Array(output).buffer);
}

function runSox(soxArguments: string[], input?: Float32Array): Buffer {
  const soxPath = which.sync('sox', { nothrow: true });
  if (!soxPath) throw new Error('sox must be on PATH to decode and process recordings');
  return execFileSync(soxPath, soxArguments, { input, maxBuffer: Infinity });
}
