import { matchDegree, STEPS_PER_OCTAVE, STEPS_PER_SEMITONE } from './scaleGrid';

/** The cheapest paths up to one note. Both arrays are indexed by the tonic at that note. */
interface Paths {
  costs: number[];
  previousTonics: number[];
}

/** For moving the tonic by one step between two notes, as a negative log probability. */
const DRIFT_COST = 0.8;
/** For moving it by whole semitones. Below ten steps of drift, so a modulation is never drift. */
const KEY_CHANGE_COST = 6;

/** Returns the pitch class of the singer's tonic at each note, in steps, by a Viterbi search. */
export function trackTonic(pitchesInSteps: readonly number[]): number[] {
  let costs = new Array<number>(STEPS_PER_OCTAVE).fill(0);
  const previousTonicsByNote: number[][] = [];
  for (const pitchSteps of pitchesInSteps) {
    const paths = extendPaths(costs, pitchSteps);
    previousTonicsByNote.push(paths.previousTonics);
    costs = paths.costs;
  }

  const tonics: number[] = [];
  let tonic = costs.indexOf(Math.min(...costs));
  for (const previousTonics of previousTonicsByNote.reverse()) {
    tonics.push(tonic);
    tonic = previousTonics[tonic];
  }
  return tonics.reverse();
}

function extendPaths(costs: readonly number[], pitchSteps: number): Paths {
  const cheapestTonics = findCheapestTonics(costs);
  const paths: Paths = { costs: [], previousTonics: [] };
  for (let tonic = 0; tonic < STEPS_PER_OCTAVE; tonic += 1) {
    const flatterTonic = (tonic + STEPS_PER_OCTAVE - 1) % STEPS_PER_OCTAVE;
    const sharperTonic = (tonic + 1) % STEPS_PER_OCTAVE;
    const driftTonic = costs[flatterTonic] < costs[sharperTonic] ? flatterTonic : sharperTonic;
    const keyChangeTonic = cheapestTonics[tonic % STEPS_PER_SEMITONE];

    let previousTonic = tonic;
    let cost = costs[tonic];
    if (costs[driftTonic] + DRIFT_COST < cost) {
      previousTonic = driftTonic;
      cost = costs[driftTonic] + DRIFT_COST;
    }
    if (costs[keyChangeTonic] + KEY_CHANGE_COST < cost) {
      previousTonic = keyChangeTonic;
      cost = costs[keyChangeTonic] + KEY_CHANGE_COST;
    }
    paths.previousTonics.push(previousTonic);
    paths.costs.push(cost + matchDegree(pitchSteps, tonic).cost);
  }
  return paths;
}

/** Returns, for each step within a semitone, the cheapest of the twelve tonics on that step. */
function findCheapestTonics(costs: readonly number[]): number[] {
  const tonics = Array.from({ length: STEPS_PER_SEMITONE }, (_, step) => step);
  for (let tonic = STEPS_PER_SEMITONE; tonic < STEPS_PER_OCTAVE; tonic += 1) {
    const step = tonic % STEPS_PER_SEMITONE;
    if (costs[tonic] < costs[tonics[step]]) {
      tonics[step] = tonic;
    }
  }
  return tonics;
}
