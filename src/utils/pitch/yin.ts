const MIN_PITCH_HZ = 44;
/** A dip this close to the deepest one is preferred when its period is shorter. */
const DIP_TOLERANCE = 0.06;

/** YIN: the first deep minimum of the cumulative mean normalized difference function. */
export function estimatePitch(
  window: Float32Array,
  sampleRateHz: number,
): { hz: number; confidence: number } {
  const maxLag = Math.ceil(sampleRateHz / MIN_PITCH_HZ);
  const differences = [1];
  let cumulativeSum = 0;
  for (let lag = 1; lag <= maxLag; lag += 1) {
    let sum = 0;
    for (let index = lag; index < window.length; index += 1) {
      sum += (window[index] - window[index - lag]) ** 2;
    }
    const mean = sum / (window.length - lag);
    cumulativeSum += mean;
    differences.push(cumulativeSum > 0 ? (mean * lag) / cumulativeSum : 1);
  }
  const limit = Math.min(...differences) + DIP_TOLERANCE;
  const lag = differences.findIndex(
    (value, index) =>
      value < limit && value < differences[index - 1] && value <= differences[index + 1],
  );
  if (lag < 0) return { hz: 0, confidence: 0 };
  const [left, centre, right] = differences.slice(lag - 1, lag + 2);
  const offset = (left - right) / (2 * (left - 2 * centre + right));
  return { hz: sampleRateHz / (lag + offset), confidence: Math.max(0, 1 - centre) };
}
