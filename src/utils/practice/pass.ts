import type { AssessorOptions, AssessorUpdate } from '../assessment/assessor';
import { computeUnambiguousCents, getTargetHz } from '../assessment/targetPitch';
import type { NoteResult } from '../assessment/types';
import { getSecondsPerQuarter } from '../music/bars';
import type { PitchFrame } from '../pitch/types';
import type { Passage } from './barRange';
import { appendTracePoint, type PitchTrace } from './pitchTrace';
import type { MetronomeBeat } from './timeline';
import type { PassResult, RunSettings } from './types';

/** What the screen shows during a pass. A field keeps its identity until it changes. */
export interface PassProgress {
  /** The note to play now, or the first note during the count-in. */
  noteIndex: number;
  beat: MetronomeBeat | null;
  /** False during the count-in, and throughout a pass without the microphone. */
  isAssessing: boolean;
  noteResults: readonly NoteResult[];
  /** Null while the note is too short to trace. */
  trace: PitchTrace | null;
}

/** Follows one pass through a range of bars. All times are on the audio stream's clock. */
export interface Pass {
  advanceTo?(timeSec: number): void;
  pushSamples(samples: Float32Array, sampleRateHz: number, firstSampleTimeSec: number): void;
  /** Gives up on the awaited note, which becomes unsure. */
  skipNote?(): void;
  getProgress(): PassProgress;
  isComplete(): boolean;
  getResult(): PassResult;
}

export function createInitialProgress(
  { score }: RunSettings,
  { firstNoteIndex }: Passage,
): PassProgress {
  const noteIndex = Math.min(firstNoteIndex, score.notes.length - 1);
  return { noteIndex, beat: null, isAssessing: false, noteResults: [], trace: null };
}

export function getAssessorOptions(
  { score, tempo, tuning, confidenceThreshold }: RunSettings,
  { notes, firstNoteIndex }: Omit<Passage, 'bars'>,
  sampleRateHz: number,
): AssessorOptions & { secondsPerQuarter: number } {
  const secondsPerQuarter = getSecondsPerQuarter(tempo, score.beatUnit);
  const isHarmonyChart = score.kind === 'harmonyChart';
  return {
    sampleRateHz,
    notes,
    firstNoteIndex,
    secondsPerQuarter,
    tuning,
    confidenceThreshold,
    isHarmonyChart,
  };
}

/** Returns the index of the note after the first `playedCount`, or null after the last. */
export function getNextNoteIndex(passage: Passage, playedCount: number): number | null {
  return playedCount < passage.notes.length ? passage.firstNoteIndex + playedCount : null;
}

/** Adds an assessor's new results and pitch frames to `progress`. */
export function applyAssessorUpdate(
  progress: PassProgress,
  { noteResults, frames }: Pick<AssessorUpdate, 'noteResults' | 'frames'>,
  settings: RunSettings,
): PassProgress {
  return {
    ...progress,
    noteResults:
      noteResults.length > 0 ? progress.noteResults.concat(noteResults) : progress.noteResults,
    trace: progress.trace && extendTrace(progress.trace, frames, progress.noteIndex, settings),
  };
}

function extendTrace(
  trace: PitchTrace,
  frames: readonly PitchFrame[],
  noteIndex: number,
  { score, tuning }: RunSettings,
): PitchTrace {
  const targetHz = getTargetHz(score.notes[noteIndex], tuning);
  return frames
    .map(({ timeSec, hz }) => ({
      timeSec,
      centsOff:
        hz === null ? null : computeUnambiguousCents(hz, targetHz, score.kind === 'harmonyChart'),
    }))
    .reduce(appendTracePoint, trace);
}
