import type { Note, Score } from './types';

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

export function isOpenString(note: Pick<Note, 'finger' | 'isThumb'>): boolean {
  return note.finger === 0 && !note.isThumb;
}
