import type { Decorations } from 'abcjs';
import { Chord } from 'tonal';

import { HARMONIC_INTERVALS } from '@/utils/fingering/handShapes';
import { OPEN_STRING_MIDI } from '@/utils/music/tuning';
import type { Note, StringName } from '@/utils/music/types';

import type { AbcNoteItem } from './abcTypes';

const MARKS_BY_DECORATION: Partial<Record<Decorations, Partial<Note>>> = {
  downbow: { bow: 'down' },
  upbow: { bow: 'up' },
  0: { finger: 0 },
  1: { finger: 1 },
  2: { finger: 2 },
  3: { finger: 3 },
  4: { finger: 4 },
  thumb: { finger: 0, isThumb: true },
  staccato: { articulation: 'staccato' },
  tenuto: { articulation: 'tenuto' },
  accent: { articulation: 'accent' },
};

/** "+" selects the upper form of a position. */
const OFFSET_BY_POSITION: Readonly<Record<string, number>> = {
  half: 1,
  '1': 2,
  '2': 3,
  '2+': 4,
  '3': 5,
  '3+': 6,
  '4': 7,
  '5': 8,
  '5+': 9,
  '6': 10,
  '6+': 11,
  '7': 12,
};

const ANNOTATION_PATTERN = /^([CGDA])(?::(half|[147]|[2356]\+?))?(?::(forward|backward))?$/;

/** Reads the bowing, fingering and articulation written on a note that sounds as `midi`. */
export function readNoteMarks(item: AbcNoteItem, midi: number): Partial<Note> {
  const marks: Partial<Note> = {};
  for (const annotation of item.chord ?? []) {
    if (annotation.position !== 'default') Object.assign(marks, parseAnnotation(annotation.name));
  }
  for (const decoration of item.decoration ?? []) {
    Object.assign(
      marks,
      decoration === 'open' ? readHarmonic(midi, marks.string) : readDecoration(decoration),
    );
  }
  return marks;
}

export function readChordSymbol(item: AbcNoteItem): string | undefined {
  const name = item.chord?.find((chord) => chord.position === 'default')?.name;
  if (name === undefined) return undefined;
  // abcjs substitutes typographic accidentals, which tonal rejects.
  const symbol = name.replaceAll('♯', '#').replaceAll('♭', 'b');
  if (!Chord.get(symbol).tonic) throw new Error(`unknown chord symbol "${symbol}"`);
  return symbol;
}

function readDecoration(decoration: Decorations): Partial<Note> {
  const marks = MARKS_BY_DECORATION[decoration];
  if (!marks) throw new Error(`unsupported decoration !${decoration}! on a note`);
  return marks;
}

/** Of two nodes that sound the same pitch, takes the one nearer the nut. */
function readHarmonic(midi: number, string: StringName | null | undefined): Partial<Note> {
  if (!string) throw new Error('a harmonic (!open!) needs a string annotation such as "_A"');
  const interval = midi - OPEN_STRING_MIDI[string];
  const harmonicOffset = [...HARMONIC_INTERVALS.keys()].find(
    (offset) => HARMONIC_INTERVALS.get(offset) === interval,
  );
  if (harmonicOffset === undefined) {
    throw new Error(`MIDI ${midi} is not a supported natural harmonic of the ${string} string`);
  }
  return { harmonicOffset };
}

function parseAnnotation(text: string): Partial<Note> {
  const match = ANNOTATION_PATTERN.exec(text);
  if (!match) {
    throw new Error(`annotation must have the form "_D", "_D:4" or "_D:1:forward", got "${text}"`);
  }
  const [, string, position, extension] = match;
  return {
    string: string as StringName,
    ...(position && { positionOffset: OFFSET_BY_POSITION[position] }),
    ...(extension && { extension: extension as Note['extension'] }),
  };
}
