import { computeCents, getOpenStringHz } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { MIN_LEVEL_DBFS } from '../pitch/thresholds';
import type { PitchFrame } from '../pitch/types';
import {
  advanceTimers,
  HOLD_DURATION_SEC,
  INITIAL_TIMERS,
  selectHint,
  selectWarning,
} from './guidance';
import { identifyString } from './identifyString';
import { couldBeMainsHum } from './mainsHum';
import {
  getSmoothedHz,
  hasDominantString,
  isLoneString,
  MAX_DROPOUT_SEC,
  updatePitchTrack,
} from './pitchTrack';
import type {
  MeasuredReading,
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

  const hz = getSmoothedHz(track);
  const string = identifyString(state, hz, timeSec, tuning);
  if (!string) {
    return {
      ...state,
      reading: { hint: 'confirmString', hz },
      readingTimeSec: timeSec,
      timers: INITIAL_TIMERS,
    };
  }
  const followingState = followString(state, string, hz, timeSec + MAX_PAUSE_SEC);
  return measureString(followingState, string, track, timeSec, tuning);
}

export function followString(
  state: TunerState,
  string: StringName,
  hz: number,
  expiresAtSec: number,
): TunerState {
  const isSameString = string === state.followed?.string;
  return {
    ...state,
    followed: { string, hz, expiresAtSec },
    lastHzByString: { ...state.lastHzByString, [string]: hz },
    timers: isSameString ? state.timers : INITIAL_TIMERS,
    adjuster: isSameString ? state.adjuster : 'peg',
    reading:
      isSameString && state.reading.hint !== 'confirmString'
        ? state.reading
        : { hint: 'lowConfidence', cause: 'waiting' },
  };
}

function measureString(
  state: TunerState,
  string: StringName,
  track: PitchTrack,
  timeSec: number,
  tuning: Tuning,
): TunerState {
  const hz = getSmoothedHz(track);
  const cents = computeCents(hz, getOpenStringHz(string, tuning));
  const wholeCents = Math.round(cents);
  const timers = advanceTimers(state.timers, wholeCents);
  const hint = selectHint(wholeCents, timers);

  const unclearCause = hint === 'pegUp' ? findReasonNotToTighten(track) : null;
  if (unclearCause) return reportUnclear(state, unclearCause, timeSec);

  const reading: MeasuredReading = {
    hint,
    string,
    hz,
    cents,
    warning: selectWarning(wholeCents, timers),
  };
  return {
    ...state,
    reading,
    readingTimeSec: timeSec,
    timers,
    adjuster: ADJUSTERS[hint] ?? state.adjuster,
    tunedStrings: updateTunedStrings(state.tunedStrings, string, timers),
  };
}

/** Tightening is the one instruction that can break a string, so it needs more evidence. */
function findReasonNotToTighten(track: PitchTrack): UnclearCause | null {
  if (!track.isSteady) return 'waiting';
  if (!isLoneString(track)) return 'noSinglePitch';
  return couldBeMainsHum(getSmoothedHz(track)) ? 'mainsHum' : null;
}

function updateTunedStrings(
  tunedStrings: readonly StringName[],
  string: StringName,
  timers: TunerTimers,
): readonly StringName[] {
  if (tunedStrings.includes(string)) {
    return timers.offPitchSec >= HOLD_DURATION_SEC
      ? tunedStrings.filter((other) => other !== string)
      : tunedStrings;
  }
  return timers.inTuneSec >= HOLD_DURATION_SEC ? [...tunedStrings, string] : tunedStrings;
}

/** Keeps the current reading through a short dropout, so that the screen does not flicker. */
function reportUnclear(state: TunerState, cause: UnclearCause, timeSec: number): TunerState {
  const holdSec = state.reading.hint === 'confirmString' ? QUESTION_TIMEOUT_SEC : MAX_DROPOUT_SEC;
  const isUnchanged = state.reading.hint === 'lowConfidence' && state.reading.cause === cause;
  if (!isUnchanged && timeSec - state.readingTimeSec <= holdSec) return state;
  return {
    ...state,
    reading: { hint: 'lowConfidence', cause },
    readingTimeSec: timeSec,
    timers: { ...INITIAL_TIMERS, stall: state.timers.stall },
  };
}
