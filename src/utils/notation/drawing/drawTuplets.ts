import { groupAdjacent } from '../../math/groupAdjacent';
import { NOTEHEAD_WIDTH } from '../metrics';
import { isSameBeam, isSameTuplet } from '../writing/eventLinks';
import { extendEdge, findOuterEdge } from './edges';
import { drawNumber } from './glyphs';
import { strokePolyline } from './paths';
import { BELOW, type DrawnEvent } from './types';

const NUMBER_SIZE = 19;
const NUMBER_HALF_HEIGHT = 5;
const NUMBER_GAP = 3;
const BRACKET_HOOK_LENGTH = 4;

/**
 * Numbers each tuplet below the staff, where it cannot be mistaken for a finger number. A tuplet
 * has a bracket unless one beam spans it.
 */
export function drawTuplets(events: readonly DrawnEvent[]): void {
  for (const group of groupAdjacent(events, (previous, next) =>
    isSameTuplet(previous.event, next.event),
  )) {
    const { tuplet } = group[0].event;
    if (tuplet) {
      drawTuplet(group, tuplet.count);
    }
  }
}

function drawTuplet(group: readonly DrawnEvent[], count: number): void {
  const first = group[0];
  const last = group[group.length - 1];
  const isBeamed = isSameBeam(first.event, last.event);
  const isBesideBeam = isBeamed && first.stemSide === BELOW;
  const x = isBesideBeam ? (first.stemX + last.stemX) / 2 : (first.head.x + last.head.x) / 2;
  const bottom = Math.max(findOuterEdge(group, BELOW), ...group.map(({ bounds }) => bounds.bottom));
  const y = bottom + NUMBER_GAP + NUMBER_HALF_HEIGHT;
  const numberWidth = drawNumber(first.bar.drawing, count, NUMBER_SIZE, { x, y });

  if (!isBeamed && group.length > 1) {
    const innerOffset = numberWidth / 2 + NUMBER_GAP;
    const outerOffset = x - first.head.x + NOTEHEAD_WIDTH / 2;
    for (const direction of [-1, 1]) {
      strokePolyline(first.bar.drawing, [
        { x: x + direction * innerOffset, y },
        { x: x + direction * outerOffset, y },
        { x: x + direction * outerOffset, y: y - BRACKET_HOOK_LENGTH },
      ]);
    }
  }
  group.forEach((event) => extendEdge(event, BELOW, y + NUMBER_HALF_HEIGHT));
}
