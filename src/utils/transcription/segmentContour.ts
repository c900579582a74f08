import type { ContourPoint } from './types';

/** In squared semitones summed over frames. A semitone step between two 140 ms notes saves 3. */
const SEGMENT_COST = 1.6;
/** Keeps the search linear in the number of frames. A longer note comes out in several segments. */
const MAX_SEGMENT_FRAME_COUNT = 48;

/**
 * Fits a step function to the pitch by optimal partitioning: the segments minimize the squared
 * error about their means plus `SEGMENT_COST` for each segment.
 */
export function segmentContour(points: readonly ContourPoint[]): ContourPoint[][] {
  const startIndices = findSegmentStarts(points.map((point) => point.pitch));
  const segments: ContourPoint[][] = [];
  for (let endIndex = points.length; endIndex > 0; endIndex = startIndices[endIndex]) {
    segments.push(points.slice(startIndices[endIndex], endIndex));
  }
  return segments.reverse();
}

/** Element n is the index where the last segment starts, in the best fit to the first n pitches. */
function findSegmentStarts(pitches: readonly number[]): number[] {
  const costs = [0];
  const startIndices = [0];
  for (let endIndex = 1; endIndex <= pitches.length; endIndex += 1) {
    const minIndex = Math.max(0, endIndex - MAX_SEGMENT_FRAME_COUNT);
    let minCost = Infinity;
    let bestIndex = minIndex;
    let sum = 0;
    let squareSum = 0;
    for (let index = endIndex - 1; index >= minIndex; index -= 1) {
      const pitch = pitches[index];
      sum += pitch;
      squareSum += pitch * pitch;
      const cost = costs[index] + squareSum - (sum * sum) / (endIndex - index);
      if (cost < minCost) {
        minCost = cost;
        bestIndex = index;
      }
    }
    costs.push(minCost + SEGMENT_COST);
    startIndices.push(bestIndex);
  }
  return startIndices;
}
