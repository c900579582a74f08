import { clampValue, computeMedian, computeQuantile } from '../math/statistics';
import type { PitchFrame } from '../pitch/types';
import type { SungNote } from './types';

/** A voice is purer than this even in a noisy room. Most ticks and rattles are not. */
const MIN_PURITY = 0.62;
/** The voice's level is taken this high among the notes, so that one loud knock does not set it. */
const VOICE_LEVEL_QUANTILE = 0.8;
/** Wider than the dynamics of a hum. Anything quieter is the room: a fan, a clock or mains hum. */
const MAX_LEVEL_DROP_DB = 18;
/** A constant drone is the quietest sound in a recording, so it lies near this quantile. */
const FLOOR_LEVEL_QUANTILE = 0.02;
const FLOOR_MARGIN_DB = 3;
/** A floor closer than this to the voice is the voice itself, in a recording with no pause. */
const MIN_FLOOR_DROP_DB = 10;
/** A melody stays within two octaves of its median pitch. */
const MAX_DISTANCE_SEMITONES = 24.5;

/** Drops the sounds that are noisy, far quieter than the voice, or far outside its register. */
export function removeBackgroundNotes(
  notes: readonly SungNote[],
  frames: readonly PitchFrame[],
): SungNote[] {
  const pureNotes = notes.filter((note) => note.purity >= MIN_PURITY);
  if (pureNotes.length === 0) {
    return [];
  }
  const minLevelDbfs = computeMinVoiceLevelDbfs(pureNotes, frames);
  const loudNotes = pureNotes.filter((note) => note.levelDbfs >= minLevelDbfs);
  const medianPitch = computeMedian(loudNotes.map((note) => note.pitch));
  return loudNotes.filter((note) => Math.abs(note.pitch - medianPitch) <= MAX_DISTANCE_SEMITONES);
}

function computeMinVoiceLevelDbfs(
  notes: readonly SungNote[],
  frames: readonly PitchFrame[],
): number {
  const noteLevels = notes.map((note) => note.levelDbfs);
  const frameLevels = frames.map((frame) => frame.levelDbfs);
  const voiceDbfs = computeQuantile(noteLevels, VOICE_LEVEL_QUANTILE);
  const floorDbfs = computeQuantile(frameLevels, FLOOR_LEVEL_QUANTILE) + FLOOR_MARGIN_DB;
  return clampValue(floorDbfs, voiceDbfs - MAX_LEVEL_DROP_DB, voiceDbfs - MIN_FLOOR_DROP_DB);
}
