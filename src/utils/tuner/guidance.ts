import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { MeasuredReading, TunerTimers, TuningHint } from './types';

export const IN_TUNE_CENTS = 5;
export const FINE_TUNER_CENTS = 25;
const TOO_TIGHT_CENTS = 100;

/** A string earns its tick after this long in tune, and loses it after this long off pitch. */
export const HOLD_DURATION_SEC = 1;

const STALL_TIMEOUT_SEC = 10;
/** Bow weight alone moves an open string by less than this. */
const STALL_TOLERANCE_CENTS = 10;

export const INITIAL_TIMERS: TunerTimers = { inTuneSec: 0, offPitchSec: 0, stall: null };

/** Advances the timers by one frame. In this module `cents` is the whole number on the screen. */
export function advanceTimers(timers: TunerTimers, cents: number): TunerTimers {
  const isInTune = Math.abs(cents) <= IN_TUNE_CENTS;
  return {
    inTuneSec: isInTune ? timers.inTuneSec + FRAME_HOP_SEC : 0,
    offPitchSec: isInTune ? 0 : timers.offPitchSec + FRAME_HOP_SEC,
    stall: cents < -FINE_TUNER_CENTS ? advanceStall(timers.stall, cents) : null,
  };
}

function advanceStall(stall: TunerTimers['stall'], cents: number): TunerTimers['stall'] {
  return stall && Math.abs(cents - stall.cents) <= STALL_TOLERANCE_CENTS
    ? { ...stall, durationSec: stall.durationSec + FRAME_HOP_SEC }
    : { cents, durationSec: 0 };
}

export function selectHint(cents: number, timers: TunerTimers): TuningHint {
  if (Math.abs(cents) > FINE_TUNER_CENTS) return cents < 0 ? 'pegUp' : 'pegDown';
  if (Math.abs(cents) > IN_TUNE_CENTS) return cents < 0 ? 'fineTunerUp' : 'fineTunerDown';
  return timers.inTuneSec >= HOLD_DURATION_SEC ? 'inTune' : 'inTunePending';
}

export function selectWarning(cents: number, timers: TunerTimers): MeasuredReading['warning'] {
  if (cents > TOO_TIGHT_CENTS) return 'tooTight';
  return timers.stall && timers.stall.durationSec >= STALL_TIMEOUT_SEC ? 'checkPeg' : null;
}
