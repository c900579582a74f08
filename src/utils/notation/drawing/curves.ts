import { clampValue } from '../../math/statistics';
import type { Drawing } from '../types';
import { type Point, recordPoint } from './paths';
import type { Side } from './types';

/** A slur or tie. `height` is the distance of its middle from the line between its ends. */
export interface Curve {
  start: Point;
  end: Point;
  side: Side;
  height: number;
}

const MIN_HEIGHT = 3.5;
const MAX_NATURAL_HEIGHT = 10;
const NATURAL_HEIGHT_PER_WIDTH = 0.1;

/** Past these, a curve clears an obstacle by moving its ends instead of arching further. */
const MAX_HEIGHT = 18;
const MAX_HEIGHT_PER_WIDTH = 0.22;
const MAX_SLOPE = 0.7;

const MIDDLE_THICKNESS = 1.9;
const END_THICKNESS = 0.5;

/**
 * Two cubic Bézier segments, as fractions of the width and the height. They are slightly fuller
 * than the parabola that `fitCurve` tests, so they clear whatever it clears.
 */
const CONTROL_POINTS = [
  [0, 0],
  [0.12, 2 / 3],
  [0.31, 1],
  [0.5, 1],
  [0.69, 1],
  [0.88, 2 / 3],
  [1, 0],
];

/** Returns the flattest curve near `start` and `end` that passes outside every obstacle. */
export function fitCurve(start: Point, end: Point, side: Side, obstacles: readonly Point[]): Curve {
  const width = end.x - start.x;
  const height = clampValue(width * NATURAL_HEIGHT_PER_WIDTH, MIN_HEIGHT, MAX_NATURAL_HEIGHT);
  const maxHeight = clampValue(width * MAX_HEIGHT_PER_WIDTH, MIN_HEIGHT, MAX_HEIGHT);
  const curve = { start: { ...start }, end: { ...end }, side, height };
  const innerObstacles = obstacles.filter(({ x }) => x > start.x && x < end.x);
  limitSlope(curve);

  for (const obstacle of innerObstacles) {
    const addedHeight = getOverlap(curve, obstacle) / getArchFactor(getFraction(curve, obstacle.x));
    curve.height = Math.min(maxHeight, curve.height + addedHeight);
  }
  for (const obstacle of innerObstacles) {
    // The least-squares move of the two ends that shifts the curve by the remaining overlap.
    const fraction = getFraction(curve, obstacle.x);
    const shift = (side * getOverlap(curve, obstacle)) / (fraction ** 2 + (1 - fraction) ** 2);
    curve.start.y += shift * (1 - fraction);
    curve.end.y += shift * fraction;
  }
  return curve;
}

/** Returns the y of the parabola through the curve's ends and middle. */
export function getCurveY(curve: Curve, x: number): number {
  const fraction = getFraction(curve, x);
  return interpolateEnds(curve, fraction).y + curve.side * curve.height * getArchFactor(fraction);
}

/** Draws the curve as a crescent, in halves, so that its recorded bounds stay close to the ink. */
export function drawCurve(drawing: Drawing, curve: Curve): void {
  const recordPoints = (points: Point[]): string =>
    points.map(({ x, y }) => recordPoint(drawing.bounds, x, y)).join('');
  const [innerStart, ...inner] = listControlPoints(curve, 0, curve.height);
  const [outerEnd, ...outer] = listControlPoints(
    curve,
    END_THICKNESS,
    curve.height + MIDDLE_THICKNESS,
  ).reverse();
  drawing.fillPath += `M${recordPoints([innerStart])}C${recordPoints(inner)}`;
  drawing.fillPath += `L${recordPoints([outerEnd])}C${recordPoints(outer)}Z`;
}

function listControlPoints(curve: Curve, endOffset: number, middleOffset: number): Point[] {
  return CONTROL_POINTS.map(([fraction, heightFraction]) => {
    const { x, y } = interpolateEnds(curve, fraction);
    return { x, y: y + curve.side * (endOffset + (middleOffset - endOffset) * heightFraction) };
  });
}

/** Over a wide leap, moves the inner end outwards. */
function limitSlope({ start, end, side }: Curve): void {
  const excessRise = Math.abs(end.y - start.y) - MAX_SLOPE * (end.x - start.x);
  const innerEnd = side * start.y < side * end.y ? start : end;
  innerEnd.y += side * Math.max(0, excessRise);
}

function interpolateEnds({ start, end }: Curve, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function getFraction({ start, end }: Curve, x: number): number {
  return (x - start.x) / (end.x - start.x);
}

function getArchFactor(fraction: number): number {
  return 4 * fraction * (1 - fraction);
}

function getOverlap(curve: Curve, obstacle: Point): number {
  return Math.max(0, curve.side * (obstacle.y - getCurveY(curve, obstacle.x)));
}
