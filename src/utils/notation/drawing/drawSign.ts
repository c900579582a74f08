import { Clef, KeySignature, TimeSignature } from 'vexflow/bravura';

import { convertFifthsToKeySig } from '../../music/keys';
import type { Sign } from '../layout/types';
import { STAFF_HEIGHT } from '../metrics';
import type { Drawing } from '../types';
import { createStave } from './glyphs';
import { createDrawing, fillRectangle } from './paths';
import { RecordingContext } from './recordingContext';

type Barline = Extract<Sign, { kind: 'barline' }>;
type StaffSign = Exclude<Sign, Barline>;

/** The left and right edge of each line. */
const BARLINE_EDGES: Readonly<Record<Barline['style'], [number, number][]>> = {
  single: [[0, 1.2]],
  double: [
    [0, 1.2],
    [4, 5.2],
  ],
  final: [
    [0, 1.2],
    [4, 8],
  ],
};

/** A barline covers the outer halves of the top and bottom staff lines. */
const BARLINE_OVERLAP = 0.5;

const drawingsBySign = new Map<string, Drawing>();

/** Returns the sign drawn from x = 0. Signs repeat on every system, so each is drawn once. */
export function getSignDrawing(sign: Sign): Drawing {
  const cacheKey = Object.values(sign).join();
  const drawing =
    drawingsBySign.get(cacheKey) ??
    (sign.kind === 'barline' ? drawBarline(sign) : drawStaffSign(sign));
  drawingsBySign.set(cacheKey, drawing);
  return drawing;
}

function drawBarline({ style }: Barline): Drawing {
  const drawing = createDrawing();
  for (const [left, right] of BARLINE_EDGES[style]) {
    fillRectangle(drawing, {
      left,
      right,
      top: -BARLINE_OVERLAP,
      bottom: STAFF_HEIGHT + BARLINE_OVERLAP,
    });
  }
  return drawing;
}

function drawStaffSign(sign: StaffSign): Drawing {
  const drawing = createDrawing();
  const stave = createStave().setContext(new RecordingContext(drawing));
  if (sign.kind === 'key') {
    stave.addClef(sign.clef);
  }
  createModifier(sign).setStave(stave).setX(0).draw();
  return drawing;
}

function createModifier(sign: StaffSign): Clef | KeySignature | TimeSignature {
  switch (sign.kind) {
    case 'clef':
      return new Clef(sign.clef, sign.isChange ? 'small' : 'default');
    case 'meter':
      return new TimeSignature(sign.timeSig);
    case 'key': {
      // Naturals cancel the old key only when the new one has no signs of its own.
      const cancelledKey =
        sign.fifths === 0 ? convertFifthsToKeySig(sign.previousFifths, 'major') : undefined;
      return new KeySignature(convertFifthsToKeySig(sign.fifths, 'major'), cancelledKey);
    }
  }
}
