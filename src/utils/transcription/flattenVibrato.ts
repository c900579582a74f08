import { groupAdjacent } from '../math/groupAdjacent';
import { clampValue, computeMean } from '../math/statistics';
import type { ContourPoint } from './types';

/** The movement of the pitch from one turning point to the next. */
interface HalfCycle {
  startIndex: number;
  endIndex: number;
  durationSec: number;
  extentSemitones: number;
}

/** From the first turning point of a vibrato to its last. */
interface Vibrato {
  startIndex: number;
  endIndex: number;
  cycleFrameCount: number;
}

/** Half a cycle at 4 Hz, the slowest vibrato, rounded up to whole frames. */
const MAX_HALF_CYCLE_SEC = 0.145;
/** From peak to trough. Less is jitter, and more is a change of note. */
const MIN_EXTENT_SEMITONES = 0.3;
const MAX_EXTENT_SEMITONES = 2.6;
/** Consecutive half cycles whose extents differ by more than this span a change of note. */
const MAX_EXTENT_RATIO = 1.4;
const MIN_HALF_CYCLE_COUNT = 2;

/** Replaces the pitch, wherever it has a vibrato, with its mean over the nearest whole cycle. */
export function flattenVibrato(points: readonly ContourPoint[]): ContourPoint[] {
  const pitches = points.map((point) => point.pitch);
  const flattenedPoints = [...points];
  for (const { startIndex, endIndex, cycleFrameCount } of listVibratos(points)) {
    // A vibrato runs on for up to half a cycle beyond its first and last turning points.
    const radius = Math.floor(cycleFrameCount / 2);
    const lastIndex = Math.min(points.length - 1, endIndex + radius);
    for (let index = Math.max(0, startIndex - radius); index <= lastIndex; index += 1) {
      const cycleIndex = clampValue(index - radius, startIndex, endIndex - cycleFrameCount);
      const cycle = pitches.slice(cycleIndex, cycleIndex + cycleFrameCount);
      if (isWithinCycle(pitches[index], cycle)) {
        flattenedPoints[index] = { ...points[index], pitch: computeMean(cycle) };
      }
    }
  }
  return flattenedPoints;
}

function listVibratos(points: readonly ContourPoint[]): Vibrato[] {
  return groupAdjacent(listHalfCycles(points).filter(hasVibratoSize), continuesVibrato)
    .filter((halfCycles) => halfCycles.length >= MIN_HALF_CYCLE_COUNT)
    .map((halfCycles) => {
      const { startIndex } = halfCycles[0];
      const { endIndex } = halfCycles[halfCycles.length - 1];
      const cycleFrameCount = Math.round((2 * (endIndex - startIndex)) / halfCycles.length);
      return { startIndex, endIndex, cycleFrameCount };
    });
}

function listHalfCycles(points: readonly ContourPoint[]): HalfCycle[] {
  const turningIndices: number[] = [];
  for (let index = 1; index < points.length - 1; index += 1) {
    const wasRising = points[index].pitch > points[index - 1].pitch;
    const isRising = points[index + 1].pitch > points[index].pitch;
    if (wasRising !== isRising) {
      turningIndices.push(index);
    }
  }
  return turningIndices.slice(1).map((endIndex, index) => {
    const startIndex = turningIndices[index];
    return {
      startIndex,
      endIndex,
      durationSec: points[endIndex].timeSec - points[startIndex].timeSec,
      extentSemitones: Math.abs(points[endIndex].pitch - points[startIndex].pitch),
    };
  });
}

function hasVibratoSize({ durationSec, extentSemitones }: HalfCycle): boolean {
  return (
    durationSec <= MAX_HALF_CYCLE_SEC &&
    extentSemitones >= MIN_EXTENT_SEMITONES &&
    extentSemitones <= MAX_EXTENT_SEMITONES
  );
}

function continuesVibrato(previous: HalfCycle, next: HalfCycle): boolean {
  const ratio = next.extentSemitones / previous.extentSemitones;
  return previous.endIndex === next.startIndex && Math.max(ratio, 1 / ratio) <= MAX_EXTENT_RATIO;
}

function isWithinCycle(pitch: number, cycle: readonly number[]): boolean {
  const nearestPitch = clampValue(pitch, Math.min(...cycle), Math.max(...cycle));
  return Math.abs(pitch - nearestPitch) <= MIN_EXTENT_SEMITONES;
}
