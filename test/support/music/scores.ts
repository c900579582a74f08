import { Note as TonalNote } from 'tonal';

import { createNote, createScore } from '@/utils/music/score';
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
