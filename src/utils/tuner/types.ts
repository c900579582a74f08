import type { StringName } from '../music/types';
import type { PitchFrame } from '../pitch/types';

/** The hints that measure a known string against its target. */
export type TuningHint =
  'pegUp' | 'pegDown' | 'fineTunerUp' | 'fineTunerDown' | 'inTunePending' | 'inTune';

export type TunerHint = TuningHint | 'confirmString' | 'lowConfidence';

/** Why there is no measurement. `waiting`: no note has been steady for long enough. */
export type UnclearCause = 'waiting' | 'tooQuiet' | 'noSinglePitch' | 'mainsHum';

export interface MeasuredReading {
  hint: TuningHint;
  string: StringName;
  hz: number;
  cents: number;
  warning: 'tooTight' | 'checkPeg' | null;
}

export type TunerReading =
  | MeasuredReading
  | { hint: 'confirmString'; hz: number }
  | { hint: 'lowConfidence'; cause: UnclearCause };

export type TrackFrame = PitchFrame & { hz: number };

/** A run of confident frames whose pitch moves continuously. Its flags stay set until it ends. */
export interface PitchTrack {
  /** The latest frames, oldest first. */
  frames: readonly TrackFrame[];
  /** The current pitch, smoothed. */
  hz: number;
  startTimeSec: number;
  peakLevelDbfs: number;
  /** Has moved smoothly for long enough to be a note, unlike most of speech. */
  isSmooth: boolean;
  isPlucked: boolean;
  /** The pitch at which it was first as steady as an open string, unlike a voice; else null. */
  firstSteadyHz: number | null;
}

/** The latest detection of a sound. */
export interface Detection {
  hz: number;
  timeSec: number;
}

/** The string that was last measured or confirmed. */
export interface FollowedString {
  string: StringName;
  hz: number;
  /** Identifies the track in which it was last measured, if any. */
  trackStartTimeSec: number | null;
  /** A new track near `hz` counts as this string until then. */
  expiresAtSec: number;
}

/** Seconds of measured sound for which each condition has held. */
export interface TunerTimers {
  inTuneSec: number;
  /** Summed over plucks, because one pluck may last less than a second and starts sharp. */
  pluckedInTuneSec: number;
  offPitchSec: number;
  /** "Turn peg up" has shown while the pitch stayed near `cents`. */
  stall: { cents: number; durationSec: number } | null;
}

export interface TunerState {
  reading: TunerReading;
  /** `reading` stays until then if no frame gives a new one. */
  readingExpiresAtSec: number;
  /** Null in Auto mode. */
  selectedString: StringName | null;
  tunedStrings: readonly StringName[];
  /** What the latest instruction for the followed string asked the player to turn. */
  adjuster: 'peg' | 'fineTuner';
  track: PitchTrack | null;
  followed: FollowedString | null;
  /** The sound that last needed "Which string?"; null once a string is known. */
  unidentified: Detection | null;
  lastHzByString: Readonly<Partial<Record<StringName, number>>>;
  timers: TunerTimers;
}

export type TunerEvent =
  | { type: 'frame'; frame: PitchFrame }
  /** Null selects Auto mode. */
  | { type: 'selectString'; string: StringName | null }
  | { type: 'confirmString'; string: StringName }
  | { type: 'clearTicks' }
  /** Frame times start again from 0. */
  | { type: 'restartCapture' };
