import type { EngravedBar, EngravedSystem } from './types';

/** A rectangle in points, from the top left corner of its system. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** In staff units. A highlight narrows in tight spacing so that it covers one note only. */
const MAX_HIGHLIGHT_HALF_WIDTH = 14;
const HIGHLIGHT_NEIGHBOR_CLEARANCE = 7;

/** Maps each note index to the frame of its highlight, which spans its tied noteheads. */
export function getHighlightFrames(system: EngravedSystem): Partial<Record<number, Frame>> {
  const { scale, cursorTop, cursorBottom } = system;
  const notes = system.bars.flatMap((bar) => bar.notes);
  const frames: Partial<Record<number, Frame>> = {};
  notes.forEach(({ noteIndex, x }, index) => {
    const neighborDistance = Math.min(
      x - (notes[index - 1]?.x ?? -Infinity),
      (notes[index + 1]?.x ?? Infinity) - x,
    );
    const halfWidth = Math.min(
      MAX_HIGHLIGHT_HALF_WIDTH,
      neighborDistance - HIGHLIGHT_NEIGHBOR_CLEARANCE,
      system.width - x,
    );
    const left = frames[noteIndex]?.left ?? (x - halfWidth) * scale;
    frames[noteIndex] = {
      left,
      top: (cursorTop - system.top) * scale,
      width: (x + halfWidth) * scale - left,
      height: (cursorBottom - cursorTop) * scale,
    };
  });
  return frames;
}

export function getSystemHeightPoints(system: EngravedSystem): number {
  return Math.round(system.height * system.scale);
}

export function getBarTouchFrame(system: EngravedSystem, bar: EngravedBar): Frame {
  return createFullHeightFrame(system, bar.left, bar.right);
}

/** Divides a bar among its noteheads, halfway between each pair. */
export function listNoteTouchFrames(
  system: EngravedSystem,
  { notes, left, right }: EngravedBar,
): Frame[] {
  const midpoints = notes.slice(1).map((note, index) => (notes[index].x + note.x) / 2);
  const edges = [left, ...midpoints, right];
  return notes.map((_, index) => createFullHeightFrame(system, edges[index], edges[index + 1]));
}

function createFullHeightFrame(system: EngravedSystem, left: number, right: number): Frame {
  return {
    left: left * system.scale,
    top: 0,
    width: (right - left) * system.scale,
    height: getSystemHeightPoints(system),
  };
}
