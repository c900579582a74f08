import { shiftByCents } from '../music/tuning';
import { renderToneLoop } from './tone';

const SAMPLE_RATE_HZ = 48_000;

/** Amplitude of the component at `hz`. */
function measureAmplitude(samples, hz) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    real += sample * Math.cos((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ);
    imaginary += sample * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

test.each([65.41, 98, 146.83, 207.5])('the reference tone is within 0.3 cent of %d Hz', (hz) => {
  const loop = renderToneLoop('reference', hz, SAMPLE_RATE_HZ);
  const samples = new Float32Array(10 * loop.length).map((_, index) => loop[index % loop.length]);
  const [flat, exact, sharp] = [-0.6, 0, 0.6].map((cents) =>
    measureAmplitude(samples, shiftByCents(8 * hz, cents)),
  );

  expect(exact).toBeGreaterThan(Math.max(flat, sharp));
});

test('the low C reference has most of its power above 300 Hz, for a phone speaker', () => {
  const samples = renderToneLoop('reference', 65.41, SAMPLE_RATE_HZ);
  const totalPower = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  const lowPower = [1, 2, 3, 4].reduce(
    (sum, harmonic) => sum + measureAmplitude(samples, harmonic * 65.41) ** 2 / 2,
    0,
  );

  expect(lowPower / totalPower).toBeLessThan(0.2);
});

test.each([65.41, 293.66, 880])('the cello loop at %d Hz has no jump where it repeats', (hz) => {
  const samples = renderToneLoop('cello', hz, SAMPLE_RATE_HZ);
  const getCurvature = (index) =>
    Math.abs(samples.at(index - 1) - 2 * samples[index] + samples[index + 1]);
  const innerCurvatures = Array.from({ length: 4000 }, (_, index) => getCurvature(index + 1));

  expect(getCurvature(0)).toBeLessThanOrEqual(Math.max(...innerCurvatures));
});
