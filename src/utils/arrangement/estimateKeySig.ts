import { Note as TonalNote } from 'tonal';

import { findMinimum } from '../math/findMinimum';
import { computeSum } from '../math/statistics';
import { convertKeySigToFifths, KEY_SIGS, type KeyMode, parseKeySig } from '../music/keys';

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
/** A tune most often ends on its tonic. In units of log probability, like one telling note. */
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

function computeKeyCost(
  keySig: string,
  weightsByChroma: readonly number[],
  finalChroma: number,
): number {
  const { tonic, mode } = parseKeySig(keySig);
  const tonicChroma = TonalNote.get(tonic).chroma;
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
