import type { Clef, Note } from '../../music/types';

/** A span of time in quarter notes, measured from the downbeat of a full bar. */
export interface Interval {
  startBeat: number;
  endBeat: number;
}

export interface NoteValue {
  /** 1 for a whole note, 4 for a quarter, up to 128. */
  denominator: number;
  isDotted: boolean;
}

export interface Tuplet extends Interval {
  /** The printed number: 3 for a triplet. */
  count: number;
}

/** A note, or a rest when `noteIndex` is null. */
export interface RhythmSpan extends Interval {
  noteIndex: number | null;
}

/** A span that one note value can express. Members of a tuplet share one `tuplet` object. */
export interface RhythmEvent extends RhythmSpan {
  value: NoteValue;
  tuplet: Tuplet | null;
}

export type AccidentalSign = 'bb' | 'b' | 'n' | '#' | '##';

export interface WrittenNote {
  noteIndex: number;
  source: Note;
  spelling: string;
  accidental: AccidentalSign | null;
  isTiedFromPrevious: boolean;
  isTiedToNext: boolean;
  /** Position and string, such as "4th on D"; null where neither changes. */
  positionMark: string | null;
}

/** The signs in force at a point of the score. */
export interface StaffState {
  clef: Clef;
  keyFifths: number;
  timeSig: string;
}

/** One printed notehead or rest. */
export interface WrittenEvent {
  barNumber: number;
  staff: StaffState;
  durationBeats: number;
  value: NoteValue;
  tuplet: Tuplet | null;
  /** Shared by the events of a bar that one beam joins. */
  beamIndex: number | null;
  /** Null for a rest. */
  note: WrittenNote | null;
  /** The number of whole bars that a rest fills; 0 for every other event. */
  restBarCount: number;
  chordSymbols: string[];
}

export interface WrittenBar {
  events: WrittenEvent[];
  /** The signs at the start of the next bar; null after the last bar. */
  nextStaff: StaffState | null;
}
