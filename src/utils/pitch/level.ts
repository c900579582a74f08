/** Reported for digital silence, so that every level is a finite number. */
const SILENCE_DBFS = -120;

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Returns the RMS level about the mean, so that a microphone's DC offset does not count. */
export function measureLevelDbfs(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = samples[index];
    sum += sample;
    squareSum += sample * sample;
  }
  const variance = squareSum / sampleCount - (sum / sampleCount) ** 2;
  return variance > 0 ? Math.max(SILENCE_DBFS, 10 * Math.log10(variance)) : SILENCE_DBFS;
}
