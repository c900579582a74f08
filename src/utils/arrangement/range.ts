import { Note as TonalNote } from 'tonal';

import { clearFingering } from '../fingering/assignFingering';
import { clampValue } from '../math/statistics';
import { isInCelloRange, MAX_CELLO_MIDI, MIN_CELLO_MIDI } from '../music/limits';
import type { Note } from '../music/types';
import { applySlurs, isSlurredToNext } from './slurs';
import type { Melody } from './types';

export const RANGE_FIXES = ['moveNotes', 'movePart', 'removeNotes'] as const;
export type RangeFix = (typeof RANGE_FIXES)[number];

/** The whole-octave shifts that keep every note within C2 to A5. */
export interface OctaveShiftRange {
  minOctaves: number;
  maxOctaves: number;
}

export function listOutOfRangeIndices(notes: readonly Note[]): number[] {
  return notes.flatMap((note, index) => (isInCelloRange(note.midi) ? [] : index));
}

/** Returns null when the notes fit in no octave. */
export function findOctaveShiftRange(
  notes: readonly Pick<Note, 'midi'>[],
): OctaveShiftRange | null {
  const lowestMidi = notes.reduce((midi, note) => Math.min(midi, note.midi), Infinity);
  const highestMidi = notes.reduce((midi, note) => Math.max(midi, note.midi), -Infinity);
  const minOctaves = Math.ceil((MIN_CELLO_MIDI - lowestMidi) / 12);
  const maxOctaves = Math.floor((MAX_CELLO_MIDI - highestMidi) / 12);
  return minOctaves <= maxOctaves ? { minOctaves, maxOctaves } : null;
}

/** Returns the smallest shift that brings all the notes into range, or null when none does. */
export function findSmallestOctaveShift(notes: readonly Pick<Note, 'midi'>[]): number | null {
  const range = findOctaveShiftRange(notes);
  return range && clampValue(0, range.minOctaves, range.maxOctaves);
}

/** A part cannot be moved if it spans more than the cello does, nor lose all of its notes. */
export function canApplyRangeFix(melody: Melody, fix: RangeFix): boolean {
  if (fix === 'movePart') {
    return findOctaveShiftRange(melody.notes) !== null;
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
