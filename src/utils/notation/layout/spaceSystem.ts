import { computeSum } from '../../math/statistics';
import { getSignDrawing } from '../drawing/drawSign';
import type { EngravedSign } from '../types';
import type { WrittenEvent } from '../writing/types';
import { measureSigns, SIGN_CLEARANCE, SIGN_GAP } from './measureColumns';
import type { Column, Sign, SystemPlan } from './types';

export const HEADER_INDENT = 5;

/** The stretchable space between a barline or the header and the first note. */
const IDEAL_SIGN_CLEARANCE = 9;

/** A last system that would stretch further than this ends early, at `RAGGED_STRETCH`. */
const MAX_LAST_SYSTEM_STRETCH = 2.2;
const RAGGED_STRETCH = 1.4;

export interface PlacedEvent {
  event: WrittenEvent;
  /** Left edge of the notehead. */
  x: number;
  /** The free space around the event, between its neighbours or the nearest signs. */
  left: number;
  right: number;
}

export interface SpacedSystem {
  events: PlacedEvent[];
  signs: EngravedSign[];
  staffWidth: number;
}

/** Horizontal space that takes `idealWidth` times the system's stretch, but at least `minWidth`. */
interface Gap {
  minWidth: number;
  idealWidth: number;
}

const NO_GAP: Gap = { minWidth: 0, idealWidth: 0 };

/** Justifies a system: gives every sign and event its x coordinate. */
export function spaceSystem(plan: SystemPlan): SpacedSystem {
  const gapsBefore = plan.columns.map((column, index) =>
    getGapBefore(column, plan.columns[index - 1]),
  );
  const gapsAfter = plan.columns.map((column, index) =>
    getGapAfter(column, plan.columns[index + 1]),
  );
  const fullStretch = solveStretch(
    [...gapsBefore, ...gapsAfter],
    plan.width - sumFixedWidths(plan),
  );
  const isRagged = plan.isLast && plan.index > 0 && fullStretch > MAX_LAST_SYSTEM_STRETCH;
  const stretch = isRagged ? RAGGED_STRETCH : fullStretch;
  const signs: EngravedSign[] = [];
  let currentX = HEADER_INDENT;

  function placeSigns(group: readonly Sign[]): void {
    group.forEach((sign, index) => {
      const drawing = getSignDrawing(sign);
      const x = currentX + (index > 0 ? SIGN_GAP : 0);
      signs.push({ x, drawing });
      currentX = x + drawing.bounds.right;
    });
  }

  placeSigns(plan.headerSigns);
  const events = plan.columns.map((column, index) => {
    const left = currentX;
    const x = left + getGapWidth(gapsBefore[index], stretch);
    const right = x + getGapWidth(gapsAfter[index], stretch);
    currentX = right;
    placeSigns(column.signs);
    return { event: column.event, x, left, right };
  });
  return { events, signs, staffWidth: currentX + getEndMargin(plan) };
}

function getGapBefore(column: Column, previous: Column | undefined): Gap {
  const followsSigns = previous === undefined || previous.signs.length > 0;
  return followsSigns
    ? { minWidth: SIGN_CLEARANCE + column.leadWidth, idealWidth: IDEAL_SIGN_CLEARANCE }
    : NO_GAP;
}

/** The next note's accidental uses this note's space, so it disturbs only tight spacing. */
function getGapAfter(column: Column, next: Column | undefined): Gap {
  const nextLeadWidth = next && column.signs.length === 0 ? next.leadWidth : 0;
  return { minWidth: column.minAdvance + nextLeadWidth, idealWidth: column.idealAdvance };
}

function getGapWidth(gap: Gap, stretch: number): number {
  return Math.max(gap.minWidth, gap.idealWidth * stretch);
}

/** The staff ends at a barline, and runs a little past a courtesy sign. */
function getEndMargin({ columns }: SystemPlan): number {
  const { signs } = columns[columns.length - 1];
  return signs.length === 0 || signs[signs.length - 1].kind === 'barline' ? 0 : SIGN_GAP;
}

function sumFixedWidths(plan: SystemPlan): number {
  const groupWidths = [
    measureSigns(plan.headerSigns),
    ...plan.columns.map((column) => column.signsWidth),
  ];
  const inkWidths = groupWidths.filter((width) => width > 0).map((width) => width - SIGN_CLEARANCE);
  return HEADER_INDENT + computeSum(inkWidths) + getEndMargin(plan);
}

/** Finds the stretch at which the gaps total `width`, by fixing those that reach their minimum. */
function solveStretch(gaps: readonly Gap[], width: number): number {
  const idealWidth = computeSum(gaps.map((gap) => gap.idealWidth));
  if (idealWidth === 0) {
    return 0;
  }
  const stretch = width / idealWidth;
  const isAtMinimum = (gap: Gap): boolean => gap.idealWidth * stretch < gap.minWidth;
  const fixedGaps = gaps.filter(isAtMinimum);
  if (fixedGaps.length === 0) {
    return stretch;
  }
  const fixedWidth = computeSum(fixedGaps.map((gap) => gap.minWidth));
  return solveStretch(
    gaps.filter((gap) => !isAtMinimum(gap)),
    width - fixedWidth,
  );
}
