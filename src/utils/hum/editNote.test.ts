import * as fc from 'fast-check';

import { formatMelody, parseMelody } from '../../../test/support/music/scores';
import { createDraftScore, createIdeaScore } from '../arrangement/createIdeaScore';
import { validateScore } from '../music/validateScore';
import { editNote, NOTE_EDITS } from './editNote';

test.each([
  ['lower', 'C3 C#3 E3'],
  ['raise', 'C3 Eb3 E3'],
  ['shorten', 'C3 D3:0.5 E3'],
  ['lengthen', 'C3 D3:1.5 E3'],
  ['delete', 'C3:2 E3'],
])('"%s" on the second note of C3 D3 E3 gives %s', (edit, expected) => {
  expect(formatMelody(editNote(parseMelody('C3 D3 E3'), 1, edit).notes)).toBe(expected);
});

test.each([
  ['lower', 'C2 D2'],
  ['raise', 'A5 G5'],
  ['shorten', 'C3:0.5 D3'],
  ['delete', 'C3'],
])('"%s" is refused on the first note of %s', (edit, melody) => {
  expect(editNote(parseMelody(melody), 0, edit)).toBeNull();
});

test('deleting a note after a rest lengthens the rest', () => {
  expect(formatMelody(editNote(parseMelody('C3 r D3 E3'), 1, 'delete').notes)).toBe('C3 r:2 E3');
});

test('deleting a stray upbeat also removes the empty bars after it', () => {
  const melody = editNote(parseMelody('A2 r:4 C3 D3', { pickupBeats: 1 }), 0, 'delete');

  expect([melody.pickupBeats, formatMelody(melody.notes)]).toEqual([0, 'C3 D3']);
});

test('a note before a triplet grows by a whole beat', () => {
  const melody = parseMelody(`C3 D3:${1 / 3} E3:${2 / 3}`);

  expect(editNote(melody, 0, 'lengthen').notes[0].durationBeats).toBe(2);
});

test('any sequence of edits leaves a valid score', () => {
  const initialMelody = parseMelody(`C2 D2:0.75 E2:0.25 r F3:${1 / 3} G3:${2 / 3} A5:2`, {
    pickupBeats: 1,
  });
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...NOTE_EDITS)), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const editedMelody = steps.reduce(
        (melody, [index, edit]) => editNote(melody, index % melody.notes.length, edit) ?? melody,
        initialMelody,
      );

      expect(
        validateScore(createIdeaScore(createDraftScore(editedMelody), { title: 'Hum' })),
      ).toEqual([]);
    }),
    { seed: 7 },
  );
});
