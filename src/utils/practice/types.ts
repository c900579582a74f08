import type { NoteResult, TimingMode } from '../assessment/types';
import type { Bar } from '../music/bars';
import type { Score, Tuning } from '../music/types';

export type MicrophoneProblem = 'denied' | 'busy' | 'interrupted';

/**
 * - `metronome`: assesses pitch and timing.
 * - `wait`: has no metronome, and advances when the note is played.
 * - `reading`: moves the cursor in tempo, without the microphone.
 */
export type PracticeMode = 'metronome' | 'wait' | 'reading';

/** What a run does: practise in one of the modes, or play the score to the player. */
export type RunActivity = PracticeMode | 'listen';

/** Printed bar numbers, inclusive. */
export interface BarRange {
  fromBar: number;
  toBar: number;
}

/** A score with its bars, which are listed once. */
export interface BarredScore {
  score: Score;
  bars: readonly Bar[];
}

/** Everything that stays the same from pressing Play until the next pause. */
export interface RunSettings extends BarredScore {
  activity: RunActivity;
  tempo: number;
  hasClicks: boolean;
  startBar: number;
  loopRange: BarRange | null;
  tuning: Tuning;
  confidenceThreshold: number;
  isSustained: boolean;
}

/** The outcome of one pass through a range of bars, complete or not. */
export interface PassResult {
  noteResults: readonly NoteResult[];
  timingMode: TimingMode;
  durationSec: number;
  /** The first note still to play; null when the pass reached its end. */
  resumeNoteIndex: number | null;
}
