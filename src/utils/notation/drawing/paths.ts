import type { Bounds, Drawing } from '../types';

export interface Point {
  x: number;
  y: number;
}

/** Path data keeps two decimals, which is far below one device pixel. */
const COORDINATE_PRECISION = 100;

export function createDrawing(): Drawing {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  return { fillPath: '', strokePath: '', bounds };
}

export function appendDrawing(target: Drawing, source: Drawing): void {
  target.fillPath += source.fillPath;
  target.strokePath += source.strokePath;
  extendBounds(target.bounds, source.bounds.left, source.bounds.top);
  extendBounds(target.bounds, source.bounds.right, source.bounds.bottom);
}

/** Extends `bounds` to include a point, and returns the point as SVG path data. */
export function recordPoint(bounds: Bounds, x: number, y: number): string {
  extendBounds(bounds, x, y);
  return `${roundCoordinate(x)} ${roundCoordinate(y)} `;
}

export function strokePolyline(drawing: Drawing, points: readonly Point[]): void {
  drawing.strokePath += `M${points.map(({ x, y }) => recordPoint(drawing.bounds, x, y)).join('L')}`;
}

export function fillRectangle(drawing: Drawing, { left, right, top, bottom }: Bounds): void {
  const corners = [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
  ];
  drawing.fillPath += `M${corners.map(([x, y]) => recordPoint(drawing.bounds, x, y)).join('L')}Z`;
}

/** Extends `bounds` to include a circle, and returns the circle as SVG path data. */
export function recordCircle(bounds: Bounds, { x, y }: Point, radius: number): string {
  const points = [
    [x, y - radius],
    [x - radius, y],
    [x, y + radius],
    [x + radius, y],
    [x, y - radius],
  ];
  const quarterArc = `A${radius} ${radius} 0 0 0 `;
  return `M${points.map(([pointX, pointY]) => recordPoint(bounds, pointX, pointY)).join(quarterArc)}Z`;
}

function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

function extendBounds(bounds: Bounds, x: number, y: number): void {
  if (x < bounds.left) bounds.left = x;
  if (x > bounds.right) bounds.right = x;
  if (y < bounds.top) bounds.top = y;
  if (y > bounds.bottom) bounds.bottom = y;
}
