import FFT from 'fft.js';

/** Returns the magnitudes of bins 0 to `fftSize / 2`. The result's memory is reused. */
export type SpectrumAnalyzer = (window: Float32Array) => Float64Array;

/** Applies a Hann window. A sine of amplitude 1 at the centre of a bin has magnitude 1. */
export function createSpectrumAnalyzer(windowSize: number, fftSize: number): SpectrumAnalyzer {
  const fft = new FFT(fftSize);
  const taper = new Float64Array(windowSize).map(
    (_, index) => (2 / windowSize) * (1 - Math.cos((2 * Math.PI * index) / windowSize)),
  );
  const input = new Float64Array(fftSize);
  const output = new Float64Array(2 * fftSize);
  const binCount = fftSize / 2 + 1;
  const magnitudes = new Float64Array(binCount);

  return (window) => {
    for (let index = 0; index < windowSize; index += 1) input[index] = window[index] * taper[index];
    fft.realTransform(output, input);
    for (let bin = 0; bin < binCount; bin += 1) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary);
    }
    return magnitudes;
  };
}
