import { isTripletPosition } from '../arrangement/quantizeDurations';
import type { Melody } from '../arrangement/types';
import { findBar, getEndBeat, listBars } from '../music/bars';
import { BEAT_EPSILON, isInCelloRange } from '../music/limits';
import type { Note } from '../music/types';

export const NOTE_EDITS = ['lower', 'raise', 'shorten', 'lengthen', 'delete'] as const;
export type NoteEdit = (typeof NOTE_EDITS)[number];

const SIXTEENTH_BEATS = 0.25;
const EIGHTH_BEATS = 0.5;

/** Returns the edited melody, or null when the edit would leave the cello's range or no sound. */
export function editNote(melody: Melody, noteIndex: number, edit: NoteEdit): Melody | null {
  switch (edit) {
    case 'lower':
      return changePitch(melody, noteIndex, -1);
    case 'raise':
      return changePitch(melody, noteIndex, 1);
    case 'shorten':
      return changeDuration(melody, noteIndex, -getDurationStepBeats(melody, noteIndex));
    case 'lengthen':
      return changeDuration(melody, noteIndex, getDurationStepBeats(melody, noteIndex));
    case 'delete':
      return deleteNote(melody, noteIndex);
  }
}

function changePitch(melody: Melody, noteIndex: number, semitones: number): Melody | null {
  const midi = melody.notes[noteIndex].midi + semitones;
  if (!isInCelloRange(midi)) {
    return null;
  }
  const notes = melody.notes.map((note, index) => (index === noteIndex ? { ...note, midi } : note));
  return { ...melody, notes };
}

/** An eighth note, or a whole beat when that would move a triplet off its beat. */
function getDurationStepBeats({ notes }: Melody, noteIndex: number): number {
  const hasTriplet = notes.slice(noteIndex).some((note) => isTripletPosition(note.startBeat));
  return hasTriplet ? 1 : EIGHTH_BEATS;
}

/** The later notes move with the end of the note, so their own rhythm stays. */
function changeDuration(melody: Melody, noteIndex: number, deltaBeats: number): Melody | null {
  const note = melody.notes[noteIndex];
  const durationBeats = note.durationBeats + deltaBeats;
  if (durationBeats < SIXTEENTH_BEATS) {
    return null;
  }
  const notes = [
    ...melody.notes.slice(0, noteIndex),
    { ...note, durationBeats },
    ...shiftNotes(melody.notes.slice(noteIndex + 1), deltaBeats),
  ];
  return { ...melody, notes };
}

/** A stray note is usually the end of the note that it touches, so that note takes over its time. */
function deleteNote(melody: Melody, noteIndex: number): Melody | null {
  const deletedNote = melody.notes[noteIndex];
  const notes = melody.notes
    .filter((note) => note !== deletedNote)
    .map((note) =>
      Math.abs(getEndBeat(note) - deletedNote.startBeat) < BEAT_EPSILON
        ? { ...note, durationBeats: note.durationBeats + deletedNote.durationBeats }
        : note,
    );
  return notes.length > 0 ? removeEmptyOpeningBars({ ...melody, notes }) : null;
}

function removeEmptyOpeningBars(melody: Melody): Melody {
  const bars = listBars(melody);
  const { startBeat } = findBar(bars, melody.notes[0].startBeat);
  return startBeat === 0
    ? melody
    : { ...melody, pickupBeats: 0, notes: shiftNotes(melody.notes, -startBeat) };
}

function shiftNotes(notes: readonly Note[], deltaBeats: number): Note[] {
  return notes.map((note) => ({ ...note, startBeat: note.startBeat + deltaBeats }));
}
