import { computeCents, getOpenStringHz } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { MIN_LEVEL_DBFS } from '../pitch/thresholds';
import type { PitchFrame } from '../pitch/types';
import {
  advanceTimers,
  hasStayedOffPitch,
  INITIAL_TIMERS,
  selectHint,
  selectWarning,
} from './guidance';
import { identifyString } from './identifyString';
import { clearReading } from './initialState';
import { couldBeMainsHum } from './mainsHum';
import {
  getLastFrame,
  hasDominantString,
  isSingleString,
  MAX_DROPOUT_SEC,
  updatePitchTrack,
} from './pitchTrack';
import type {
  FollowedString,
  PitchTrack,
  TunerState,
  TunerTimers,
  TuningHint,
  UnclearCause,
} from './types';

/** Covers a retaken bow, or a turn of the peg between plucks. */
const MAX_PAUSE_SEC = 2.5;
/** The question outlasts the sound, because the player needs a hand to answer it. */
const QUESTION_TIMEOUT_SEC = 15;
/** Longer than a spoken syllable, whose question ends with it. */
const MIN_STROKE_SEC = 0.4;

const ADJUSTERS: Readonly<Partial<Record<TuningHint, TunerState['adjuster']>>> = {
  pegUp: 'peg',
  pegDown: 'peg',
  fineTunerUp: 'fineTuner',
  fineTunerDown: 'fineTuner',
};

export function applyFrame(
  previousState: TunerState,
  frame: PitchFrame,
  tuning: Tuning,
): TunerState {
  const { timeSec } = frame;
  const track = updatePitchTrack(previousState.track, frame);
  const state = { ...previousState, track };
  if (frame.levelDbfs < MIN_LEVEL_DBFS) return reportUnclear(state, 'tooQuiet', timeSec);
  if (frame.hz === null || !track || !hasDominantString(track)) {
    return reportUnclear(state, 'noSinglePitch', timeSec);
  }
  if (!track.isSmooth) return reportUnclear(state, 'waiting', timeSec);

  const string = identifyString(state, track, tuning);
  if (!string) return askForString(state, track);

  const followed = {
    string,
    hz: track.hz,
    trackStartTimeSec: track.startTimeSec,
    expiresAtSec: timeSec + MAX_PAUSE_SEC,
  };
  return measureString(followString(state, followed), string, track, tuning);
}

function askForString(previousState: TunerState, track: PitchTrack): TunerState {
  const { timeSec } = getLastFrame(track);
  const state = { ...previousState, unidentified: { hz: track.hz, timeSec } };
  if (!isSingleString(track)) return reportUnclear(state, 'noSinglePitch', timeSec);

  const isStroke = track.isPlucked || timeSec - track.startTimeSec >= MIN_STROKE_SEC;
  const expiresAtSec = timeSec + (isStroke ? QUESTION_TIMEOUT_SEC : MAX_DROPOUT_SEC);
  return {
    ...state,
    reading: { hint: 'confirmString', hz: track.hz },
    readingExpiresAtSec: Math.max(state.readingExpiresAtSec, expiresAtSec),
    timers: INITIAL_TIMERS,
  };
}

export function followString(state: TunerState, followed: FollowedString): TunerState {
  const isSameString = followed.string === state.followed?.string;
  const keepsReading = isSameString && state.reading.hint !== 'confirmString';
  return {
    ...(keepsReading ? state : clearReading(state)),
    followed,
    unidentified: null,
    lastHzByString: { ...state.lastHzByString, [followed.string]: followed.hz },
  };
}

function measureString(
  state: TunerState,
  string: StringName,
  track: PitchTrack,
  tuning: Tuning,
): TunerState {
  const { timeSec } = getLastFrame(track);
  const cents = computeCents(track.hz, getOpenStringHz(string, tuning));
  const wholeCents = Math.round(cents);
  const timers = advanceTimers(state.timers, wholeCents, track.isPlucked);
  const hint = selectHint(wholeCents, timers);

  const unclearCause = hint === 'pegUp' ? findReasonNotToTighten(track) : null;
  if (unclearCause) return reportUnclear(state, unclearCause, timeSec);

  return {
    ...state,
    reading: { hint, string, hz: track.hz, cents, warning: selectWarning(wholeCents, timers) },
    readingExpiresAtSec: timeSec + MAX_DROPOUT_SEC,
    timers,
    adjuster: ADJUSTERS[hint] ?? state.adjuster,
    tunedStrings: updateTunedStrings(state.tunedStrings, string, hint, timers),
  };
}

/** Tightening is the one instruction that can break a string, so it needs more evidence. */
function findReasonNotToTighten(track: PitchTrack): UnclearCause | null {
  if (track.firstSteadyHz === null) return 'waiting';
  if (!isSingleString(track)) return 'noSinglePitch';
  return couldBeMainsHum(track) ? 'mainsHum' : null;
}

function updateTunedStrings(
  tunedStrings: readonly StringName[],
  string: StringName,
  hint: TuningHint,
  timers: TunerTimers,
): readonly StringName[] {
  if (tunedStrings.includes(string)) {
    return hasStayedOffPitch(timers)
      ? tunedStrings.filter((other) => other !== string)
      : tunedStrings;
  }
  return hint === 'inTune' ? [...tunedStrings, string] : tunedStrings;
}

/** Keeps the current reading through a short dropout, so that the screen does not flicker. */
function reportUnclear(state: TunerState, cause: UnclearCause, timeSec: number): TunerState {
  const isUnchanged = state.reading.hint === 'lowConfidence' && state.reading.cause === cause;
  if (!isUnchanged && timeSec <= state.readingExpiresAtSec) return state;
  return {
    ...state,
    reading: { hint: 'lowConfidence', cause },
    readingExpiresAtSec: timeSec + MAX_DROPOUT_SEC,
    timers: { ...state.timers, inTuneSec: 0 },
  };
}
