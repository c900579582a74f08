import { createSlidingWindow } from './slidingWindow';

/** Filter length in output samples. Aliases that fold below 0.4 of the output rate lose 30 dB or more. */
const FILTER_SPAN = 8;
/** The −6 dB point, as a fraction of the output rate. */
export const CUTOFF_RATIO = 0.42;

export interface Decimator {
  /** Index of the input sample on which output sample 0 is centred. */
  delaySampleCount: number;
  /** Calls `onBlock` with each completed block of output. The block's memory is reused. */
  pushSamples(samples: Float32Array, onBlock: (block: Float32Array) => void): void;
}

/** Low-pass filters a stream and keeps one sample in `factor`, in blocks of `blockSize`. */
export function createDecimator(factor: number, blockSize: number): Decimator {
  const taps = designLowPass(FILTER_SPAN * factor, CUTOFF_RATIO / factor);
  const input = createSlidingWindow((blockSize - 1) * factor + taps.length, blockSize * factor);
  const block = new Float32Array(blockSize);

  return {
    delaySampleCount: (taps.length - 1) / 2,
    pushSamples(samples, onBlock) {
      input.pushSamples(samples, (window) => {
        filterBlock(window, taps, factor, block);
        onBlock(block);
      });
    },
  };
}

/** A Hamming-windowed sinc with unit gain at 0 Hz. `tapCount` is even; `cutoff` is in cycles per sample. */
function designLowPass(tapCount: number, cutoff: number): number[] {
  const taps = Array.from({ length: tapCount }, (_, index) => {
    const offset = index - (tapCount - 1) / 2;
    const taper = 0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount);
    return (taper * Math.sin(2 * Math.PI * cutoff * offset)) / offset;
  });
  const gain = taps.reduce((sum, tap) => sum + tap, 0);
  return taps.map((tap) => tap / gain);
}

/** The taps are symmetric, so each multiplication serves two input samples. */
function filterBlock(
  input: Float32Array,
  taps: number[],
  factor: number,
  output: Float32Array,
): void {
  const tapCount = taps.length;
  const outputCount = output.length;
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex += 1) {
    let left = outputIndex * factor;
    let right = left + tapCount - 1;
    let sum = 0;
    for (let tapIndex = 0; left < right; tapIndex += 1, left += 1, right -= 1) {
      sum += taps[tapIndex] * (input[left] + input[right]);
    }
    output[outputIndex] = sum;
  }
}
