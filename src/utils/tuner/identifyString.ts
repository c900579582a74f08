import { computeCents, getOpenStringHz, STRING_NAMES } from '../music/tuning';
import type { StringName, Tuning } from '../music/types';
import { FINE_TUNER_CENTS } from './guidance';
import { getLastFrame } from './pitchTrack';
import type { Detection, FollowedString, PitchTrack, TunerState } from './types';

/** A sound that starts further than this from its target could be any string. */
const MAX_START_CENTS = 100;
/** For this long, a new sound may come from the string that could not be identified. */
const UNIDENTIFIED_TIMEOUT_SEC = 15;

/** How far a string may move between strokes. A fall leads to "Turn peg up", so its limit is lower. */
const MAX_PAUSE_RISE_CENTS = 150;
const MAX_PAUSE_FALL_CENTS = 80;
/** How far a player may have turned a silent string: half of the way to the next one. */
const MAX_SILENT_TURN_CENTS = 350;

/** The natural harmonics that a player uses for tuning. */
const HARMONICS = [2, 3, 4];
const HARMONIC_TOLERANCE_CENTS = 40;

/** Returns the string that `track` comes from, or null when the player has to say which it is. */
export function identifyString(
  { followed, unidentified, selectedString, lastHzByString }: TunerState,
  track: PitchTrack,
  tuning: Tuning,
): StringName | null {
  if (followed && continuesFollowedString(followed, track)) return followed.string;

  const getCents = (string: StringName): number =>
    Math.round(computeCents(track.hz, getOpenStringHz(string, tuning)));
  const candidates = selectedString ? [selectedString] : STRING_NAMES;
  const nearString = candidates.find((string) => Math.abs(getCents(string)) <= MAX_START_CENTS);
  if (!nearString) return null;

  const needsPegUp = getCents(nearString) < -FINE_TUNER_CENTS;
  if (unidentified && couldBeUnidentifiedString(unidentified, track, needsPegUp)) return null;

  // A D string left a fifth sharp sounds like an A, however long the pause has been.
  const couldBeAnotherString = STRING_NAMES.some(
    (string) => string !== nearString && couldSoundAt(lastHzByString[string], track.hz),
  );
  return couldBeAnotherString ? null : nearString;
}

function continuesFollowedString(followed: FollowedString, track: PitchTrack): boolean {
  if (followed.trackStartTimeSec === track.startTimeSec) return true;
  return (
    getLastFrame(track).timeSec <= followed.expiresAtSec && isContinuous(followed.hz, track.hz)
  );
}

/** An unidentified string does not become known by being turned towards a target. */
function couldBeUnidentifiedString(
  { hz, timeSec }: Detection,
  track: PitchTrack,
  needsPegUp: boolean,
): boolean {
  if (getLastFrame(track).timeSec - timeSec > UNIDENTIFIED_TIMEOUT_SEC) return false;
  return isContinuous(hz, track.hz) || (needsPegUp && couldSoundAt(hz, track.hz));
}

function isContinuous(lastHz: number, hz: number): boolean {
  const cents = computeCents(hz, lastHz);
  return cents <= MAX_PAUSE_RISE_CENTS && cents >= -MAX_PAUSE_FALL_CENTS;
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
