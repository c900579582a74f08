import { formatPitchClass } from '../../music/spelling';
import { estimateLabelWidth, getLabelHeight } from '../metrics';
import type { DrawnNote } from './types';

// Each exported function draws one row of marks below `bottom`, and returns the new bottom.

const ROW_GAP = 5;
const POSITION_MARK_GAP = 4;

export function drawNoteNameRow(onsets: readonly DrawnNote[], bottom: number): number {
  const y = bottom + ROW_GAP + getLabelHeight('noteName');
  for (const { note, head, bar } of onsets) {
    bar.labels.push({ kind: 'noteName', text: formatPitchClass(note.spelling), x: head.x, y });
  }
  return onsets.length > 0 ? y : bottom;
}

/** A mark that would touch the one before it moves down a line. */
export function drawPositionRows(
  onsets: readonly DrawnNote[],
  bottom: number,
  systemWidth: number,
): number {
  const rowHeight = ROW_GAP + getLabelHeight('position');
  const rowEnds: number[] = [];
  for (const { note, head, bar } of onsets) {
    if (note.positionMark === null) {
      continue;
    }
    const halfWidth = estimateLabelWidth('position', note.positionMark) / 2;
    const x = Math.min(head.x, systemWidth - halfWidth);
    const freeIndex = rowEnds.findIndex((rowEnd) => rowEnd + POSITION_MARK_GAP <= x - halfWidth);
    const rowIndex = freeIndex === -1 ? rowEnds.length : freeIndex;
    rowEnds[rowIndex] = x + halfWidth;
    bar.labels.push({
      kind: 'position',
      text: note.positionMark,
      x,
      y: bottom + rowHeight * (rowIndex + 1),
    });
  }
  return bottom + rowHeight * rowEnds.length;
}
