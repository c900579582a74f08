import type { PlacedEvent } from '../layout/spaceSystem';
import { STAFF_HEIGHT, STAFF_SPACE } from '../metrics';
import type { Drawing } from '../types';
import { drawNumber } from './glyphs';
import { fillRectangle, strokePolyline } from './paths';

const SIDE_MARGIN = 14;
const HALF_THICKNESS = 3.5;
const NUMBER_SIZE = 32;
const NUMBER_CENTER_Y = -13;

/** Draws a thick line across the middle of the staff, under the number of bars. */
export function drawMultiBarRest(drawing: Drawing, placedEvent: PlacedEvent): void {
  const left = placedEvent.left + SIDE_MARGIN;
  const right = placedEvent.right - SIDE_MARGIN;
  const middleY = STAFF_HEIGHT / 2;
  fillRectangle(drawing, {
    left,
    right,
    top: middleY - HALF_THICKNESS,
    bottom: middleY + HALF_THICKNESS,
  });
  for (const x of [left, right]) {
    strokePolyline(drawing, [
      { x, y: middleY - STAFF_SPACE },
      { x, y: middleY + STAFF_SPACE },
    ]);
  }
  const numberCenter = { x: (left + right) / 2, y: NUMBER_CENTER_Y };
  drawNumber(drawing, placedEvent.event.restBarCount, NUMBER_SIZE, numberCenter);
}
