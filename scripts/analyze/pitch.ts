import { createPitchTracker } from '@/utils/pitch/createPitchTracker';

import { readWav } from '../support/wav';

export function analyzeFile(filePath: string): object {
  const { samples, sampleRateHz } = readWav(filePath);
  const frames = createPitchTracker({ sampleRateHz }).pushSamples(samples);
  return { frames: frames.map(({ timeSec, hz, confidence }) => ({ timeSec, hz, confidence })) };
}
