import { computeMedian, computeQuantile } from '../math/statistics';
import type { SungNote } from './types';

/** The voice's level is taken this high among the notes, so that one loud knock does not set it. */
const VOICE_LEVEL_QUANTILE = 0.8;
/** Wider than the dynamics of a hum. Anything quieter is the room: a fan, a clock or mains hum. */
const MAX_LEVEL_DROP_DB = 18;
/** A melody stays within an octave and a fifth of its median pitch. */
const MAX_DISTANCE_SEMITONES = 19.5;

/** Drops the sounds that are far quieter than the voice, or far outside its register. */
export function removeBackgroundNotes(notes: readonly SungNote[]): SungNote[] {
  if (notes.length === 0) {
    return [];
  }
  const levels = notes.map((note) => note.levelDbfs);
  const minLevelDbfs = computeQuantile(levels, VOICE_LEVEL_QUANTILE) - MAX_LEVEL_DROP_DB;
  const loudNotes = notes.filter((note) => note.levelDbfs >= minLevelDbfs);
  const medianPitch = computeMedian(loudNotes.map((note) => note.pitch));
  return loudNotes.filter((note) => Math.abs(note.pitch - medianPitch) <= MAX_DISTANCE_SEMITONES);
}
