/** Pitches and tonics are compared on a grid of 10 cents. */
export const STEPS_PER_SEMITONE = 10;
export const STEPS_PER_OCTAVE = 12 * STEPS_PER_SEMITONE;

/** The semitone that a pitch most probably stands for. */
interface DegreeMatch {
  /** Negative log probability. */
  cost: number;
  /** Positive when the pitch is sharp of that semitone. */
  errorSteps: number;
}

/** Standard deviation of an untrained singer's notes about their own scale: 25 cents. */
const INTONATION_DEVIATION_STEPS = 2.5;
/** Semitones above the tonic. A minor tune uses the scale of its relative major. */
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
/** Moves the boundary between a scale note and a chromatic note by 12 cents, and no further. */
const CHROMATIC_COST = 2;

/** Indexed by steps above the tonic. */
const DEGREE_MATCHES = Array.from({ length: STEPS_PER_OCTAVE }, (_, steps) => {
  const lower = createDegreeMatch(steps, Math.floor(steps / STEPS_PER_SEMITONE));
  const upper = createDegreeMatch(steps, Math.ceil(steps / STEPS_PER_SEMITONE));
  return lower.cost <= upper.cost ? lower : upper;
});

/** `pitchSteps` counts from MIDI 0, and `tonicSteps` is in [0, `STEPS_PER_OCTAVE`). */
export function matchDegree(pitchSteps: number, tonicSteps: number): DegreeMatch {
  return DEGREE_MATCHES[(pitchSteps - tonicSteps + STEPS_PER_OCTAVE) % STEPS_PER_OCTAVE];
}

function createDegreeMatch(steps: number, semitones: number): DegreeMatch {
  const errorSteps = steps - semitones * STEPS_PER_SEMITONE;
  const scaleCost = MAJOR_SCALE.includes(semitones % 12) ? 0 : CHROMATIC_COST;
  return { errorSteps, cost: (errorSteps / INTONATION_DEVIATION_STEPS) ** 2 / 2 + scaleCost };
}
