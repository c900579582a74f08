import { computeMean } from '../math/statistics';
import { matchDegree, STEPS_PER_SEMITONE } from './scaleGrid';
import { trackTonic } from './trackTonic';

/**
 * Rounds fractional MIDI numbers on the singer's own scale, which may lie between the reference
 * semitones and may drift. Rounding each by itself would change the intervals of such a voice.
 */
export function roundToSemitones(pitches: readonly number[]): number[] {
  if (pitches.length === 0) {
    return [];
  }
  const pitchesInSteps = pitches.map((pitch) => Math.round(pitch * STEPS_PER_SEMITONE));
  const tonics = trackTonic(pitchesInSteps);
  const tuningOffsets = unwrapTuningOffsets(tonics);
  const midis = pitchesInSteps.map((pitchSteps, index) => {
    const { errorSteps } = matchDegree(pitchSteps, tonics[index]);
    return (pitchSteps - errorSteps - tuningOffsets[index]) / STEPS_PER_SEMITONE;
  });
  // Of the transpositions of this melody, the one nearest to the voice as a whole.
  const shift = Math.round(computeMean(pitches) - computeMean(midis));
  return midis.map((midi) => midi + shift);
}

/** Returns each tonic's distance from the reference semitones, in steps, accumulating any drift. */
function unwrapTuningOffsets(tonics: readonly number[]): number[] {
  let offsetSteps = 0;
  return tonics.map((tonic) => {
    const semitoneCount = Math.round((tonic - offsetSteps) / STEPS_PER_SEMITONE);
    offsetSteps = tonic - semitoneCount * STEPS_PER_SEMITONE;
    return offsetSteps;
  });
}
