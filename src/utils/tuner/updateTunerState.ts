import { STRING_NAMES } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { applyFrame, followString } from './applyFrame';
import { clearReading } from './initialState';
import type { MeasuredReading, TunerEvent, TunerReading, TunerState } from './types';

/** Cellists tune from the A string down. */
const TUNING_ORDER = [...STRING_NAMES].reverse();

export function updateTunerState(state: TunerState, event: TunerEvent, tuning: Tuning): TunerState {
  switch (event.type) {
    case 'frame':
      return applyFrame(state, event.frame, tuning);
    case 'selectString':
      return { ...clearMeasurement(state), selectedString: event.string };
    case 'confirmString':
      return confirmString(state, event.string);
    case 'clearTicks':
      return { ...clearMeasurement(state), tunedStrings: [] };
    case 'restartCapture':
      return { ...clearMeasurement(state), track: null };
  }
}

export function isMeasured(reading: TunerReading): reading is MeasuredReading {
  return 'cents' in reading;
}

/** Returns the first string in tuning order that has no tick, or null when all four have one. */
export function findNextString(tunedStrings: readonly StringName[]): StringName | null {
  return TUNING_ORDER.find((string) => !tunedStrings.includes(string)) ?? null;
}

/** Returns the string whose target the screen shows, also while nothing is measured. */
export function getTargetString(state: TunerState): StringName {
  return state.selectedString ?? state.followed?.string ?? TUNING_ORDER[0];
}

/** The followed string stays on screen, but the next sound has to be identified afresh. */
function clearMeasurement(state: TunerState): TunerState {
  const followed = state.followed && {
    ...state.followed,
    trackStartTimeSec: null,
    expiresAtSec: 0,
  };
  return { ...clearReading(state), followed, unidentified: null };
}

function confirmString(state: TunerState, string: StringName): TunerState {
  if (state.reading.hint !== 'confirmString') return state;
  const { hz } = state.reading;
  // The answer does not expire while the player picks up the bow again.
  return {
    ...followString(state, { string, hz, trackStartTimeSec: null, expiresAtSec: Infinity }),
    selectedString: state.selectedString && string,
  };
}
