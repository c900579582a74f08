import type { Finger, ScoreKind, StringName } from '../music/types';

export type Verdict = 'inTune' | 'sharp' | 'flat' | 'early' | 'late' | 'unsure' | 'missed';

export interface NoteResult {
  /** Index into `Score.notes`. */
  noteIndex: number;
  /** Whole cents from the target; null when the pitch was not assessed. */
  centsOff: number | null;
  /** Whole milliseconds, positive when late; null when the onset was not timed. */
  onsetErrorMs: number | null;
  verdict: Verdict;
  /** Share of the note held in tune, to two decimals; only in sustained-intonation lessons. */
  inTuneFraction?: number;
}

/** A result with the facts of its note, so that a practice session outlives its score. */
export interface SessionNoteResult extends NoteResult {
  midi: number;
  string: StringName | null;
  finger: Finger | null;
  isThumb: boolean;
  isHarmonic: boolean;
  barNumber: number;
}

/**
 * - `measured`: the count-in clicks gave the round-trip latency.
 * - `steadiness`: no click reached the microphone, so the median onset offset was removed.
 * - `untimed`: played without the metronome.
 */
export type TimingMode = 'measured' | 'steadiness' | 'untimed';

export interface PracticeSession {
  id: string;
  scoreId: string;
  scoreTitle: string;
  scoreKind: ScoreKind;
  keySig: string;
  /** ISO 8601 timestamp. */
  startedAt: string;
  /** Calendar day of `startedAt` in the time zone of that moment, as YYYY-MM-DD. */
  localDate: string;
  durationSec: number;
  tempo: number;
  /** In [0, 1]; null when too few notes were assessed for pitch. */
  pitchAccuracy: number | null;
  /** In [0, 1]; null when `pitchAccuracy` is, or when no onset was timed. */
  timingAccuracy: number | null;
  /** In [0, 1]; null unless the attempt qualifies for a score. */
  exerciseScore: number | null;
  unsureCount: number;
  isPartial: boolean;
  timingMode: TimingMode;
  /** At most one result per note, in score order. */
  noteResults: SessionNoteResult[];
}

export type SessionSummary = Omit<PracticeSession, 'noteResults'>;
