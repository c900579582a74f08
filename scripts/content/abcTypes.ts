import type { ChordProperties, Decorations, VoiceItemNote } from 'abcjs';

import type { RepeatMarks } from '@/utils/music/repeats';
import type { Clef, Note } from '@/utils/music/types';

/** 2^5 · 3^2 · 5 · 7, so that tuplets have integer lengths and their sums stay exact. */
export const TICKS_PER_QUARTER = 10_080;

/** The abcjs parser sets these properties, which its `VoiceItemNote` type omits. */
export interface AbcNoteItem extends VoiceItemNote {
  chord?: ChordProperties[];
  decoration?: Decorations[];
  gracenotes?: unknown[];
  tripletMultiplier?: number;
  endTriplet?: boolean;
}

/** One written note or rest; a tie joins two events. */
export interface WrittenEvent {
  /** Null for a rest. */
  note: (Pick<Note, 'midi'> & Partial<Note>) | null;
  durationTicks: number;
  clef: Clef;
  chordSymbol?: string;
  startsTie: boolean;
  startsSlur: boolean;
  endsSlur: boolean;
}

/** The events between two barlines. A repeat sign or double barline may split a bar in two. */
export interface WrittenBar extends RepeatMarks {
  /** Counted in the source, before repeats are written out; 0 for a pickup. */
  number: number;
  timeSig: string;
  keySig: string;
  events: WrittenEvent[];
  /** Closed by a repeat sign or double barline, so the next bar may complete this one. */
  endsSection: boolean;
}

export interface WrittenScore {
  title?: string;
  composer?: string;
  tempo?: { bpm: number; beatUnit: number };
  bars: WrittenBar[];
}

export function createBarError(barNumber: number, message: string): Error {
  return new Error(`bar ${barNumber}: ${message}`);
}
