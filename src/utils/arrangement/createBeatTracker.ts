import { findMinimum } from '../math/findMinimum';

export interface TrackedOnset {
  /** Quantized position in quarter notes; the first onset is within beat 0. */
  beat: number;
  /** The local tempo over the interval that leads to this onset. */
  secondsPerBeat: number;
}

export interface BeatTracker {
  /** Adds the next onset, which must not precede the last. */
  pushOnset(onsetSec: number): void;
  /** Returns the best reading of the onsets so far, of which there must be at least one. */
  listOnsets(): TrackedOnset[];
}

/** The last step of the cheapest path that reaches one tempo and one position within the beat. */
interface PathNode {
  tick: number;
  tempoIndex: number;
  cost: number;
  previous: PathNode | null;
}

/** The time between two onsets, and its standard deviation. */
interface PlayedInterval {
  durationSec: number;
  deviationSec: number;
}

interface Beam {
  nodesByState: Map<number, PathNode>;
  /** Paths that cost more are dropped. */
  maxCost: number;
}

// All costs are negative log probabilities.

/** Holds both sixteenth notes and triplet eighths. */
const TICKS_PER_BEAT = 12;
/** Where in a beat an onset may fall, and how unusual each position is. */
const PHASES = [
  { tick: 0, cost: 0 },
  { tick: 6, cost: 0.5 },
  { tick: 9, cost: 1.8 },
  { tick: 3, cost: 2.2 },
  { tick: 4, cost: 2 },
  { tick: 8, cost: 2 },
];
/** An off-beat note that is held across the next beat. */
const SYNCOPATION_COST = 2;
/** Each beat with no onset; without it, doubling every note value would be free. */
const EMPTY_BEAT_COST = 0.15;
/** Beyond this a gap is a pause, whose length says little about the tempo. */
const MAX_COSTED_EMPTY_BEAT_COUNT = 3;

const MIN_BPM = 45;
/** 36 steps of 4% reach 178 BPM. */
const TEMPO_STEP_RATIO = 1.04;
const BEAT_PERIODS_SEC = Array.from(
  { length: 36 },
  (_, index) => 60 / (MIN_BPM * TEMPO_STEP_RATIO ** index),
);
/** The tempo moves by at most one step per note. */
const TEMPO_STEP_COST = 0.8;
/** Per note and squared octave from the preferred tempo; settles half against double time. */
const TEMPO_PRIOR_COST = 0.9;
const PREFERRED_BEAT_PERIOD_SEC = 60 / 88;
const TEMPO_COSTS = BEAT_PERIODS_SEC.map(
  (periodSec) => TEMPO_PRIOR_COST * Math.log2(periodSec / PREFERRED_BEAT_PERIOD_SEC) ** 2,
);

/** Standard deviation of a played interval: a fixed part, and a part that grows with its length. */
const INTERVAL_DEVIATION_SEC = 0.025;
const INTERVAL_DEVIATION_FRACTION = 0.05;
/** How far a path may trail the best one. */
const BEAM_WIDTH_COST = 10;

/**
 * Finds the rhythm and drifting tempo that best explain onsets played without a metronome, by a
 * Viterbi search over tempo and position within the beat.
 */
export function createBeatTracker(baseDeviationSec = INTERVAL_DEVIATION_SEC): BeatTracker {
  let paths: PathNode[] = BEAT_PERIODS_SEC.flatMap((_, tempoIndex) =>
    PHASES.map(({ tick, cost }) => ({
      tick,
      tempoIndex,
      cost: cost + TEMPO_COSTS[tempoIndex],
      previous: null,
    })),
  );
  let previousOnsetSec: number | null = null;

  return {
    pushOnset(onsetSec) {
      if (previousOnsetSec !== null) {
        const durationSec = onsetSec - previousOnsetSec;
        const deviationSec = baseDeviationSec + INTERVAL_DEVIATION_FRACTION * durationSec;
        paths = extendPaths(paths, { durationSec, deviationSec });
      }
      previousOnsetSec = onsetSec;
    },
    listOnsets() {
      const onsets: TrackedOnset[] = [];
      for (let node: PathNode | null = findCheapestPath(paths); node; node = node.previous) {
        const secondsPerBeat = BEAT_PERIODS_SEC[node.tempoIndex];
        onsets.push({ beat: node.tick / TICKS_PER_BEAT, secondsPerBeat });
      }
      return onsets.reverse();
    },
  };
}

function extendPaths(paths: readonly PathNode[], interval: PlayedInterval): PathNode[] {
  const beam: Beam = { nodesByState: new Map(), maxCost: Infinity };
  for (const previous of paths) {
    const lastTempoIndex = Math.min(previous.tempoIndex + 1, BEAT_PERIODS_SEC.length - 1);
    for (let index = Math.max(previous.tempoIndex - 1, 0); index <= lastTempoIndex; index++) {
      extendPathAtTempo(beam, previous, index, interval);
    }
  }
  return Array.from(beam.nodesByState.values()).filter((node) => node.cost <= beam.maxCost);
}

/** Tries each phase for the next onset, and records it where it is the cheapest way there. */
function extendPathAtTempo(
  beam: Beam,
  previous: PathNode,
  tempoIndex: number,
  interval: PlayedInterval,
): void {
  const tickSec = BEAT_PERIODS_SEC[tempoIndex] / TICKS_PER_BEAT;
  const playedTick = previous.tick + interval.durationSec / tickSec;
  const deviationTicks = interval.deviationSec / tickSec;
  const stepCost = tempoIndex === previous.tempoIndex ? 0 : TEMPO_STEP_COST;
  const baseCost = previous.cost + stepCost + TEMPO_COSTS[tempoIndex];

  for (let phaseIndex = 0; phaseIndex < PHASES.length; phaseIndex++) {
    const phase = PHASES[phaseIndex];
    const nearestTick =
      phase.tick + TICKS_PER_BEAT * Math.round((playedTick - phase.tick) / TICKS_PER_BEAT);
    const tick = nearestTick > previous.tick ? nearestTick : nearestTick + TICKS_PER_BEAT;
    const deviation = (tick - playedTick) / deviationTicks;
    const placementCost = baseCost + phase.cost + (deviation * deviation) / 2;
    if (placementCost > beam.maxCost) {
      continue;
    }
    const cost = placementCost + computeRhythmCost(previous.tick, tick);
    const state = tempoIndex * PHASES.length + phaseIndex;
    if (cost < (beam.nodesByState.get(state)?.cost ?? beam.maxCost)) {
      beam.nodesByState.set(state, { tick, tempoIndex, cost, previous });
      beam.maxCost = Math.min(beam.maxCost, cost + BEAM_WIDTH_COST);
    }
  }
}

function computeRhythmCost(startTick: number, endTick: number): number {
  const emptyBeatCount =
    Math.ceil(endTick / TICKS_PER_BEAT) - Math.floor(startTick / TICKS_PER_BEAT) - 1;
  if (emptyBeatCount === 0) {
    // One beat is divided in sixteenths or in triplets, never both.
    const isDuple = startTick % 3 === 0 && endTick % 3 === 0;
    const isTriple = startTick % 4 === 0 && endTick % 4 === 0;
    return isDuple || isTriple ? 0 : Infinity;
  }
  const syncopationCost = startTick % TICKS_PER_BEAT === 0 ? 0 : SYNCOPATION_COST;
  return syncopationCost + EMPTY_BEAT_COST * Math.min(emptyBeatCount, MAX_COSTED_EMPTY_BEAT_COUNT);
}

function findCheapestPath(paths: readonly PathNode[]): PathNode {
  return findMinimum(paths, (path) => path.cost);
}
