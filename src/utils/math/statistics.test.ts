import { computeMean, computeMedian } from './statistics';

test('the median sorts numerically', () => {
  expect(computeMedian([100, 9, 20])).toBe(20);
});

test('the median of an even count is the midpoint of the middle values', () => {
  expect(computeMedian([1, 2, 4, 9])).toBe(3);
});

test('the mean of no values is an error', () => {
  expect(() => computeMean([])).toThrow(RangeError);
});
