import { computeMean, computeMedian } from '../math/statistics';
import { computeCents } from '../music/tuning';
import type { PitchFrame } from '../pitch/types';
import {
  completesPluck,
  hasSmoothPitch,
  hasSteadyPitch,
  MAX_TRACK_FRAME_COUNT,
} from './steadiness';
import type { PitchTrack, TrackFrame } from './types';

/** A dropout this short, such as a bow change, does not end a track. */
export const MAX_DROPOUT_SEC = 0.3;
/** A larger step between frames is a new sound; a peg moves a string more slowly. */
const MAX_STEP_CENTS = 50;

/** About 0.15 s: enough to reject an outlier while the needle still follows a peg. */
const SMOOTHING_FRAME_COUNT = 7;
/** A plucked string in a noisy room stays above this; the tones in background noise do not. */
const MIN_PURITY = 0.78;
/** A neighbouring string gives these fractions when it is about 8 and 16 dB softer. */
const MAX_SECOND_NOTE_FRACTION = 0.11;
const MAX_SINGLE_STRING_FRACTION = 0.04;
const SINGLE_STRING_FRAME_COUNT = 20;

/** Extends `track` with `pitchFrame`, starts a new track at a jump, or returns null after the sound. */
export function updatePitchTrack(
  track: PitchTrack | null,
  pitchFrame: PitchFrame,
): PitchTrack | null {
  const { timeSec, hz } = pitchFrame;
  const isActive = track !== null && timeSec - getLastFrame(track).timeSec <= MAX_DROPOUT_SEC;
  if (hz === null) return isActive ? track : null;

  const frame = { ...pitchFrame, hz };
  return isActive && Math.abs(computeCents(hz, getLastFrame(track).hz)) <= MAX_STEP_CENTS
    ? extendTrack(track, frame)
    : startTrack(frame);
}

function startTrack(frame: TrackFrame): PitchTrack {
  return {
    frames: [frame],
    hz: frame.hz,
    startTimeSec: frame.timeSec,
    peakLevelDbfs: frame.levelDbfs,
    isSmooth: false,
    isPlucked: false,
    firstSteadyHz: null,
  };
}

function extendTrack(track: PitchTrack, frame: TrackFrame): PitchTrack {
  const frames = [...track.frames, frame].slice(-MAX_TRACK_FRAME_COUNT);
  const hz = computeMedian(frames.slice(-SMOOTHING_FRAME_COUNT).map((recent) => recent.hz));
  const isPlucked = track.isPlucked || completesPluck(frames);
  return {
    frames,
    hz,
    startTimeSec: track.startTimeSec,
    peakLevelDbfs: Math.max(track.peakLevelDbfs, frame.levelDbfs),
    isSmooth: track.isSmooth || isPlucked || hasSmoothPitch(frames),
    isPlucked,
    firstSteadyHz: track.firstSteadyHz ?? (isPlucked || hasSteadyPitch(frames) ? hz : null),
  };
}

export function getLastFrame(track: PitchTrack): TrackFrame {
  return track.frames[track.frames.length - 1];
}

/** Tells whether one string is loud enough, over noise and other strings, to be measured. */
export function hasDominantString(track: PitchTrack): boolean {
  const frames = track.frames.slice(-SMOOTHING_FRAME_COUNT);
  return (
    computeMean(frames.map((frame) => frame.purity)) >= MIN_PURITY &&
    computeMean(frames.map((frame) => frame.secondNoteFraction)) <= MAX_SECOND_NOTE_FRACTION
  );
}

/** Stricter than `hasDominantString`: no soft second string, recently or for most of the track. */
export function isSingleString(track: PitchTrack): boolean {
  const fractions = track.frames.map((frame) => frame.secondNoteFraction);
  // A pluck always sets the body and the other strings ringing.
  const maxFraction = track.isPlucked ? MAX_SECOND_NOTE_FRACTION : MAX_SINGLE_STRING_FRACTION;
  return (
    computeMean(fractions.slice(-SINGLE_STRING_FRAME_COUNT)) <= maxFraction &&
    computeMedian(fractions) <= maxFraction
  );
}
