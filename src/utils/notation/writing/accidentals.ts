import * as TonalNote from '@tonaljs/note';

import type { AccidentalSign } from './types';

const SHARP_ORDER = 'FCGDAEB';
const FLAT_ORDER = 'BEADGCF';
const SIGNS_BY_ALTERATION: Readonly<Record<number, AccidentalSign>> = {
  [-2]: 'bb',
  [-1]: 'b',
  0: 'n',
  1: '#',
  2: '##',
};

export interface AccidentalTracker {
  startBar(keyFifths: number): void;
  /** Records the next notehead and returns the sign that it needs. */
  addNote(spelling: string, isTiedFromPrevious: boolean): AccidentalSign | null;
}

/**
 * An accidental holds for its octave until the barline. A courtesy sign is added when a letter
 * differs from its last use, in any octave, in this bar or the previous one.
 */
export function createAccidentalTracker(): AccidentalTracker {
  const alterationsInBar = new Map<string, number>();
  const lastUses = new Map<string, { alteration: number; barIndex: number }>();
  let currentFifths = 0;
  let barIndex = 0;

  return {
    startBar(keyFifths) {
      if (keyFifths !== currentFifths) {
        lastUses.clear();
      }
      alterationsInBar.clear();
      currentFifths = keyFifths;
      barIndex += 1;
    },
    addNote(spelling, isTiedFromPrevious) {
      const { letter, alt: alteration, oct: octave } = TonalNote.get(spelling);
      const lastUse = lastUses.get(letter);
      lastUses.set(letter, { alteration, barIndex });
      if (isTiedFromPrevious) {
        return null;
      }
      const naturalName = `${letter}${octave}`;
      const impliedAlteration =
        alterationsInBar.get(naturalName) ?? getKeyAlteration(letter, currentFifths);
      alterationsInBar.set(naturalName, alteration);
      const needsCourtesy =
        lastUse !== undefined &&
        lastUse.barIndex >= barIndex - 1 &&
        lastUse.alteration !== alteration;
      return alteration !== impliedAlteration || needsCourtesy
        ? SIGNS_BY_ALTERATION[alteration]
        : null;
    },
  };
}

function getKeyAlteration(letter: string, keyFifths: number): number {
  const order = keyFifths > 0 ? SHARP_ORDER : FLAT_ORDER;
  return order.indexOf(letter) < Math.abs(keyFifths) ? Math.sign(keyFifths) : 0;
}
