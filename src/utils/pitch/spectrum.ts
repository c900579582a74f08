import FFT from 'fft.js';

/** Returns the magnitudes of bins 0 to `fftSize / 2`. The result's memory is reused. */
export type SpectrumAnalyzer = (window: Float32Array) => Float64Array;

/** With this sum of the taper, a sine of amplitude 1 at the centre of a bin has magnitude 1. */
const TAPER_SUM = 2;

/** Removes any DC offset, which would leak into the lowest notes, and applies a Hann window. */
export function createSpectrumAnalyzer(windowSize: number, fftSize: number): SpectrumAnalyzer {
  const fft = new FFT(fftSize);
  const taper = new Float64Array(windowSize).map(
    (_, index) => (TAPER_SUM / windowSize) * (1 - Math.cos((2 * Math.PI * index) / windowSize)),
  );
  const input = new Float64Array(fftSize);
  const output = new Float64Array(2 * fftSize);
  const binCount = fftSize / 2 + 1;
  const magnitudes = new Float64Array(binCount);

  return (window) => {
    let taperedSum = 0;
    for (let index = 0; index < windowSize; index += 1) taperedSum += window[index] * taper[index];
    const dcOffset = taperedSum / TAPER_SUM;
    for (let index = 0; index < windowSize; index += 1) {
      input[index] = (window[index] - dcOffset) * taper[index];
    }

    fft.realTransform(output, input);
    for (let bin = 0; bin < binCount; bin += 1) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary);
    }
    return magnitudes;
  };
}
