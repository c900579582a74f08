import type { Note } from '../music/types';
import type { PitchFrame } from '../pitch/types';
import type { TargetOptions } from './targetPitch';
import type { NoteResult, TimingMode } from './types';

export interface AssessorOptions extends TargetOptions {
  sampleRateHz: number;
  /** The notes to be played, which may be a range of a score. */
  notes: readonly Note[];
  /** Index of `notes[0]` in its score. */
  firstNoteIndex?: number;
  confidenceThreshold?: number;
}

export interface AssessorUpdate {
  /** The pitch frames that the buffer completed. */
  frames: PitchFrame[];
  /** Results of the notes that have just ended. `getAssessment` may revise them. */
  noteResults: NoteResult[];
  /** True once the last note has a result. */
  isComplete: boolean;
}

export interface Assessment {
  /** One result for each note reached so far, in score order. */
  noteResults: NoteResult[];
  timingMode: TimingMode;
  /** The round trip from speaker to microphone; null unless `timingMode` is "measured". */
  latencySec: number | null;
}

/** Turns microphone buffers into note results. It keeps no samples beyond one analysis window. */
export interface Assessor {
  pushSamples(samples: Float32Array): AssessorUpdate;
  /** Reassesses with everything known by now. It can be called at any time and changes nothing. */
  getAssessment(): Assessment;
}
