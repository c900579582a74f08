import { computeCents } from '../music/tuning';
import { getLastFrame } from './pitchTrack';
import type { PitchTrack } from './types';

/** The first four harmonics of the 50 Hz and 60 Hz grids. */
const HUM_FREQUENCIES_HZ = [50, 60, 100, 120, 150, 180, 200, 240];
/** A grid holds its frequency within about 0.3%. */
const HUM_TOLERANCE_CENTS = 6;
/** Hum cannot move this far. */
const MIN_GLIDE_CENTS = 30;
/** After a larger fall in level, the string may have stopped and left only the hum. */
const MAX_LEVEL_DROP_DB = 6;

/** True at a mains frequency, unless a string has glided there and is still sounding. */
export function couldBeMainsHum(track: PitchTrack): boolean {
  const { hz, firstSteadyHz, peakLevelDbfs } = track;
  const hasGlided = Math.abs(computeCents(hz, firstSteadyHz ?? hz)) >= MIN_GLIDE_CENTS;
  const hasKeptLevel = peakLevelDbfs - getLastFrame(track).levelDbfs <= MAX_LEVEL_DROP_DB;
  if (hasGlided && hasKeptLevel) return false;

  return HUM_FREQUENCIES_HZ.some(
    (humHz) => Math.abs(computeCents(hz, humHz)) <= HUM_TOLERANCE_CENTS,
  );
}
