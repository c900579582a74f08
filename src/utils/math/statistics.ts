export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  assertNotEmpty(values);
  return computeSum(values) / values.length;
}

/** Interpolates linearly between order statistics; `fraction` is in [0, 1]. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  assertNotEmpty(values);
  // A typed array sorts numerically without a comparator, which is several times faster on Hermes.
  const sortedValues = new Float64Array(values).sort();
  const rank = fraction * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(rank)];
  const upperValue = sortedValues[Math.ceil(rank)];
  return lowerValue + (upperValue - lowerValue) * (rank % 1);
}

export function computeMedian(values: readonly number[]): number {
  return computeQuantile(values, 0.5);
}

function assertNotEmpty(values: readonly number[]): void {
  if (values.length === 0) {
    throw new RangeError('values must contain at least one number, got an empty array');
  }
}
