import { formatMelody, parseMelody } from '../../../test/support/music/scores';
import { KEY_SIGS } from '../music/keys';
import { listKeyChoices, transposeToKey } from './changeKey';

test('offers the twelve tonics in order of pitch', () => {
  expect(listKeyChoices('G').join(' ')).toBe('C Db D Eb E F F# G Ab A Bb B');
});

test('every key is among its own choices', () => {
  expect(KEY_SIGS.filter((keySig) => !listKeyChoices(keySig).includes(keySig))).toEqual([]);
});

test.each([
  ['moves by the smaller interval', 'C3 E3 G3', 'G', 'G2 B2 D3'],
  ['stays in first position', 'G3 C4 D4', 'D', 'A2 D3 E3'],
  ['stays above the open C string', 'C2 E2 G2', 'Bb', 'Bb2 D3 F3'],
  ['leaves the notes for the relative minor', 'C4 E4 G4', 'Am', 'C4 E4 G4'],
])('a change from C major %s', (_, melody, keySig, expected) => {
  expect(formatMelody(transposeToKey(parseMelody(melody), keySig).notes)).toBe(expected);
});

test.each(['G', 'Am'])('a change from C major to %s sets the key', (keySig) => {
  expect(transposeToKey(parseMelody('C3 E3 G3'), keySig).keySig).toBe(keySig);
});
