import type { PlacedEvent } from '../layout/spaceSystem';
import type { Bounds, EngravedBar } from '../types';
import type { WrittenNote } from '../writing/types';
import type { Point } from './paths';

/** A vertical direction, as the sign of y. */
export type Side = typeof ABOVE | typeof BELOW;
export const ABOVE = -1;
export const BELOW = 1;

/** An event with the bar that receives its marks. */
export interface BarEvent extends PlacedEvent {
  bar: EngravedBar;
}

export interface DrawnEvent extends BarEvent {
  note: WrittenNote | null;
  /** Centre of the notehead or rest. */
  head: Point;
  /** Also set for a whole note, as the side that its stem would take. */
  stemSide: Side;
  stemX: number;
  /** Of the note or rest alone, with its accidental, dot and stem. */
  bounds: Bounds;
  /** The outermost y on each side. Each mark that is added moves it outwards. */
  edges: Record<Side, number>;
}

export interface DrawnNote extends DrawnEvent {
  note: WrittenNote;
}
