import * as TonalNote from '@tonaljs/note';
import {
  Accidental,
  Beam,
  Dot,
  ModifierContext,
  type Stave,
  StaveNote,
  Stem,
  TickContext,
} from 'vexflow/bravura';

import { groupAdjacent } from '../../math/groupAdjacent';
import { STAFF_SPACE } from '../metrics';
import type { Drawing } from '../types';
import { isSameBeam } from '../writing/eventLinks';
import type { WrittenEvent } from '../writing/types';
import { drawMultiBarRest } from './drawMultiBarRest';
import { getOppositeSide } from './edges';
import { createStave } from './glyphs';
import { appendDrawing, createDrawing } from './paths';
import { RecordingContext } from './recordingContext';
import { ABOVE, type BarEvent, BELOW, type DrawnEvent } from './types';

/** VexFlow's default of 0.25 looks steep at phone spacing. */
const MAX_BEAM_SLOPE = 0.12;
/** An even count, so that a level beam is among the slopes tried. */
const BEAM_SLOPE_STEP_COUNT = 8;

const LEDGER_LINE_OVERHANG = 2;

interface EventSymbol {
  placedEvent: BarEvent;
  staveNote: StaveNote;
  drawing: Drawing;
}

/** Draws the notes, rests and beams of a system into their bars, and returns their geometry. */
export function drawEvents(events: readonly BarEvent[]): DrawnEvent[] {
  const stave = createStave();
  const symbols = events.map((placedEvent) => ({
    placedEvent,
    staveNote: createStaveNote(placedEvent.event),
    drawing: createDrawing(),
  }));
  const beams = groupAdjacent(symbols, (previous, next) =>
    isSameBeam(previous.placedEvent.event, next.placedEvent.event),
  )
    .filter((group) => group.length > 1)
    .map((group) => ({ group, beam: createBeam(group) }));

  // A beam sets its stems' direction when it is created, and their length when it is drawn.
  symbols.forEach((symbol) => positionSymbol(symbol, stave));
  beams.forEach(({ beam, group }) => drawBeam(beam, group));
  symbols.forEach(drawSymbol);
  return symbols.map(createDrawnEvent);
}

function createStaveNote({ note, value, staff }: WrittenEvent): StaveNote {
  const duration = `${value.denominator}${value.isDotted ? 'd' : ''}`;
  const pitch = note && TonalNote.get(note.spelling);
  const staveNote = new StaveNote(
    pitch
      ? {
          keys: [`${pitch.letter}/${pitch.oct}`],
          duration,
          clef: staff.clef,
          auto_stem: true,
          stroke_px: LEDGER_LINE_OVERHANG,
        }
      : { keys: ['r/4'], duration: `${duration}r` },
  );
  if (note?.accidental) {
    staveNote.addModifier(new Accidental(note.accidental));
  }
  if (value.isDotted) {
    Dot.buildAndAttach([staveNote]);
  }
  return staveNote;
}

function createBeam(group: readonly EventSymbol[]): Beam {
  const beam = new Beam(
    group.map((symbol) => symbol.staveNote),
    true,
  );
  beam.render_options.max_slope = MAX_BEAM_SLOPE;
  beam.render_options.min_slope = -MAX_BEAM_SLOPE;
  beam.render_options.slope_iterations = BEAM_SLOPE_STEP_COUNT;
  return beam;
}

function positionSymbol({ placedEvent, staveNote }: EventSymbol, stave: Stave): void {
  staveNote.setStave(stave);
  if (staveNote.getModifiers().length > 0) {
    staveNote.addToModifierContext(new ModifierContext());
  }
  const tickContext = new TickContext().addTickable(staveNote).preFormat();
  const isCentered = placedEvent.event.restBarCount > 0;
  const x = isCentered
    ? (placedEvent.left + placedEvent.right - staveNote.getGlyphWidth()) / 2
    : placedEvent.x;
  tickContext.setX(x - staveNote.getAbsoluteX());
}

/** Each stem is recorded with its note, so that a verdict recolours it. */
function drawBeam(beam: Beam, group: readonly EventSymbol[]): void {
  const drawingsByStemId = new Map<string, Drawing>(
    group.map(({ staveNote, drawing }) => [staveNote.checkStem().getAttribute('id'), drawing]),
  );
  beam.setContext(new RecordingContext(group[0].placedEvent.bar.drawing, drawingsByStemId)).draw();
}

function drawSymbol({ placedEvent, staveNote, drawing }: EventSymbol): void {
  const { event, bar } = placedEvent;
  if (event.restBarCount > 1) {
    drawMultiBarRest(drawing, placedEvent);
  } else {
    staveNote.setContext(new RecordingContext(drawing)).draw();
  }
  if (event.note) {
    const { noteIndex, spelling, isTiedFromPrevious } = event.note;
    bar.notes.push({
      noteIndex,
      spelling,
      isTiedFromPrevious,
      x: staveNote.getCenterGlyphX(),
      drawing,
    });
  } else {
    appendDrawing(bar.drawing, drawing);
  }
}

function createDrawnEvent({ placedEvent, staveNote, drawing }: EventSymbol): DrawnEvent {
  const { note } = placedEvent.event;
  const head = { x: staveNote.getCenterGlyphX(), y: staveNote.getYs()[0] };
  const stemSide = staveNote.getStemDirection() === Stem.UP ? ABOVE : BELOW;
  const edges = { [ABOVE]: drawing.bounds.top, [BELOW]: drawing.bounds.bottom };
  if (note) {
    // Marks attach to the notehead, although its accidental reaches further.
    const headSide = getOppositeSide(stemSide);
    edges[headSide] = head.y + (headSide * STAFF_SPACE) / 2;
  }
  const stemX = staveNote.hasStem() ? staveNote.getStemX() : head.x;
  return { ...placedEvent, note, head, stemSide, stemX, edges, bounds: drawing.bounds };
}
