import { groupAdjacent } from '../../math/groupAdjacent';
import { type PlacedEvent, spaceSystem } from '../layout/spaceSystem';
import type { SystemPlan } from '../layout/types';
import { estimateLabelWidth, getLabelHeight, STAFF_HEIGHT, STAFF_SPACE } from '../metrics';
import type { Drawing, EngravedBar, EngravedSign, EngravedSystem, NotationOptions } from '../types';
import { drawArticulations } from './drawArticulations';
import { drawEvents } from './drawEvents';
import { drawBowRow, drawChordRow, drawFingerRow, drawHarmonicRow } from './drawMarksAbove';
import { drawNoteNameRow, drawPositionMarks } from './drawMarksBelow';
import { drawSlurs, drawTies } from './drawSlurs';
import { drawTuplets } from './drawTuplets';
import { createDrawing } from './paths';
import type { DrawnNote } from './types';

/** Rows of marks stay at least this far from the staff, however low or high the notes are. */
const STAFF_CLEARANCE = 5;
const CURSOR_PADDING = 5;
const SYSTEM_PADDING = 7;
const VERDICT_ROW_HEIGHT = 14;
const BAR_NUMBER_GAP = 6;

/** Draws one system from the inside out: notes, the marks that touch them, then rows of marks. */
export function drawSystem(
  plan: SystemPlan,
  widthPoints: number,
  options: NotationOptions,
): EngravedSystem {
  const { events: placedEvents, signs, staffWidth } = spaceSystem(plan);
  const barGroups = groupAdjacent(
    placedEvents,
    (previous, next) => previous.event.barNumber === next.event.barNumber,
  );
  const bars = barGroups.map(createBar);
  const events = drawEvents(
    barGroups.flatMap((group, index) =>
      group.map((placedEvent) => ({ ...placedEvent, bar: bars[index] })),
    ),
  );
  const notes = events.filter((event): event is DrawnNote => event.note !== null);
  const onsets = notes.filter(({ note }) => !note.isTiedFromPrevious);

  drawArticulations(onsets);
  drawTies(notes);
  drawSlurs(notes, signs);
  drawTuplets(events);

  let { top, bottom } = measureExtent(bars.flatMap((bar) => [bar, ...bar.notes]));
  if (options.showFingers) top = drawFingerRow(onsets, top);
  top = drawHarmonicRow(onsets, top);
  if (options.showBows) top = drawBowRow(onsets, top);
  if (options.showFingers) bottom = Math.max(bottom, drawPositionMarks(events, signs, plan.width));
  if (options.showNoteNames) bottom = drawNoteNameRow(onsets, bottom);
  const cursorTop = top - CURSOR_PADDING;
  const cursorBottom = bottom + CURSOR_PADDING;

  top = drawChordRow(events, top);
  if (options.showBarNumbers && plan.index > 0)
    top = Math.min(top, drawBarNumber(bars[0], signs[0]));
  const verdictY = bottom + CURSOR_PADDING + VERDICT_ROW_HEIGHT / 2;
  if (options.hasVerdictRow) bottom += CURSOR_PADDING + VERDICT_ROW_HEIGHT;

  const signExtent = measureExtent(signs);
  top = Math.min(top, signExtent.top) - SYSTEM_PADDING;
  bottom = Math.max(bottom, signExtent.bottom) + SYSTEM_PADDING;
  const scale = widthPoints / plan.width;
  return {
    scale,
    width: plan.width,
    top,
    // A whole number of points, because react-native-svg truncates the size of its view.
    height: Math.ceil((bottom - top) * scale) / scale,
    cursorTop,
    cursorBottom,
    verdictY,
    staffPath: [0, 1, 2, 3, 4]
      .map((line) => `M0 ${line * STAFF_SPACE}H${staffWidth.toFixed(2)}`)
      .join(''),
    signs,
    bars,
  };
}

function createBar(events: readonly PlacedEvent[]): EngravedBar {
  return {
    barNumber: events[0].event.barNumber,
    left: events[0].left,
    right: events[events.length - 1].right,
    notes: [],
    drawing: createDrawing(),
    labels: [],
  };
}

function measureExtent(items: readonly { drawing: Drawing }[]): { top: number; bottom: number } {
  return {
    top: Math.min(-STAFF_CLEARANCE, ...items.map(({ drawing }) => drawing.bounds.top)),
    bottom: Math.max(
      STAFF_HEIGHT + STAFF_CLEARANCE,
      ...items.map(({ drawing }) => drawing.bounds.bottom),
    ),
  };
}

/** Numbers the bar above the clef, and returns the top of the number. */
function drawBarNumber(bar: EngravedBar, clef: EngravedSign): number {
  const text = String(bar.barNumber);
  const y = Math.min(0, clef.drawing.bounds.top) - BAR_NUMBER_GAP;
  bar.labels.push({
    kind: 'barNumber',
    text,
    x: clef.x + estimateLabelWidth('barNumber', text) / 2,
    y,
  });
  return y - getLabelHeight('barNumber');
}
