import { parseNotes } from '../../../test/support/music/scores';
import { compareMelodies } from './compareMelodies';

const REFERENCE = parseNotes('C3 D3 E3:2 r F3 G3');

test.each([
  ['a transposition', 'G2 A2 B2:2 r C3 D3'],
  ['doubled note values', 'C3:2 D3:2 E3:4 r:2 F3:2 G3:2'],
])('%s is no difference', (_, melody) => {
  expect(compareMelodies(parseNotes(melody), REFERENCE)).toEqual({
    matchCount: 5,
    differingIndices: [],
  });
});

test.each([
  ['a wrong pitch', 'C3 D3 Eb3:2 r F3 G3', [2]],
  ['a wrong octave', 'C3 D3 E3:2 r F2 G3', [3]],
  ['a wrong length', 'C3 D3:2 E3:2 r F3 G3', [1]],
  ['a missing rest', 'C3 D3 E3:2 F3 G3', [2]],
  ['an added note', 'C3 D3 D3 E3:2 r F3 G3', [2]],
  ['a missing last note', 'C3 D3 E3:2 r F3', [3]],
])('%s is located', (_, melody, expectedIndices) => {
  expect(compareMelodies(parseNotes(melody), REFERENCE).differingIndices).toEqual(expectedIndices);
});
