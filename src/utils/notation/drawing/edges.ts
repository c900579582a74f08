import { STAFF_HEIGHT } from '../metrics';
import { ABOVE, BELOW, type DrawnEvent, type Side } from './types';

export function getOppositeSide(side: Side): Side {
  return side === ABOVE ? BELOW : ABOVE;
}

function getStaffEdge(side: Side): number {
  return side === ABOVE ? 0 : STAFF_HEIGHT;
}

function selectOutermost(side: Side, firstY: number, secondY: number): number {
  return side === ABOVE ? Math.min(firstY, secondY) : Math.max(firstY, secondY);
}

/** Returns the outermost y of the staff and all `events` on one side. */
export function findOuterEdge(events: readonly DrawnEvent[], side: Side): number {
  return events.reduce(
    (y, event) => selectOutermost(side, y, event.edges[side]),
    getStaffEdge(side),
  );
}

export function extendEdge(event: DrawnEvent, side: Side, y: number): void {
  event.edges[side] = selectOutermost(side, event.edges[side], y);
}
