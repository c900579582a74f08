import { computeSum } from '../../math/statistics';
import type { Score } from '../../music/types';
import type { NotationOptions } from '../types';
import { createBarWriter } from '../writing/createBarWriter';
import { isSameBeam, isSameTuplet } from '../writing/eventLinks';
import type { StaffState } from '../writing/types';
import { measureColumns, measureSigns } from './measureColumns';
import { listHeaderSigns } from './signs';
import { HEADER_INDENT } from './spaceSystem';
import type { Column, SystemPlan } from './types';

/** A system is scaled down by at most this factor to keep a dense bar in one piece. */
const MIN_WHOLE_BAR_SCALE = 0.87;

/** A system that is less full than this takes another bar even if that needs tight spacing. */
const SPARSE_SYSTEM_FRACTION = 0.6;

/** Cost of a break inside a beam or tuplet, in staff units of imbalance between the parts. */
const GROUP_BREAK_COST = 1000;

/** Room for the flag of a note that a break separates from its beam. */
const SPLIT_BAR_MARGIN = 10;

/** Returns a function that plans the next system on each call, and null after the last. */
export function createSystemPlanner(
  score: Score,
  standardWidth: number,
  options: NotationOptions,
): () => SystemPlan | null {
  const writeNextBar = createBarWriter(score);
  const measureNextBar = (): Column[] => {
    const bar = writeNextBar();
    return bar ? measureColumns(bar, options) : [];
  };
  let pendingColumns = measureNextBar();
  if (score.pickupBeats > 0) {
    // A pickup is laid out as part of the first bar, so that one note does not fill a system.
    pendingColumns.push(...measureNextBar());
  }
  let previousStaff: StaffState | null = null;
  let systemCount = 0;
  let endNoteIndex = 0;

  function takeColumns(headerWidth: number): Column[] {
    const availableWidth = standardWidth - headerWidth;
    const isBarTooWide =
      headerWidth + sumMinWidths(pendingColumns) > standardWidth / MIN_WHOLE_BAR_SCALE;
    if (isBarTooWide && pendingColumns.length > 1) {
      return takeBarPart(pendingColumns, availableWidth);
    }
    const columns: Column[] = [];
    do {
      columns.push(...pendingColumns);
      pendingColumns = measureNextBar();
    } while (pendingColumns.length > 0 && canAppendBar(columns, pendingColumns, availableWidth));
    return columns;
  }

  return () => {
    if (pendingColumns.length === 0) {
      return null;
    }
    const headerSigns = listHeaderSigns(previousStaff, pendingColumns[0].event.staff);
    const headerWidth = HEADER_INDENT + measureSigns(headerSigns);
    const columns = takeColumns(headerWidth);
    previousStaff = columns[columns.length - 1].event.staff;
    endNoteIndex += columns.filter(({ event }) => event.note?.isTiedFromPrevious === false).length;
    systemCount += 1;
    return {
      index: systemCount - 1,
      headerSigns,
      columns,
      width: Math.max(standardWidth, headerWidth + sumMinWidths(columns)),
      isLast: pendingColumns.length === 0,
      endNoteIndex,
    };
  };
}

function canAppendBar(
  columns: readonly Column[],
  barColumns: readonly Column[],
  availableWidth: number,
): boolean {
  const isSparse = sumNaturalWidths(columns) < SPARSE_SYSTEM_FRACTION * availableWidth;
  const sumWidths = isSparse ? sumMinWidths : sumNaturalWidths;
  return sumWidths(columns) + sumWidths(barColumns) <= availableWidth;
}

/** Removes and returns the first part of a bar that needs more than one system. */
function takeBarPart(barColumns: Column[], availableWidth: number): Column[] {
  const part = barColumns.splice(0, findBreakIndex(barColumns, availableWidth - SPLIT_BAR_MARGIN));
  part[part.length - 1].minAdvance += SPLIT_BAR_MARGIN;
  return part;
}

/** Divides the columns as evenly as possible over the fewest systems, between beams if it can. */
function findBreakIndex(columns: readonly Column[], availableWidth: number): number {
  const totalWidth = sumMinWidths(columns);
  const targetWidth = totalWidth / Math.ceil(totalWidth / availableWidth);
  let best = { index: 1, cost: Infinity };
  let usedWidth = getMinWidth(columns[0]);
  for (let index = 1; index < columns.length && usedWidth <= availableWidth; index += 1) {
    const [previous, next] = [columns[index - 1].event, columns[index].event];
    const brokenGroupCount =
      Number(isSameBeam(previous, next)) + Number(isSameTuplet(previous, next));
    const cost = Math.abs(usedWidth - targetWidth) + GROUP_BREAK_COST * brokenGroupCount;
    if (cost < best.cost) {
      best = { index, cost };
    }
    usedWidth += getMinWidth(columns[index]);
  }
  return best.index;
}

function getMinWidth(column: Column): number {
  return column.leadWidth + column.minAdvance + column.signsWidth;
}

function sumMinWidths(columns: readonly Column[]): number {
  return computeSum(columns.map(getMinWidth));
}

function sumNaturalWidths(columns: readonly Column[]): number {
  return computeSum(
    columns.map((column) => Math.max(getMinWidth(column), column.idealAdvance + column.signsWidth)),
  );
}
