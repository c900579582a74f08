import { measureLevelDbfs } from '@/utils/pitch/level';

import { mixSignals, scaleToLevel } from '../../test/support/audio/signals';
import { applyEffects, generatePinkNoise } from './sox';
import type { MonoAudio } from './wav';

export interface Condition {
  /** A sox effect chain. */
  effects: string;
  /** Level of the processed recording above the added pink noise; no noise when absent. */
  signalToNoiseDb?: number;
}

/** "phone" models a microphone with little bass; "room" adds reverberation and more noise. */
export const CONDITIONS = {
  clean: { effects: 'norm -12' },
  phone: { effects: 'highpass 200 highpass 200 norm -12', signalToNoiseDb: 20 },
  room: { effects: 'reverb 50 50 40 highpass 200 highpass 200 norm -12', signalToNoiseDb: 10 },
} satisfies Record<string, Condition>;

export function applyCondition(audio: MonoAudio, condition: Condition): MonoAudio {
  const { samples, sampleRateHz } = applyEffects(audio, condition.effects);
  if (condition.signalToNoiseDb === undefined) return { samples, sampleRateHz };
  const noise = scaleToLevel(
    generatePinkNoise(samples.length, sampleRateHz),
    measureLevelDbfs(samples) - condition.signalToNoiseDb,
  );
  return { samples: mixSignals(samples, noise), sampleRateHz };
}
