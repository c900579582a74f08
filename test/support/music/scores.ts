import { Note as TonalNote } from 'tonal';

import { createMelody } from '@/utils/arrangement/melody';
import type { Melody, SourceNote } from '@/utils/arrangement/types';
import { createNote, createScore } from '@/utils/music/score';
import { spellMidi } from '@/utils/music/spelling';
import type { Note, Score } from '@/utils/music/types';

/** Parses "D3 E3:0.5 r:0.5 F#3:2": a note name or "r" for a rest, then quarter notes (default 1). */
export function parseNotes(melody: string): Note[] {
  const notes: Note[] = [];
  let startBeat = 0;
  for (const token of melody.trim().split(/\s+/)) {
    const [spelling, duration = '1'] = token.split(':');
    const durationBeats = Number(duration);
    if (spelling !== 'r') {
      notes.push(
        createNote({ midi: TonalNote.midi(spelling)!, startBeat, durationBeats, spelling }),
      );
    }
    startBeat += durationBeats;
  }
  return notes;
}

export function createTestScore(melody: string, overrides: Partial<Score> = {}): Score {
  return createScore({
    id: 'test-score',
    title: 'Test score',
    kind: 'exercise',
    createdAt: '2027-01-01T00:00:00.000Z',
    notes: parseNotes(melody),
    ...overrides,
  });
}

/** The inverse of `parseNotes`: "D3 r:0.5 F#3:2". */
export function formatMelody(notes: readonly SourceNote[]): string {
  const formatToken = (name: string, beats: number): string =>
    `${name}:${Number(beats.toFixed(3))}`.replace(/:1$/, '');
  let endBeat = 0;
  return notes
    .flatMap(({ midi, spelling = spellMidi(midi, 'C'), startBeat, durationBeats }) => {
      const restBeats = startBeat - endBeat;
      endBeat = startBeat + durationBeats;
      const token = formatToken(spelling, durationBeats);
      return Math.abs(restBeats) > 1e-6 ? [formatToken('r', restBeats), token] : token;
    })
    .join(' ');
}

/** The notes have no spelling of their own, as in a hum. */
export function parseMelody(melody: string, fields: Partial<Melody> = {}): Melody {
  const notes = parseNotes(melody).map((note) => ({ ...note, spelling: undefined }));
  return createMelody({ notes, ...fields });
}
