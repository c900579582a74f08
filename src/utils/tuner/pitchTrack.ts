import { computeMean, computeMedian, computeSum } from '../math/statistics';
import { computeCents } from '../music/tuning';
import type { PitchFrame } from '../pitch/types';
import type { PitchTrack } from './types';

/** A dropout this short, such as a bow change, does not end a track. */
export const MAX_DROPOUT_SEC = 0.3;
/** A larger step between frames is a new sound; a peg moves a string more slowly. */
const MAX_STEP_CENTS = 80;

/** About 0.15 s: enough to reject a stray frame while the needle still follows a peg. */
const SMOOTHING_FRAME_COUNT = 7;
/** A plucked string in a noisy room stays above this; the tones in background noise do not. */
const MIN_PURITY = 0.78;
/** A neighbouring string gives these fractions when it is about 8 and 16 dB softer. */
const MAX_SECOND_NOTE_FRACTION = 0.11;
const MAX_LONE_SECOND_NOTE_FRACTION = 0.04;
const LONE_STRING_FRAME_COUNT = 20;

/** Over `frameCount` frames, the pitch stays within `maxJitterCents` RMS of a straight line. */
interface JitterLimit {
  frameCount: number;
  maxJitterCents: number;
}

const SMOOTH_LIMIT: JitterLimit = { frameCount: SMOOTHING_FRAME_COUNT, maxJitterCents: 5 };
/** An open string meets the first limit in 0.5 s, and an uneven bow a later one. Speech meets none. */
const STEADY_LIMITS: readonly JitterLimit[] = [
  { frameCount: 20, maxJitterCents: 2 },
  { frameCount: 40, maxJitterCents: 4.5 },
  { frameCount: 64, maxJitterCents: 8 },
];
const MAX_FRAME_COUNT = Math.max(...STEADY_LIMITS.map((limit) => limit.frameCount));

/** Extends `track` with `frame`, starts a new track at a jump, or returns null once the sound ends. */
export function updatePitchTrack(
  track: PitchTrack | null,
  pitchFrame: PitchFrame,
): PitchTrack | null {
  const { timeSec, hz } = pitchFrame;
  const liveTrack =
    track && timeSec - getLastFrame(track).timeSec <= MAX_DROPOUT_SEC ? track : null;
  if (hz === null) return liveTrack;

  const frame = { ...pitchFrame, hz };
  if (!liveTrack || Math.abs(computeCents(hz, getLastFrame(liveTrack).hz)) > MAX_STEP_CENTS) {
    return { frames: [frame], isSmooth: false, isSteady: false };
  }
  const frames = [...liveTrack.frames, frame].slice(-MAX_FRAME_COUNT);
  return {
    frames,
    isSmooth: liveTrack.isSmooth || meetsLimit(frames, SMOOTH_LIMIT),
    isSteady: liveTrack.isSteady || STEADY_LIMITS.some((limit) => meetsLimit(frames, limit)),
  };
}

export function getSmoothedHz(track: PitchTrack): number {
  return computeMedian(track.frames.slice(-SMOOTHING_FRAME_COUNT).map((frame) => frame.hz));
}

/** Tells whether one string is loud enough, over noise and other strings, to be measured. */
export function hasDominantString(track: PitchTrack): boolean {
  const frames = track.frames.slice(-SMOOTHING_FRAME_COUNT);
  return (
    computeMean(frames.map((frame) => frame.purity)) >= MIN_PURITY &&
    computeMean(frames.map((frame) => frame.secondNoteFraction)) <= MAX_SECOND_NOTE_FRACTION
  );
}

/** Stricter than `hasDominantString`: no second string has sounded lately, even a soft one. */
export function isLoneString(track: PitchTrack): boolean {
  const frames = track.frames.slice(-LONE_STRING_FRAME_COUNT);
  return (
    computeMean(frames.map((frame) => frame.secondNoteFraction)) <= MAX_LONE_SECOND_NOTE_FRACTION
  );
}

function getLastFrame(track: PitchTrack): PitchTrack['frames'][number] {
  return track.frames[track.frames.length - 1];
}

function meetsLimit(
  frames: PitchTrack['frames'],
  { frameCount, maxJitterCents }: JitterLimit,
): boolean {
  if (frames.length < frameCount) return false;
  const cents = frames.slice(-frameCount).map((frame) => computeCents(frame.hz, frames[0].hz));
  return computeResidual(cents) <= maxJitterCents;
}

/** RMS distance of equally spaced `values` from their least-squares line. */
function computeResidual(values: readonly number[]): number {
  const mean = computeMean(values);
  const offsets = values.map((_, index) => index - (values.length - 1) / 2);
  const slope =
    computeSum(offsets.map((offset, index) => offset * values[index])) /
    computeSum(offsets.map((offset) => offset ** 2));
  return Math.sqrt(
    computeMean(values.map((value, index) => (value - mean - slope * offsets[index]) ** 2)),
  );
}
