import * as fc from 'fast-check';

import { createTestScore, parseNotes } from '../../../test/support/music/scores';
import { MAX_CELLO_MIDI, MIN_CELLO_MIDI } from '../music/limits';
import { createNote } from '../music/score';
import { STRING_NAMES } from '../music/tuning';
import type { Note } from '../music/types';
import { validateScore } from '../music/validateScore';
import { addFingeringAndBowing } from './addFingeringAndBowing';
import { assignFingering, clearUnplayableFingerings } from './assignFingering';
import { FINGERS } from './placements';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

function fingerMelody(melody: string, givenFields: Record<number, Partial<Note>> = {}) {
  return assignFingering(
    parseNotes(melody).map((note, index) => ({ ...note, ...givenFields[index] })),
  );
}

/** Writes the thumb as "T" and prefixes a finger of an extended hand with "x". */
function formatFingers(notes: Note[]) {
  return notes
    .map((note) => (note.extension ? 'x' : '') + (note.isThumb ? 'T' : note.finger))
    .join(' ');
}

function listPositions(notes: Note[]) {
  return [...new Set(notes.map((note) => note.position))];
}

const arbitraryMelody = fc
  .array(
    fc.record({
      midi: fc.integer({ min: MIN_CELLO_MIDI, max: MAX_CELLO_MIDI }),
      durationBeats: fc.constantFrom(0.25, 1, 2),
      finger: fc.option(fc.constantFrom(...FINGERS), { freq: 2 }),
      string: fc.option(fc.constantFrom(...STRING_NAMES), { freq: 2 }),
    }),
    { minLength: 1, maxLength: 40 },
  )
  .map((notes) => notes.map((note, index) => createNote({ ...note, startBeat: 2 * index })));

test.each([
  ['C major', 'C2 D2 E2 F2 G2 A2 B2 C3 D3 E3 F3 G3 A3 B3 C4', '0 1 3 4 0 1 3 4 0 1 2 4 0 1 2'],
  ['D major', 'D2 E2 F#2 G2 A2 B2 C#3 D3 E3 F#3 G3', '1 x2 x4 0 1 x2 x4 0 1 3 4'],
  ['B flat major', 'Bb2 C3 D3 Eb3 F3 G3 A3 Bb3', '2 4 0 x1 2 4 0 x1'],
  ['G major', 'G3 A3 B3 C4 D4 E4 F#4 G4', '4 0 1 2 4 1 3 4'],
  ['A major', 'A4 B4 C#5 D5 E5 F#5 G#5 A5', 'T 1 2 3 T 1 2 3'],
])('the %s scale takes its usual fingering', (_key, melody, expectedFingers) => {
  expect(formatFingers(fingerMelody(melody))).toBe(expectedFingers);
});

test('a tune that needs both extensions stays in first position', () => {
  const notes = fingerMelody('D3 E3 F3 G3 A3 Bb3 C#4 D4 Bb3 A3 D3 C#3 D3');

  expect(listPositions(notes)).toEqual(['1st']);
});

test('the hand crosses strings in position instead of shifting for one note', () => {
  const notes = fingerMelody('G4 F#4 B3 E4');

  expect(notes[2]).toMatchObject({ string: 'D', position: '4th' });
});

test('a single note above first position does not send the hand to 4th position', () => {
  const notes = fingerMelody('A3 B3 C#4 D4 E4 D4 C#4 B3 A3');

  expect(listPositions(notes)).not.toContain('4th');
});

test('an open string before a shift keeps the lower position', () => {
  expect(fingerMelody('B3 A3 E4 F#4 G4')[1].position).toBe('1st');
});

test('a given finger sets the position of the notes around it', () => {
  const notes = fingerMelody('C4 D4 Eb4 D4', { 0: { finger: 1 } });

  expect(listPositions(notes)).toEqual(['lower 2nd']);
});

test('a given string is stopped even where an open string has the pitch', () => {
  expect(fingerMelody('A3', { 0: { string: 'D' } })[0].finger).not.toBe(0);
});

test('a given position determines the finger', () => {
  expect(fingerMelody('B3', { 0: { string: 'D', position: '4th' } })[0].finger).toBe(3);
});

test('a plain position label also matches its upper form', () => {
  expect(fingerMelody('C#4', { 0: { finger: 1, position: '2nd' } })[0].position).toBe('upper 2nd');
});

test('a given thumb puts the hand in thumb position', () => {
  expect(fingerMelody('D4', { 0: { isThumb: true } })[0]).toMatchObject({
    string: 'D',
    position: 'thumb',
  });
});

test('a given harmonic is placed on the string that sounds it', () => {
  expect(fingerMelody('A4', { 0: { harmonicOffset: 7 } })[0].string).toBe('D');
});

test('an impossible given fingering is returned unchanged', () => {
  const notes = fingerMelody('D3 E3 F3', { 1: { finger: 4, string: 'D' } });

  expect(notes[1]).toMatchObject({ finger: 4, string: 'D', position: null });
});

test('a note out of range does not affect the notes around it', () => {
  expect(fingerMelody('E3 C1 G3').map((note) => note.finger)).toEqual([1, null, 4]);
});

test('no notes give no notes', () => {
  expect(assignFingering([])).toEqual([]);
});

test('any melody in range is valid once its unplayable fingerings are cleared', () => {
  fc.assert(
    fc.property(arbitraryMelody, (notes) => {
      const score = createTestScore('C3', { notes: clearUnplayableFingerings(notes) });

      expect(validateScore(addFingeringAndBowing(score))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every given finger and string is kept', () => {
  fc.assert(
    fc.property(arbitraryMelody, (notes) => {
      const givenFields = notes.map(({ finger, string }) => ({
        ...(finger !== null && { finger }),
        ...(string !== null && { string }),
      }));

      expect(assignFingering(notes)).toMatchObject(givenFields);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any G major melody up to D4 stays in first position', () => {
  const noteNames = 'C2 D2 E2 F#2 G2 A2 B2 C3 D3 E3 F#3 G3 A3 B3 C4 D4'.split(' ');
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...noteNames), { minLength: 20, maxLength: 60 }),
      (names) => {
        expect(listPositions(fingerMelody(names.join(' ')))).toEqual(['1st']);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
