import { formatPitchClass } from '../../music/spelling';
import { estimateLabelWidth, getLabelHeight, STAFF_HEIGHT } from '../metrics';
import type { Bounds, EngravedSign } from '../types';
import { BELOW, type DrawnEvent, type DrawnNote } from './types';

const ROW_GAP = 5;
const POSITION_MARK_GAP = 3;

/** Draws the names on one baseline below `bottom`, and returns the new bottom. */
export function drawNoteNameRow(onsets: readonly DrawnNote[], bottom: number): number {
  const y = bottom + ROW_GAP + getLabelHeight('noteName');
  for (const { note, head, bar } of onsets) {
    bar.labels.push({ kind: 'noteName', text: formatPitchClass(note.spelling), x: head.x, y });
  }
  return onsets.length > 0 ? y : bottom;
}

/** Puts each mark just below whatever it spans, and returns the lowest baseline. */
export function drawPositionMarks(
  events: readonly DrawnEvent[],
  signs: readonly EngravedSign[],
  systemWidth: number,
): number {
  const obstacles: Omit<Bounds, 'top'>[] = [
    ...events.map(({ bounds, edges }) => ({
      ...bounds,
      bottom: Math.max(bounds.bottom, edges[BELOW]),
    })),
    ...signs.map(({ x, drawing: { bounds } }) => ({ ...bounds, left: x, right: x + bounds.right })),
  ];
  let lowestY = STAFF_HEIGHT;
  for (const { note, head, bar } of events) {
    if (!note?.positionMark) {
      continue;
    }
    const halfWidth = estimateLabelWidth('position', note.positionMark) / 2 + POSITION_MARK_GAP;
    const x = Math.min(head.x, systemWidth - halfWidth);
    const [left, right] = [x - halfWidth, x + halfWidth];
    const overlappingObstacles = obstacles.filter(
      (obstacle) => obstacle.left < right && obstacle.right > left,
    );
    const top = Math.max(STAFF_HEIGHT, ...overlappingObstacles.map((obstacle) => obstacle.bottom));
    const y = top + ROW_GAP + getLabelHeight('position');
    bar.labels.push({ kind: 'position', text: note.positionMark, x, y });
    obstacles.push({ left, right, bottom: y });
    lowestY = Math.max(lowestY, y);
  }
  return lowestY;
}
