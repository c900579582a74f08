import { INITIAL_TIMERS } from './guidance';
import type { TunerState } from './types';

export const INITIAL_TUNER_STATE: TunerState = {
  reading: { hint: 'lowConfidence', cause: 'waiting' },
  readingExpiresAtSec: 0,
  selectedString: null,
  tunedStrings: [],
  adjuster: 'peg',
  track: null,
  followed: null,
  unidentified: null,
  lastHzByString: {},
  timers: INITIAL_TIMERS,
};

/** Resets the reading and what was derived from it, but not what is known about the strings. */
export function clearReading(state: TunerState): TunerState {
  const { reading, readingExpiresAtSec, adjuster, timers } = INITIAL_TUNER_STATE;
  return { ...state, reading, readingExpiresAtSec, adjuster, timers };
}
