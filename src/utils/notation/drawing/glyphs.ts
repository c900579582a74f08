import { Glyph, Stave } from 'vexflow/bravura';

import type { Bounds, Drawing } from '../types';
import { createDrawing, type Point } from './paths';
import { RecordingContext } from './recordingContext';

/** A Bravura glyph by its SMuFL name. Size 39 matches the staff. */
export interface GlyphSpec {
  name: string;
  size: number;
}

const DIGIT_ADVANCE_PER_SIZE = 0.45;

const boundsByGlyph = new WeakMap<GlyphSpec, Bounds>();

/** Creates the VexFlow stave that positions symbols, with its top line at y = 0. */
export function createStave(): Stave {
  return new Stave(0, 0, 0, { space_above_staff_ln: 0 });
}

export function getGlyphHeight(glyph: GlyphSpec): number {
  const { top, bottom } = getGlyphBounds(glyph);
  return bottom - top;
}

export function drawCenteredGlyph(drawing: Drawing, glyph: GlyphSpec, center: Point): void {
  const { left, right, top, bottom } = getGlyphBounds(glyph);
  drawGlyph(drawing, glyph, { x: center.x - (left + right) / 2, y: center.y - (top + bottom) / 2 });
}

/** Draws a whole number in time-signature figures, and returns its width. */
export function drawNumber(drawing: Drawing, value: number, size: number, center: Point): number {
  const digits = [...String(value)];
  const advance = DIGIT_ADVANCE_PER_SIZE * size;
  const width = advance * digits.length;
  digits.forEach((digit, index) => {
    const origin = { x: center.x - width / 2 + advance * index, y: center.y };
    drawGlyph(drawing, { name: `timeSig${digit}`, size }, origin);
  });
  return width;
}

function drawGlyph(drawing: Drawing, glyph: GlyphSpec, origin: Point): void {
  Glyph.renderGlyph(new RecordingContext(drawing), origin.x, origin.y, glyph.size, glyph.name);
}

function getGlyphBounds(glyph: GlyphSpec): Bounds {
  const cachedBounds = boundsByGlyph.get(glyph);
  if (cachedBounds) {
    return cachedBounds;
  }
  const drawing = createDrawing();
  drawGlyph(drawing, glyph, { x: 0, y: 0 });
  boundsByGlyph.set(glyph, drawing.bounds);
  return drawing.bounds;
}
