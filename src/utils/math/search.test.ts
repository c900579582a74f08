import { findPartitionIndex } from './search';

test.each([
  [0, 0],
  [3, 1],
  [4, 3],
  [9, 4],
])('finds the first value that is at least %i at index %i', (threshold, expectedIndex) => {
  expect(findPartitionIndex([1, 3, 3, 7], (value) => value < threshold)).toBe(expectedIndex);
});
