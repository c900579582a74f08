/**
 * The engraver's output. Coordinates are in staff units: ten to a staff space, with y = 0 on the
 * top line and y increasing downwards. `EngravedSystem.scale` converts them to points.
 */

export interface NotationOptions {
  /** Also controls the thumb, extension, string and position marks. */
  showFingers: boolean;
  showBows: boolean;
  showNoteNames: boolean;
  showBarNumbers: boolean;
  /** Leaves a row under each system for the verdict shapes. */
  hasVerdictRow: boolean;
  /** Multiplies the staff size that the width suggests. */
  magnification: number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** SVG path data in one colour. `strokePath` is drawn at `STROKE_WIDTH`. */
export interface Drawing {
  fillPath: string;
  strokePath: string;
  bounds: Bounds;
}

export type LabelKind = 'finger' | 'chord' | 'noteName' | 'position' | 'barNumber';

/** Text with its baseline at `y`. */
export interface Label {
  kind: LabelKind;
  text: string;
  /** The text starts at `x` instead of being centred on it. */
  isLeftAligned?: boolean;
  x: number;
  y: number;
}

/** One notehead with its stem, flag, dot and accidental. A tied note has several. */
export interface EngravedNote {
  /** Index into `Score.notes`. */
  noteIndex: number;
  spelling: string;
  isTiedFromPrevious: boolean;
  /** Centre of the notehead. */
  x: number;
  drawing: Drawing;
}

/** A clef, key signature, meter or barline, drawn at the origin and translated by `x`. */
export interface EngravedSign {
  x: number;
  drawing: Drawing;
}

/** A bar, the part of a bar that lies in one system, or a multi-bar rest. */
export interface EngravedBar {
  barNumber: number;
  left: number;
  right: number;
  notes: EngravedNote[];
  /** Rests, beams, ties, slurs and marks: everything that a verdict does not recolour. */
  drawing: Drawing;
  labels: Label[];
}

export interface EngravedSystem {
  /** Points per staff unit. */
  scale: number;
  width: number;
  top: number;
  height: number;
  /** Vertical extent of the cursor and of highlights. */
  cursorTop: number;
  cursorBottom: number;
  /** Centre line of the verdict shapes. */
  verdictY: number;
  staffPath: string;
  signs: EngravedSign[];
  bars: EngravedBar[];
}
