import type { Clef } from '../../music/types';
import type { WrittenEvent } from '../writing/types';

export type Sign =
  | { kind: 'clef'; clef: Clef; isChange: boolean }
  | { kind: 'key'; clef: Clef; fifths: number; previousFifths: number }
  | { kind: 'meter'; timeSig: string }
  | { kind: 'barline'; style: 'single' | 'double' | 'final' };

/** An event and the signs that follow it, with their horizontal requirements in staff units. */
export interface Column {
  event: WrittenEvent;
  /** Space before the notehead, for an accidental or a wide label. */
  leadWidth: number;
  /** The least space from the left of the notehead that avoids a collision. */
  minAdvance: number;
  /** The space that the duration suggests. */
  idealAdvance: number;
  /** At the end of a system these are the courtesy signs. */
  signs: Sign[];
  signsWidth: number;
}

/** The contents of one system, before anything is drawn. */
export interface SystemPlan {
  index: number;
  headerSigns: Sign[];
  columns: Column[];
  /** In staff units. Greater than the standard width when the system is scaled down to fit. */
  width: number;
  isLast: boolean;
  /** The number of notes of the score that start in this system or before it. */
  endNoteIndex: number;
}
