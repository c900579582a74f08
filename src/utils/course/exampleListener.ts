import { createNoteMatcher, type NoteMatcherOptions } from '../assessment/noteMatcher';
import { getTargetHz, isSameNote } from '../assessment/targetPitch';
import type { NoteResult } from '../assessment/types';
import { computeMedian } from '../math/statistics';
import { computeCents, shiftByCents } from '../music/tuning';
import { FRAME_HOP_SEC } from '../pitch/createPitchTracker';
import type { PitchFrame } from '../pitch/types';

/** Two vibrato cycles, and slow enough to be read as text. */
const READING_DURATION_SEC = 0.35;
const READING_FRAME_COUNT = Math.round(READING_DURATION_SEC / FRAME_HOP_SEC);
/** Share of a reading's frames that must agree on one note, which excludes slides and noise. */
const MIN_STEADY_FRACTION = 0.75;
/** Long enough to put the phone down and take up the bow. */
const UNCLEAR_TIMEOUT_SEC = 6;

export interface ExampleAttempt {
  /** The pitch at which each note so far began. */
  noteResults: NoteResult[];
  /** The pitch that is sounding now; null without a steady tone. */
  steadyHz: number | null;
  /** True when no steady tone has sounded for `UNCLEAR_TIMEOUT_SEC`. */
  isUnclear: boolean;
  /** True once the last note has been played and has ended. */
  isFinished: boolean;
}

export const EMPTY_ATTEMPT: ExampleAttempt = {
  noteResults: [],
  steadyHz: null,
  isUnclear: false,
  isFinished: false,
};

/** Consumes a microphone buffer and returns the attempt if it has changed, otherwise null. */
export type ExampleListener = (samples: Float32Array) => ExampleAttempt | null;

/** Follows a player through the example of a lesson step, at the player's own pace. */
export function createExampleListener(options: NoteMatcherOptions): ExampleListener {
  const noteMatcher = createNoteMatcher(options);
  let attempt = EMPTY_ATTEMPT;
  let pendingFrames: PitchFrame[] = [];
  let unsteadyReadingCount = 0;

  /** A match is also a reading, so that no later reading reaches back into the previous note. */
  function applyMatch(result: NoteResult): void {
    const targetHz = getTargetHz(options.notes[result.noteIndex], options.tuning);
    const steadyHz = shiftByCents(targetHz, result.centsOff ?? 0);
    attempt = { ...attempt, noteResults: [...attempt.noteResults, result], steadyHz };
    unsteadyReadingCount = 0;
    pendingFrames = [];
  }

  function applyReading(isComplete: boolean): void {
    const steadyHz = findSteadyHz(pendingFrames);
    unsteadyReadingCount = steadyHz === null ? unsteadyReadingCount + 1 : 0;
    const isUnclear = unsteadyReadingCount * READING_DURATION_SEC > UNCLEAR_TIMEOUT_SEC;
    attempt = { ...attempt, steadyHz, isUnclear, isFinished: isComplete && steadyHz === null };
    pendingFrames = [];
  }

  return (samples) => {
    if (attempt.isFinished) {
      return null;
    }
    const previousAttempt = attempt;
    const { frames, noteResults, isComplete } = noteMatcher.pushSamples(samples);
    pendingFrames.push(...frames);
    noteResults.forEach(applyMatch);
    if (pendingFrames.length >= READING_FRAME_COUNT) {
      applyReading(isComplete);
    }
    return attempt === previousAttempt ? null : attempt;
  };
}

function findSteadyHz(frames: readonly PitchFrame[]): number | null {
  const frequenciesHz = frames.flatMap(({ hz }) => hz ?? []);
  if (frequenciesHz.length === 0) {
    return null;
  }
  const medianHz = computeMedian(frequenciesHz);
  const steadyCount = frequenciesHz.filter((hz) =>
    isSameNote(computeCents(hz, medianHz), 0),
  ).length;
  return steadyCount >= MIN_STEADY_FRACTION * frames.length ? medianHz : null;
}
