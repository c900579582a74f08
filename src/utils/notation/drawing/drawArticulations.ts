import type { Note } from '../../music/types';
import { STAFF_HEIGHT, STAFF_SPACE } from '../metrics';
import { extendEdge, findOuterEdge, getOppositeSide } from './edges';
import { drawCenteredGlyph, getGlyphHeight, type GlyphSpec } from './glyphs';
import type { DrawnNote, Side } from './types';

const ARTICULATION_GLYPHS: Readonly<Record<NonNullable<Note['articulation']>, GlyphSpec>> = {
  staccato: { name: 'articStaccatoAbove', size: 42 },
  tenuto: { name: 'articTenutoAbove', size: 34 },
  accent: { name: 'articAccentAbove', size: 34 },
};

const ARTICULATION_GAP = 3;

/** Draws each articulation beside its notehead: in a space, or outside the staff for an accent. */
export function drawArticulations(onsets: readonly DrawnNote[]): void {
  for (const onset of onsets) {
    const { articulation } = onset.note.source;
    if (articulation === undefined) {
      continue;
    }
    const glyph = ARTICULATION_GLYPHS[articulation];
    const halfHeight = getGlyphHeight(glyph) / 2;
    const side = getOppositeSide(onset.stemSide);
    const edgeY = articulation === 'accent' ? findOuterEdge([onset], side) : onset.edges[side];
    const y = moveToStaffSpace(edgeY + side * (ARTICULATION_GAP + halfHeight), side);
    drawCenteredGlyph(onset.bar.drawing, glyph, { x: onset.head.x, y });
    extendEdge(onset, side, y + side * halfHeight);
  }
}

/** Moves a y on the staff outwards to the middle of the next space. */
function moveToStaffSpace(y: number, side: Side): number {
  const halfSpace = STAFF_SPACE / 2;
  if (y < -halfSpace || y > STAFF_HEIGHT + halfSpace) {
    return y;
  }
  return side * (Math.ceil((side * y - halfSpace) / STAFF_SPACE) * STAFF_SPACE + halfSpace);
}
