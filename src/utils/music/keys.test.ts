import {
  convertFifthsToKeySig,
  convertKeySigToFifths,
  formatAccidentals,
  formatKeyName,
  getClefAtBeat,
  getKeySigAtBeat,
  KEY_SIGS,
} from './keys';

describe('key signatures', () => {
  describe.each([
    ['C', 0, 'major'],
    ['D', 2, 'major'],
    ['Eb', -3, 'major'],
    ['Cb', -7, 'major'],
    ['Gm', -2, 'minor'],
    ['F#m', 3, 'minor'],
  ])('%s and %i fifths', (keySig, fifths, mode) => {
    test('the key converts to the fifths', () => {
      expect(convertKeySigToFifths(keySig)).toBe(fifths);
    });

    test('the fifths convert to the key', () => {
      expect(convertFifthsToKeySig(fifths, mode)).toBe(keySig);
    });
  });

  test('lists 30 distinct keys', () => {
    expect(new Set(KEY_SIGS).size).toBe(30);
  });

  test('rejects a key that has no signature', () => {
    expect(() => convertKeySigToFifths('G#')).toThrow('got "G#"');
  });

  test('rejects more than seven fifths', () => {
    expect(() => convertFifthsToKeySig(8, 'major')).toThrow('got 8');
  });

  test('formats key names with accidental signs', () => {
    expect(['Bb', 'F#m', 'Bm'].map(formatKeyName)).toEqual(['B♭ major', 'F♯ minor', 'B minor']);
  });

  test('formats every accidental of a chord symbol', () => {
    expect(formatAccidentals('Bbm7b5/F#')).toBe('B♭m7♭5/F♯');
  });
});

describe('changes', () => {
  test('applies a key change from its own beat', () => {
    const score = { keySig: 'G', keyChanges: [{ startBeat: 8, keySig: 'Gm' }] };
    expect([7.5, 8, 20].map((beat) => getKeySigAtBeat(score, beat))).toEqual(['G', 'Gm', 'Gm']);
  });

  test('applies a clef change from its own beat', () => {
    const clefChanges = [
      { startBeat: 0, clef: 'tenor' },
      { startBeat: 2, clef: 'treble' },
    ];
    const score = { clef: 'mixed', clefChanges };
    expect([0, 2].map((beat) => getClefAtBeat(score, beat))).toEqual(['tenor', 'treble']);
  });

  test('uses the clef of a score that has no changes', () => {
    expect(getClefAtBeat({ clef: 'tenor', clefChanges: [] }, 5)).toBe('tenor');
  });
});
