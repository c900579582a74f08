import { groupAdjacent } from '../groupAdjacent';
import { NOTEHEAD_WIDTH } from '../metrics';
import { shareBeam, shareTuplet } from '../writing/eventLinks';
import { extendEdge, findOuterEdge } from './edges';
import { drawNumber } from './glyphs';
import { strokePolyline } from './paths';
import { ABOVE } from './types';
import type { DrawnEvent } from './types';

/** The music font's figures, which cannot be mistaken for finger numbers. */
const NUMBER_SIZE = 19;
const NUMBER_HALF_HEIGHT = 5;
const NUMBER_GAP = 3;
const BRACKET_HOOK_LENGTH = 4;

/** Numbers each tuplet on the side of its stems, with a bracket unless one beam spans it. */
export function drawTuplets(events: readonly DrawnEvent[]): void {
  for (const group of groupAdjacent(events, (previous, next) =>
    shareTuplet(previous.event, next.event),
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
  const side = group.find((event) => event.note !== null)?.stemSide ?? ABOVE;
  const isBeamed = shareBeam(first.event, last.event);
  const x = isBeamed ? (first.stemX + last.stemX) / 2 : (first.head.x + last.head.x) / 2;
  const y = findOuterEdge(group, side) + side * (NUMBER_GAP + NUMBER_HALF_HEIGHT);
  const numberWidth = drawNumber(first.bar.drawing, count, NUMBER_SIZE, { x, y });

  if (!isBeamed && group.length > 1) {
    const innerOffset = numberWidth / 2 + NUMBER_GAP;
    const outerOffset = x - first.head.x + NOTEHEAD_WIDTH / 2;
    for (const direction of [-1, 1]) {
      strokePolyline(first.bar.drawing, [
        { x: x + direction * innerOffset, y },
        { x: x + direction * outerOffset, y },
        { x: x + direction * outerOffset, y: y - side * BRACKET_HOOK_LENGTH },
      ]);
    }
  }
  group.forEach((event) => extendEdge(event, side, y + side * NUMBER_HALF_HEIGHT));
}
