import { groupAdjacent } from '../../math/groupAdjacent';
import { clampValue } from '../../math/statistics';
import { NOTEHEAD_WIDTH } from '../metrics';
import type { EngravedSign } from '../types';
import { hasSlurFromPreviousHead, hasSlurToNextHead } from '../writing/eventLinks';
import { drawCurve, fitCurve, getCurveY } from './curves';
import { extendEdge } from './edges';
import type { Point } from './paths';
import { ABOVE, BELOW, type DrawnNote, type Side } from './types';

const SLUR_CLEARANCE = 4;

/** Offsets of a tie's end from the centre of its notehead. */
const TIE_OFFSET_X = 4;
const TIE_OFFSET_Y = 6.5;
/** A tie is flatter than a slur of the same width. */
const MAX_TIE_HEIGHT = 6;

/** How far before its first notehead a curve from the previous system starts. */
const CONTINUATION_WIDTH = 18;
/** From the left edge of an accidental to its tallest part. */
const ACCIDENTAL_CENTER_OFFSET = 4;
/** From the centre of a notehead to just past the end of its accidental. */
const ACCIDENTAL_CLEARANCE = 17;
/** From the centre of a notehead to just past a dot in the adjacent space. */
const DOT_CLEARANCE = 10;

export function drawTies(notes: readonly DrawnNote[]): void {
  notes.forEach((current, index) => {
    const next: DrawnNote | undefined = notes[index + 1];
    if (index === 0 && current.note.isTiedFromPrevious) {
      drawTie([current], current.head.x - CONTINUATION_WIDTH, current.head.x - TIE_OFFSET_X);
    }
    if (current.note.isTiedToNext) {
      const endX = next ? next.head.x - TIE_OFFSET_X : current.right;
      drawTie(next ? [current, next] : [current], current.head.x + TIE_OFFSET_X, endX);
    }
  });
}

/** Draws each slur, or the part of it that lies in this system. */
export function drawSlurs(notes: readonly DrawnNote[], signs: readonly EngravedSign[]): void {
  const groups = groupAdjacent(
    notes,
    (previous, next) => hasSlurToNextHead(previous.note) && hasSlurFromPreviousHead(next.note),
  );
  groups.forEach((group, index) => {
    const first = group[0];
    const last = group[group.length - 1];
    const isOpenAtStart = index === 0 && hasSlurFromPreviousHead(first.note);
    const isOpenAtEnd = index === groups.length - 1 && hasSlurToNextHead(last.note);
    if (group.length === 1 && !isOpenAtStart && !isOpenAtEnd) {
      return;
    }
    const side = chooseCurveSide(group);
    const end = getAnchor(last, side);
    const start = isOpenAtStart
      ? getContinuationAnchor(first, side)
      : getStartAnchor(first, side, end);
    if (isOpenAtEnd) {
      end.x = last.right;
    }
    const obstacles = [...listNoteObstacles(group, side), ...listSignObstacles(signs, side)];
    const curve = fitCurve(start, end, side, obstacles);
    drawCurve(first.bar.drawing, curve);
    group.forEach((note) =>
      extendEdge(note, side, getCurveY(curve, note.head.x) + side * SLUR_CLEARANCE),
    );
  });
}

function drawTie(group: readonly DrawnNote[], startX: number, endX: number): void {
  const side = chooseCurveSide(group);
  const start = { x: startX, y: group[0].head.y + side * TIE_OFFSET_Y };
  const end = { x: endX, y: group[group.length - 1].head.y + side * TIE_OFFSET_Y };
  // A tie on the side of a stem starts after that stem.
  if (group[0].stemSide === side) {
    start.x += TIE_OFFSET_X;
  }
  const curve = fitCurve(start, end, side, []);
  curve.height = Math.min(curve.height, MAX_TIE_HEIGHT);
  drawCurve(group[0].bar.drawing, curve);
  group.forEach((note) =>
    extendEdge(note, side, note.head.y + side * (TIE_OFFSET_Y + curve.height)),
  );
}

/** A curve lies opposite the stems, and above when they point both ways. */
function chooseCurveSide(group: readonly DrawnNote[]): Side {
  return group.every((note) => note.stemSide === ABOVE) ? BELOW : ABOVE;
}

function getAnchor(note: DrawnNote, side: Side): Point {
  return {
    x: note.stemSide === side ? note.stemX : note.head.x,
    y: note.edges[side] + side * SLUR_CLEARANCE,
  };
}

/** Above a bare upward stem, a slur starts beside the stem, as nearly level as it can. */
function getStartAnchor(note: DrawnNote, side: Side, end: Point): Point {
  const anchor = getAnchor(note, side);
  const hasBareStem = [2, 4].includes(note.event.value.denominator) && !note.note.isTiedToNext;
  if (side === BELOW || note.stemSide === BELOW || !hasBareStem) {
    return anchor;
  }
  return {
    x: anchor.x + SLUR_CLEARANCE,
    y: clampValue(end.y, anchor.y, (anchor.y + note.head.y) / 2),
  };
}

function getContinuationAnchor(note: DrawnNote, side: Side): Point {
  const x = Math.min(note.head.x - CONTINUATION_WIDTH, note.bounds.left);
  return { x, y: getAnchor(note, side).y };
}

function listNoteObstacles(group: readonly DrawnNote[], side: Side): Point[] {
  const accidentals = group
    .filter(({ note }) => note.accidental !== null)
    .map(({ bounds, head }) => ({
      x: bounds.left + ACCIDENTAL_CENTER_OFFSET,
      y: head.y + side * ACCIDENTAL_CLEARANCE,
    }));
  const dots = group
    .filter(({ event }) => event.value.isDotted)
    .map(({ head }) => ({ x: head.x + NOTEHEAD_WIDTH, y: head.y + side * DOT_CLEARANCE }));
  return [...group.map((note) => getAnchor(note, side)), ...accidentals, ...dots];
}

/** A slur crosses barlines, but passes outside the wider signs, such as a change of clef. */
function listSignObstacles(signs: readonly EngravedSign[], side: Side): Point[] {
  return signs
    .filter(({ drawing }) => drawing.bounds.right > NOTEHEAD_WIDTH)
    .map(({ x, drawing: { bounds } }) => ({
      x: x + bounds.right / 2,
      y: (side === ABOVE ? bounds.top : bounds.bottom) + side * SLUR_CLEARANCE,
    }));
}
