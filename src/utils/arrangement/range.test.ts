import { formatMelody, parseNotes } from '../../../test/support/music/scores';
import { createMelody } from './melody';
import { applyRangeFix, canApplyRangeFix, listOutOfRangeIndices } from './range';

const createSpelledMelody = (text) => createMelody({ notes: parseNotes(text) });

test('C2 and A5 are the last notes in range', () => {
  expect(listOutOfRangeIndices(parseNotes('B1 C2 A5 Bb5'))).toEqual([0, 3]);
});

test.each([
  ['moveNotes', 'Bb2 D3 C2'],
  ['movePart', 'Bb2 D4 C2'],
  ['removeNotes', 'r D3'],
])('%s brings a low part into range', (fix, expectedMelody) => {
  expect(formatMelody(applyRangeFix(createSpelledMelody('Bb1 D3 C1'), fix).notes)).toBe(
    expectedMelody,
  );
});

test('a note moves by as many octaves as it needs', () => {
  expect(applyRangeFix(createSpelledMelody('C8'), 'moveNotes').notes).toMatchObject([
    { midi: 72, spelling: 'C5' },
  ]);
});

test('a moved note loses its fingering', () => {
  const notes = [{ ...parseNotes('B1')[0], finger: 0, string: 'C' }];

  expect(applyRangeFix(createMelody({ notes }), 'moveNotes').notes).toMatchObject([
    { finger: null, string: null },
  ]);
});

test('removing the last note of a slur closes the slur earlier', () => {
  const roles = ['start', 'continue', 'stop', undefined];
  const notes = parseNotes('D2 C2 B1 E2').map((note, index) => ({ ...note, slur: roles[index] }));

  const melody = applyRangeFix(createMelody({ notes }), 'removeNotes');

  expect(melody.notes.map((note) => note.slur)).toEqual(['start', 'stop', undefined]);
});

test('a part wider than the cello cannot move as a whole', () => {
  expect(canApplyRangeFix(createSpelledMelody('C2 C6'), 'movePart')).toBe(false);
});

test('a part cannot lose all of its notes', () => {
  expect(canApplyRangeFix(createSpelledMelody('C1'), 'removeNotes')).toBe(false);
});
