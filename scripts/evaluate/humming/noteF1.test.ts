import { computeNoteF1 } from './noteF1';

const createNotes = (...pairs) =>
  pairs.map(([midi, onsetSec]) => ({ midi, onsetSec, offsetSec: onsetSec + 0.05 }));

test.each([
  ['within 100 ms and a semitone', [61, 1.09], 1],
  ['late', [60, 1.11], 0],
  ['more than a semitone away', [61.1, 1], 0],
])('scores a note that is %s', (_, pair, expected) => {
  expect(computeNoteF1(createNotes(pair), createNotes([60, 1]))).toBe(expected);
});

test('an expected note matches only one detected note', () => {
  expect(computeNoteF1(createNotes([60, 1], [60, 1.05]), createNotes([60, 1]))).toBeCloseTo(2 / 3);
});

test('an earlier match is reassigned when that pairs more notes', () => {
  expect(computeNoteF1(createNotes([61, 1], [59, 1.05]), createNotes([60, 1], [62, 1.05]))).toBe(1);
});
