import { isOpenString } from '../../music/score';
import type { Note, StringName } from '../../music/types';

const STRING_NUMERALS: Readonly<Record<StringName, string>> = {
  A: 'I',
  D: 'II',
  G: 'III',
  C: 'IV',
};

/** The hand is taken to start here, and a finger number alone identifies the string. */
const DEFAULT_POSITION = '1st';

/** Returns the finger number, after an "x" when it is extended. The thumb has a symbol instead. */
export function formatFingerMark(note: Note): string | null {
  if (note.finger === null || note.isThumb) {
    return null;
  }
  const isExtended =
    note.extension === 'backward'
      ? note.finger === 1
      : note.extension === 'forward' && note.finger > 1;
  return isExtended ? `x${note.finger}` : `${note.finger}`;
}

/**
 * Returns a function to call on each note in order. It gives the position at a shift, and outside
 * first position the string's numeral wherever the string changes.
 */
export function createPositionMarker(): (note: Note) => string | null {
  let currentPosition = DEFAULT_POSITION;
  let markedString: StringName | null = null;

  return (note) => {
    if (note.position === null || note.string === null || isOpenString(note)) {
      return null;
    }
    const words: string[] = [];
    const needsString = note.position !== DEFAULT_POSITION;
    if (needsString && note.string !== markedString) {
      words.push(STRING_NUMERALS[note.string]);
    }
    if (note.position !== currentPosition) {
      // The finger and pitch distinguish "upper 2nd" from "lower 2nd".
      words.push(note.position.replace(/^(upper|lower) /, ''));
    }
    currentPosition = note.position;
    markedString = needsString ? note.string : null;
    return words.length > 0 ? words.join(' ') : null;
  };
}
