import * as TonalNote from '@tonaljs/note';

import { clearFingering } from '../fingering/assignFingering';
import { findMinimum } from '../math/findMinimum';
import { isInCelloRange, MAX_CELLO_MIDI, MIN_CELLO_MIDI } from '../music/limits';
import { isSlurredToNext } from '../music/score';
import type { Note } from '../music/types';
import { applySlurs } from './slurs';
import type { Melody } from './types';

export const RANGE_FIXES = ['moveNotes', 'movePart', 'removeNotes'] as const;
export type RangeFix = (typeof RANGE_FIXES)[number];

export function listOutOfRangeIndices(notes: readonly Note[]): number[] {
  return notes.flatMap((note, index) => (isInCelloRange(note.midi) ? [] : index));
}

/** Lists the whole-octave shifts that put every note within C2 to A5, in ascending order. */
export function listOctaveShifts(notes: readonly Pick<Note, 'midi'>[]): number[] {
  const lowestMidi = notes.reduce((midi, note) => Math.min(midi, note.midi), Infinity);
  const highestMidi = notes.reduce((midi, note) => Math.max(midi, note.midi), -Infinity);
  const minOctaves = Math.ceil((MIN_CELLO_MIDI - lowestMidi) / 12);
  const maxOctaves = Math.floor((MAX_CELLO_MIDI - highestMidi) / 12);
  return Array.from({ length: maxOctaves - minOctaves + 1 }, (_, index) => minOctaves + index);
}

/** Returns the smallest shift that brings all the notes into range, or null when none does. */
export function findSmallestOctaveShift(notes: readonly Pick<Note, 'midi'>[]): number | null {
  const shifts = listOctaveShifts(notes);
  return shifts.length > 0 ? findMinimum(shifts, Math.abs) : null;
}

/** A part cannot be moved if it spans more than the cello does, nor lose all of its notes. */
export function canApplyRangeFix(melody: Melody, fix: RangeFix): boolean {
  if (fix === 'movePart') {
    return listOctaveShifts(melody.notes).length > 0;
  }
  return fix === 'moveNotes' || melody.notes.some((note) => isInCelloRange(note.midi));
}

/** Returns a melody within C2 to A5, provided that `canApplyRangeFix` allows `fix`. */
export function applyRangeFix(melody: Melody, fix: RangeFix): Melody {
  switch (fix) {
    case 'moveNotes':
      return { ...melody, notes: melody.notes.map(moveIntoRange) };
    case 'movePart':
      return transposeByOctaves(melody, findSmallestOctaveShift(melody.notes) ?? 0);
    case 'removeNotes': {
      const notes = melody.notes.filter((note) => isInCelloRange(note.midi));
      return { ...melody, notes: applySlurs(notes, notes.map(isSlurredToNext)) };
    }
  }
}

/** The file's clefs and fingerings belong to the original octave, so they are dropped. */
export function transposeByOctaves(melody: Melody, octaveCount: number): Melody {
  if (octaveCount === 0) {
    return melody;
  }
  const notes = melody.notes.map((note) => transposeNote(note, octaveCount));
  return { ...melody, notes, clefChanges: [] };
}

function moveIntoRange(note: Note): Note {
  return isInCelloRange(note.midi)
    ? note
    : transposeNote(note, findSmallestOctaveShift([note]) ?? 0);
}

function transposeNote(note: Note, octaveCount: number): Note {
  const transposedNote = { ...clearFingering(note), midi: note.midi + 12 * octaveCount };
  if (note.spelling) {
    transposedNote.spelling = TonalNote.transposeOctaves(note.spelling, octaveCount);
  }
  return transposedNote;
}
