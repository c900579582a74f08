import { isOpenString } from '../../music/score';
import type { Note, StringName } from '../../music/types';

/** The hand is taken to start here, and a finger number alone identifies the string. */
const DEFAULT_POSITION = '1st';
/** A shift is taken to be on this string unless it names another. */
const DEFAULT_STRING: StringName = 'A';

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
 * first position each lower string on its first use after the shift: "4th", "4th on D" or "on G".
 */
export function createPositionMarker(): (note: Note) => string | null {
  let currentPosition = DEFAULT_POSITION;
  let knownStrings = new Set([DEFAULT_STRING]);

  return (note) => {
    if (note.position === null || note.string === null || isOpenString(note)) {
      return null;
    }
    const words: string[] = [];
    if (note.position !== currentPosition) {
      // The finger and pitch distinguish "upper 2nd" from "lower 2nd".
      words.push(note.position.replace(/^(upper|lower) /, ''));
      knownStrings = new Set([DEFAULT_STRING]);
    }
    if (note.position !== DEFAULT_POSITION && !knownStrings.has(note.string)) {
      words.push(`on ${note.string}`);
    }
    currentPosition = note.position;
    knownStrings.add(note.string);
    return words.length > 0 ? words.join(' ') : null;
  };
}
