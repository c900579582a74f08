import type { ClefChange, Note, Score } from './types';

type NoteFields = Pick<Note, 'midi' | 'startBeat' | 'durationBeats'> & Partial<Note>;
type ScoreFields = Pick<Score, 'id' | 'title' | 'kind' | 'notes' | 'createdAt'> & Partial<Score>;

/** Creates a note that has no bowing or fingering unless `fields` gives one. */
export function createNote(fields: NoteFields): Note {
  return { bow: 'none', finger: null, string: null, position: null, ...fields };
}

/** Creates a score in bass clef, C major and 4/4 unless `fields` says otherwise. */
export function createScore(fields: ScoreFields): Score {
  return {
    clef: 'bass',
    keySig: 'C',
    timeSig: '4/4',
    tempo: 80,
    beatUnit: 1,
    pickupBeats: 0,
    clefChanges: [],
    keyChanges: [],
    meterChanges: [],
    chords: null,
    tier: 'free',
    ownerCreated: false,
    ...fields,
  };
}

/** Returns a score's clef fields for `clefChanges`, whose first entry must be at beat 0. */
export function createClefFields(clefChanges: ClefChange[]): Pick<Score, 'clef' | 'clefChanges'> {
  const [{ clef }] = clefChanges;
  return clefChanges.length > 1 || clef === 'treble'
    ? { clef: 'mixed', clefChanges }
    : { clef, clefChanges: [] };
}

export function isOpenString(note: Pick<Note, 'finger' | 'isThumb'>): boolean {
  return note.finger === 0 && !note.isThumb;
}

export function isSlurredToNext(note: Note): boolean {
  return note.slur === 'start' || note.slur === 'continue';
}

export function isSlurredFromPrevious(note: Note): boolean {
  return note.slur === 'continue' || note.slur === 'stop';
}
