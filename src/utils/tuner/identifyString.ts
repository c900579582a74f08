import { computeCents, getOpenStringHz, STRING_NAMES } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { FINE_TUNER_CENTS } from './guidance';
import type { TunerState } from './types';

/** A sound that starts further than this from its target could be any string. */
const MAX_START_CENTS = 100;

/** How far a string may move between strokes. A fall leads to "Turn peg up", so it gets less room. */
const MAX_UNHEARD_RISE_CENTS = 150;
const MAX_UNHEARD_FALL_CENTS = 80;
/** How far a player may have turned a silent string: half of the way to the next one. */
const MAX_SILENT_TURN_CENTS = 350;

/** The natural harmonics that a player uses for tuning. */
const HARMONICS = [2, 3, 4];
const HARMONIC_TOLERANCE_CENTS = 40;

/** Returns the string that sounds at `hz`, or null when the player has to say which it is. */
export function identifyString(
  state: TunerState,
  hz: number,
  timeSec: number,
  tuning: Tuning,
): StringName | null {
  const { followed, reading, selectedString, lastHzByString } = state;
  if (followed && timeSec <= followed.expiresAtSec && isContinuous(followed.hz, hz))
    return followed.string;

  const getCents = (string: StringName): number =>
    Math.round(computeCents(hz, getOpenStringHz(string, tuning)));
  const candidates = selectedString ? [selectedString] : STRING_NAMES;
  const nearString = candidates.find((string) => Math.abs(getCents(string)) <= MAX_START_CENTS);
  if (!nearString) return null;

  // An unidentified string does not become known by being turned towards a target.
  if (reading.hint === 'confirmString') {
    const needsPegUp = getCents(nearString) < -FINE_TUNER_CENTS;
    if (isContinuous(reading.hz, hz) || (needsPegUp && couldSoundAt(reading.hz, hz))) return null;
  }

  // A D string left a fifth sharp sounds like an A, however long the pause has been.
  const couldBeAnotherString = STRING_NAMES.some(
    (string) => string !== nearString && couldSoundAt(lastHzByString[string], hz),
  );
  return couldBeAnotherString ? null : nearString;
}

function isContinuous(lastHz: number, hz: number): boolean {
  const cents = computeCents(hz, lastHz);
  return cents <= MAX_UNHEARD_RISE_CENTS && cents >= -MAX_UNHEARD_FALL_CENTS;
}

/** Tells whether a string last detected at `lastHz` could now give `hz`, open or as a harmonic. */
function couldSoundAt(lastHz: number | undefined, hz: number): boolean {
  if (lastHz === undefined) return false;
  const getDistanceCents = (targetHz: number): number => Math.abs(computeCents(hz, targetHz));
  return (
    getDistanceCents(lastHz) <= MAX_SILENT_TURN_CENTS ||
    HARMONICS.some((harmonic) => getDistanceCents(harmonic * lastHz) <= HARMONIC_TOLERANCE_CENTS)
  );
}
