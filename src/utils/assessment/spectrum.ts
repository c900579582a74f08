/** Returns the magnitudes of bins 0 to `size / 2 − 1`. The result's memory is reused. */
export type SpectrumAnalyzer = (samples: Float32Array) => readonly number[];

/** A Hann window followed by a radix-2 FFT. `size` is a power of two. */
export function createSpectrumAnalyzer(size: number): SpectrumAnalyzer {
  const angles = Array.from({ length: size }, (_, index) => (2 * Math.PI * index) / size);
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const taper = cosines.map((cosine) => (2 * (1 - cosine)) / size);
  const reversedIndices = angles.map((_, index) => reverseBits(index, size));
  const real = new Array<number>(size).fill(0);
  const imaginary = new Array<number>(size).fill(0);
  const magnitudes = new Array<number>(size / 2).fill(0);

  return (samples) => {
    for (let index = 0; index < size; index += 1) {
      real[reversedIndices[index]] = samples[index] * taper[index];
      imaginary[index] = 0;
    }
    applyButterflies(real, imaginary, cosines, sines);
    for (let bin = 0; bin < magnitudes.length; bin += 1) {
      magnitudes[bin] = Math.sqrt(real[bin] * real[bin] + imaginary[bin] * imaginary[bin]);
    }
    return magnitudes;
  };
}

function reverseBits(index: number, size: number): number {
  let reversedIndex = 0;
  for (let bit = 1; bit < size; bit *= 2) {
    reversedIndex = 2 * reversedIndex + (index & bit ? 1 : 0);
  }
  return reversedIndex;
}

/** Cooley–Tukey, in place, on input in bit-reversed order. */
function applyButterflies(
  real: number[],
  imaginary: number[],
  cosines: readonly number[],
  sines: readonly number[],
): void {
  const size = real.length;
  for (let span = 1; span < size; span *= 2) {
    const stride = 2 * span;
    for (let offset = 0; offset < span; offset += 1) {
      const cosine = cosines[(offset * size) / stride];
      const sine = sines[(offset * size) / stride];
      for (let even = offset; even < size; even += stride) {
        const odd = even + span;
        const productReal = real[odd] * cosine + imaginary[odd] * sine;
        const productImaginary = imaginary[odd] * cosine - real[odd] * sine;
        real[odd] = real[even] - productReal;
        imaginary[odd] = imaginary[even] - productImaginary;
        real[even] += productReal;
        imaginary[even] += productImaginary;
      }
    }
  }
}
