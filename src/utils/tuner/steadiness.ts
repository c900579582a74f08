import { computeMean, computeSum } from '../math/statistics';
import { computeCents } from '../music/tuning';
import type { TrackFrame } from './types';

/** Over `frameCount` frames, the pitch stays within `maxJitterCents` RMS of a straight line. */
interface JitterLimit {
  frameCount: number;
  maxJitterCents: number;
}

const SMOOTH_LIMIT: JitterLimit = { frameCount: 7, maxJitterCents: 5 };
/** An open string meets the first limit in 0.5 s, and an uneven bow a later one. Speech meets none. */
const STEADY_LIMITS: readonly JitterLimit[] = [
  { frameCount: 20, maxJitterCents: 2 },
  { frameCount: 40, maxJitterCents: 4.5 },
  { frameCount: 64, maxJitterCents: 8 },
];
export const MAX_TRACK_FRAME_COUNT = Math.max(...STEADY_LIMITS.map((limit) => limit.frameCount));

/** A pluck is recognised from its first 0.3 s, because it may not last much longer. */
const PLUCK_FRAME_COUNT = 13;
const PLUCK_ATTACK_FRAME_COUNT = 4;
const MIN_PLUCK_DECAY_DB = 6;
/** RMS about the mean. A spoken or sung syllable that decays as fast varies by more. */
const MAX_PLUCK_DEVIATION_CENTS = 6;

export function hasSmoothPitch(frames: readonly TrackFrame[]): boolean {
  return meetsLimit(frames, SMOOTH_LIMIT);
}

export function hasSteadyPitch(frames: readonly TrackFrame[]): boolean {
  return STEADY_LIMITS.some((limit) => meetsLimit(frames, limit));
}

/** Tells whether the latest frame completes a pluck: an attack that decays at a constant pitch. */
export function completesPluck(frames: readonly TrackFrame[]): boolean {
  if (frames.length !== PLUCK_FRAME_COUNT) return false;
  const levelsDbfs = frames.map((frame) => frame.levelDbfs);
  const peakDbfs = Math.max(...levelsDbfs);
  return (
    levelsDbfs.indexOf(peakDbfs) < PLUCK_ATTACK_FRAME_COUNT &&
    peakDbfs - levelsDbfs[PLUCK_FRAME_COUNT - 1] >= MIN_PLUCK_DECAY_DB &&
    computeRms(listCentsFromMean(frames)) <= MAX_PLUCK_DEVIATION_CENTS
  );
}

function meetsLimit(
  frames: readonly TrackFrame[],
  { frameCount, maxJitterCents }: JitterLimit,
): boolean {
  if (frames.length < frameCount) return false;
  return computeRms(removeSlope(listCentsFromMean(frames.slice(-frameCount)))) <= maxJitterCents;
}

function listCentsFromMean(frames: readonly TrackFrame[]): number[] {
  const cents = frames.map((frame) => computeCents(frame.hz, frames[0].hz));
  const meanCents = computeMean(cents);
  return cents.map((value) => value - meanCents);
}

/** Subtracts the least-squares slope from equally spaced `values`. */
function removeSlope(values: readonly number[]): number[] {
  const offsets = values.map((_, index) => index - (values.length - 1) / 2);
  const slope =
    computeSum(offsets.map((offset, index) => offset * values[index])) /
    computeSum(offsets.map((offset) => offset ** 2));
  return values.map((value, index) => value - slope * offsets[index]);
}

function computeRms(values: readonly number[]): number {
  return Math.sqrt(computeMean(values.map((value) => value ** 2)));
}
