import { computeSum } from '../../math/statistics';
import { formatAccidentals } from '../../music/keys';
import { measureChordSymbol } from '../layout/measureColumns';
import { getLabelHeight } from '../metrics';
import type { Drawing } from '../types';
import { hasSlurFromPreviousHead } from '../writing/eventLinks';
import { formatFingerMark } from '../writing/fingerMarks';
import { drawCenteredGlyph, getGlyphHeight, type GlyphSpec } from './glyphs';
import { recordCircle, strokePolyline } from './paths';
import type { DrawnEvent, DrawnNote } from './types';

// Each exported function draws one row of marks above `top`, and returns the new top.

const ROW_GAP = 5;
const CHORD_ROW_GAP = 9;
const DOWN_BOW_GLYPH: GlyphSpec = { name: 'stringsDownBow', size: 28 };
const UP_BOW_GLYPH: GlyphSpec = { name: 'stringsUpBow', size: 25 };
const HARMONIC_GLYPH: GlyphSpec = { name: 'stringsHarmonic', size: 32 };
const THUMB_RADIUS = 3.2;
const THUMB_STEM_LENGTH = 4;

export function drawFingerRow(onsets: readonly DrawnNote[], top: number): number {
  const fingeredOnsets = onsets.filter(({ note }) => note.source.finger !== null);
  const y = top - ROW_GAP;
  for (const { note, head, bar } of fingeredOnsets) {
    const text = formatFingerMark(note.source);
    if (text === null) {
      drawThumbSign(bar.drawing, head.x, y);
    } else {
      bar.labels.push({ kind: 'finger', text, x: head.x, y });
    }
  }
  return fingeredOnsets.length > 0 ? y - getLabelHeight('finger') : top;
}

export function drawHarmonicRow(onsets: readonly DrawnNote[], top: number): number {
  const harmonics = onsets.filter(({ note }) => note.source.harmonicOffset !== undefined);
  return drawGlyphRow(harmonics, () => HARMONIC_GLYPH, top);
}

/** A slur is one stroke, so only its first note carries the direction. */
export function drawBowRow(onsets: readonly DrawnNote[], top: number): number {
  const strokes = onsets.filter(
    ({ note }) => note.source.bow !== 'none' && !hasSlurFromPreviousHead(note),
  );
  return drawGlyphRow(
    strokes,
    ({ note }) => (note.source.bow === 'down' ? DOWN_BOW_GLYPH : UP_BOW_GLYPH),
    top,
  );
}

/** A symbol starts at its note. Several over one note share its space equally. */
export function drawChordRow(events: readonly DrawnEvent[], top: number): number {
  const chordEvents = events.filter(({ event }) => event.chordSymbols.length > 0);
  const y = top - CHORD_ROW_GAP;
  for (const { event, x, right, bar } of chordEvents) {
    const widths = event.chordSymbols.map(measureChordSymbol);
    const spareWidth = (right - x - computeSum(widths)) / widths.length;
    let left = x;
    event.chordSymbols.map(formatAccidentals).forEach((text, index) => {
      bar.labels.push({ kind: 'chord', text, isLeftAligned: true, x: left, y });
      left += widths[index] + spareWidth;
    });
  }
  return chordEvents.length > 0 ? y - getLabelHeight('chord') : top;
}

function drawGlyphRow(
  onsets: readonly DrawnNote[],
  selectGlyph: (onset: DrawnNote) => GlyphSpec,
  top: number,
): number {
  if (onsets.length === 0) {
    return top;
  }
  const rowHeight = Math.max(...onsets.map((onset) => getGlyphHeight(selectGlyph(onset))));
  const y = top - ROW_GAP - rowHeight / 2;
  for (const onset of onsets) {
    drawCenteredGlyph(onset.bar.drawing, selectGlyph(onset), { x: onset.head.x, y });
  }
  return y - rowHeight / 2;
}

/** A ring on a short stem; VexFlow's subset of Bravura has no thumb-position glyph. */
function drawThumbSign(drawing: Drawing, x: number, baselineY: number): void {
  const ringBottomY = baselineY - THUMB_STEM_LENGTH;
  strokePolyline(drawing, [
    { x, y: baselineY },
    { x, y: ringBottomY },
  ]);
  drawing.strokePath += recordCircle(
    drawing.bounds,
    { x, y: ringBottomY - THUMB_RADIUS },
    THUMB_RADIUS,
  );
}
