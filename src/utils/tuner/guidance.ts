import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { MeasuredReading, TunerTimers, TuningHint } from './types';

export const IN_TUNE_CENTS = 5;
export const FINE_TUNER_CENTS = 25;
const TOO_TIGHT_CENTS = 100;

/** A string gets its tick after this long in tune, and loses it after this long off pitch. */
const HOLD_DURATION_SEC = 1;

const STALL_TIMEOUT_SEC = 10;
/** A stall ends at a change that only a peg explains. Each stroke may start sharp and then fall. */
const MAX_STALL_RISE_CENTS = 10;
const MAX_STALL_FALL_CENTS = 35;

export const INITIAL_TIMERS: TunerTimers = {
  inTuneSec: 0,
  pluckedInTuneSec: 0,
  offPitchSec: 0,
  stall: null,
};

/** Advances the timers by one frame. In this module `cents` is the whole number on the screen. */
export function advanceTimers(timers: TunerTimers, cents: number, isPlucked: boolean): TunerTimers {
  const isInTune = Math.abs(cents) <= IN_TUNE_CENTS;
  const pluckedInTuneSec = timers.pluckedInTuneSec + (isInTune && isPlucked ? FRAME_HOP_SEC : 0);
  return {
    inTuneSec: isInTune ? timers.inTuneSec + FRAME_HOP_SEC : 0,
    pluckedInTuneSec: hasStayedOffPitch(timers) ? 0 : pluckedInTuneSec,
    offPitchSec: isInTune ? 0 : timers.offPitchSec + FRAME_HOP_SEC,
    stall: cents < -FINE_TUNER_CENTS ? advanceStall(timers.stall, cents) : null,
  };
}

function advanceStall(stall: TunerTimers['stall'], cents: number): TunerTimers['stall'] {
  const isStalled =
    stall !== null &&
    cents <= stall.cents + MAX_STALL_RISE_CENTS &&
    cents >= stall.cents - MAX_STALL_FALL_CENTS;
  return isStalled
    ? { ...stall, durationSec: stall.durationSec + FRAME_HOP_SEC }
    : { cents, durationSec: 0 };
}

export function hasStayedOffPitch(timers: TunerTimers): boolean {
  return timers.offPitchSec >= HOLD_DURATION_SEC;
}

export function selectHint(cents: number, timers: TunerTimers): TuningHint {
  if (Math.abs(cents) > FINE_TUNER_CENTS) return cents < 0 ? 'pegUp' : 'pegDown';
  if (Math.abs(cents) > IN_TUNE_CENTS) return cents < 0 ? 'fineTunerUp' : 'fineTunerDown';
  const heldSec = Math.max(timers.inTuneSec, timers.pluckedInTuneSec);
  return heldSec >= HOLD_DURATION_SEC ? 'inTune' : 'inTunePending';
}

export function selectWarning(cents: number, timers: TunerTimers): MeasuredReading['warning'] {
  if (cents > TOO_TIGHT_CENTS) return 'tooTight';
  return timers.stall && timers.stall.durationSec >= STALL_TIMEOUT_SEC ? 'checkPeg' : null;
}
