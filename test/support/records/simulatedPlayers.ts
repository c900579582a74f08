import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';
import { STRING_NAMES } from '@/utils/music/tuning';
import type { Note, Score } from '@/utils/music/types';
import { analyzeIntonation, listPitchBiases } from '@/utils/progress/intonation';

import { type SimulatedPlayer, simulateSessions } from '../../../dev/history/simulateSessions';
import {
  createSeededRandom,
  drawNormalValue,
  pickRandom,
  type RandomGenerator,
} from '../../../dev/random';
import { createTestScore } from '../music/scores';

/** How one simulated player differs from an unbiased one. */
interface PlayerTraits {
  getFingerCents?(note: Note): number;
  /** Errors that are not a tendency of a finger. */
  getOtherCents?(note: Note, sessionIndex: number): number;
}

/** `target` is a random stopped note and `sign` is 1 or -1. */
type Scenario = (target: Note, sign: number, getRandom: RandomGenerator) => PlayerTraits;

export interface ScenarioResult {
  /** Players told of a planted bias, in its direction. */
  detectedCount: number;
  /** Players told of any other tendency. */
  falseClaimCount: number;
}

export const PLAYER_COUNT = 200;
const SESSION_COUNT = 10;
const SCATTER_CENTS = 12;
const BIAS_CENTS = 18;
const MISTUNING_CENTS = 20;

/** The open strings and all sixteen locations of closed first position. */
const FIRST_POSITION_NOTES = 'C2 D2 Eb2 E2 F2 G2 A2 Bb2 B2 C3 D3 E3 F3 F#3 G3 A3 B3 C4 C#4 D4 ';

export const SCENARIOS = {
  'no bias': () => ({}),
  'one location biased': (target, sign) => ({
    getFingerCents: (note) => (note.midi === target.midi ? sign * BIAS_CENTS : 0),
  }),
  'one finger biased': (target, sign) => ({
    getFingerCents: (note) => (note.finger === target.finger ? sign * BIAS_CENTS : 0),
  }),
  'one string always mistuned': (target, sign) => ({
    getOtherCents: (note) => (note.string === target.string ? sign * MISTUNING_CENTS : 0),
  }),
  'one string mistuned, corrected by ear': (target, sign) => ({
    getOtherCents: (note) =>
      note.string === target.string && note.finger === 0 ? sign * MISTUNING_CENTS : 0,
  }),
  'every string mistuned anew each time': (_target, _sign, getRandom) => {
    const errors = STRING_NAMES.map(() =>
      Array.from({ length: SESSION_COUNT }, () => SCATTER_CENTS * drawNormalValue(getRandom)),
    );
    return { getOtherCents: (note, index) => errors[STRING_NAMES.indexOf(note.string!)][index] };
  },
  'one location biased against its mistuned string': (target, sign) => ({
    getFingerCents: (note) => (note.midi === target.midi ? sign * BIAS_CENTS : 0),
    getOtherCents: (note) => (note.string === target.string ? -sign * MISTUNING_CENTS : 0),
  }),
  'one location biased along with its mistuned string': (target, sign) => ({
    getFingerCents: (note) => (note.midi === target.midi ? sign * BIAS_CENTS : 0),
    getOtherCents: (note) => (note.string === target.string ? sign * MISTUNING_CENTS : 0),
  }),
  'one bad practice session': (_target, sign) => ({
    getOtherCents: (note, index) => (index === 0 && note.finger !== 0 ? sign * 30 : 0),
  }),
} satisfies Record<string, Scenario>;

/** Returns a score that plays each first-position location `repeatCount` times. */
export function createFirstPositionScore(repeatCount: number): Score {
  return addFingeringAndBowing(createTestScore(FIRST_POSITION_NOTES.repeat(repeatCount)));
}

/** Returns the practice sessions of an accurate first-position player, changed by `traits`. */
export function simulatePlayer(traits: Partial<SimulatedPlayer>, sessionCount = 6) {
  const scores = [createFirstPositionScore(4)];
  return simulateSessions({ scatterCents: 2, ...traits }, { scores, sessionCount });
}

/** Analyses ten practice sessions of each of `PLAYER_COUNT` players, seeded from `firstSeed`. */
export function runScenario(scenario: Scenario, score: Score, firstSeed = 1): ScenarioResult {
  const stoppedNotes = score.notes.filter((note) => note.finger !== 0);
  const result = { detectedCount: 0, falseClaimCount: 0 };

  for (let seed = firstSeed; seed < firstSeed + PLAYER_COUNT; seed += 1) {
    const getRandom = createSeededRandom(-seed);
    const target = pickRandom(stoppedNotes, getRandom);
    const traits = scenario(target, getRandom() < 0.5 ? -1 : 1, getRandom);
    const { getFingerCents = () => 0, getOtherCents = () => 0 } = traits;
    const sessions = simulateSessions(
      {
        scatterCents: SCATTER_CENTS,
        getBiasCents: (note, index) => getFingerCents(note) + getOtherCents(note, index),
      },
      { scores: [score], sessionCount: SESSION_COUNT, seed },
    );
    const claims = listPitchBiases(analyzeIntonation(sessions)).map(({ midi, medianCents }) => {
      const plantedCents = getFingerCents(stoppedNotes.find((note) => note.midi === midi)!);
      return plantedCents * medianCents > 0;
    });
    result.detectedCount += Number(claims.includes(true));
    result.falseClaimCount += Number(claims.includes(false));
  }
  return result;
}
