import { parseNotes } from '../../../test/support/music/scores';
import { estimateKeySig } from './estimateKeySig';

test.each([
  ['D', 'D3 E3 F#3 G3 A3 C#3 D3'],
  ['Gm', 'G2 A2 Bb2 D3 Eb3 F#2 G2'],
  ['Db', 'Db3 F3 Ab3 Gb3 Eb3 C3 Db3'],
])('a tune in %s is recognised', (expectedKeySig, melody) => {
  expect(estimateKeySig(parseNotes(melody))).toBe(expectedKeySig);
});
