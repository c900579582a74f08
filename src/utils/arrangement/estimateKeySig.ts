import { findMinimum } from '../math/findMinimum';
import { computeSum } from '../math/statistics';
import {
  convertKeySigToFifths,
  getTonicChroma,
  KEY_SIGS,
  type KeyMode,
  parseKeySig,
} from '../music/keys';
import type { Melody } from './types';

interface PitchedEvent {
  midi: number;
  durationBeats: number;
}

/**
 * Rough share of a melody that each semitone above the tonic takes. Notes outside the scale are
 * rare, so a key that needs accidentals loses to one that needs none.
 */
const DEGREE_PROBABILITIES: Readonly<Record<KeyMode, readonly number[]>> = {
  major: [0.2, 0.003, 0.15, 0.004, 0.18, 0.11, 0.008, 0.19, 0.003, 0.085, 0.006, 0.06],
  minor: [0.2, 0.004, 0.14, 0.17, 0.004, 0.12, 0.004, 0.2, 0.055, 0.015, 0.045, 0.04],
};
/** A tune most often ends on its tonic. In units of log probability. */
const FINAL_TONIC_BONUS = 1.5;
/** Decides between enharmonic keys, and otherwise only between near ties. */
const COST_PER_KEY_ACCIDENTAL = 0.05;
/** A long final note or pedal should not outweigh the rest of the tune. */
const MAX_NOTE_WEIGHT_BEATS = 2;

/** Returns the most likely key of at least one note, such as "D" or "F#m". */
export function estimateKeySig(notes: readonly PitchedEvent[], candidates = KEY_SIGS): string {
  const weightsByChroma = new Array<number>(12).fill(0);
  for (const { midi, durationBeats } of notes) {
    weightsByChroma[getChroma(midi)] += Math.min(durationBeats, MAX_NOTE_WEIGHT_BEATS);
  }
  const finalChroma = getChroma(notes[notes.length - 1].midi);
  return findMinimum(candidates, (keySig) => computeKeyCost(keySig, weightsByChroma, finalChroma));
}

/** Chooses between the major and the minor key of the opening signature, by the last note if it can. */
export function inferKeyMode(melody: Melody): Melody {
  const fifths = convertKeySigToFifths(melody.keySig);
  const candidates = KEY_SIGS.filter((keySig) => convertKeySigToFifths(keySig) === fifths);
  const endBeat = melody.keyChanges[0]?.startBeat ?? Infinity;
  const notes = melody.notes.filter((note) => note.startBeat < endBeat);
  const finalChroma = getChroma(notes[notes.length - 1].midi);
  const finalNoteKeySig = candidates.find((keySig) => getTonicChroma(keySig) === finalChroma);
  return { ...melody, keySig: finalNoteKeySig ?? estimateKeySig(notes, candidates) };
}

function computeKeyCost(
  keySig: string,
  weightsByChroma: readonly number[],
  finalChroma: number,
): number {
  const { mode } = parseKeySig(keySig);
  const tonicChroma = getTonicChroma(keySig);
  const logLikelihood = computeSum(
    DEGREE_PROBABILITIES[mode].map(
      (probability, degree) => weightsByChroma[(tonicChroma + degree) % 12] * Math.log(probability),
    ),
  );
  const accidentalCost = COST_PER_KEY_ACCIDENTAL * Math.abs(convertKeySigToFifths(keySig));
  return accidentalCost - logLikelihood - (finalChroma === tonicChroma ? FINAL_TONIC_BONUS : 0);
}

function getChroma(midi: number): number {
  return Math.round(midi) % 12;
}
