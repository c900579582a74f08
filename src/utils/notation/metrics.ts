import type { LabelKind } from './types';

/** Dimensions in staff units that layout, drawing and the components share. */
export const STAFF_SPACE = 10;
export const STAFF_HEIGHT = 4 * STAFF_SPACE;
export const NOTEHEAD_WIDTH = 12;
export const STROKE_WIDTH = 1.3;

export const LABEL_FONT_SIZES: Readonly<Record<LabelKind, number>> = {
  finger: 13,
  chord: 16,
  noteName: 12,
  position: 11,
  barNumber: 11,
};

/** Height of Inter's capitals and figures, in em. */
const CAP_HEIGHT_EM = 0.73;

/** Upper estimates of the advance widths of Inter SemiBold, in em. */
const WIDE_CHARACTER = { pattern: /[mMw♯♭]/, widthEm: 0.92 };
const NARROW_CHARACTER = { pattern: /[Iijlt/() ]/, widthEm: 0.38 };
const CAPITAL_CHARACTER = { pattern: /[A-Z]/, widthEm: 0.75 };
const CHARACTER_CLASSES = [WIDE_CHARACTER, NARROW_CHARACTER, CAPITAL_CHARACTER];
const DEFAULT_WIDTH_EM = 0.64;

export function getLabelHeight(kind: LabelKind): number {
  return CAP_HEIGHT_EM * LABEL_FONT_SIZES[kind];
}

export function estimateLabelWidth(kind: LabelKind, text: string): number {
  let widthEm = 0;
  for (const character of text) {
    const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
    widthEm += characterClass?.widthEm ?? DEFAULT_WIDTH_EM;
  }
  return widthEm * LABEL_FONT_SIZES[kind];
}
