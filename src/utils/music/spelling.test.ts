import { Note as TonalNote } from 'tonal';

import { KEY_SIGS } from './keys';
import {
  formatNoteName,
  formatPitchClass,
  formatSpokenName,
  getNoteSpelling,
  spellMidi,
} from './spelling';

describe('spellMidi', () => {
  test.each([
    ['F#3', 'D'],
    ['Bb2', 'F'],
    ['Cb4', 'Gb'],
    ['B#3', 'C#'],
  ])('spells the scale note %s in %s', (spelling, keySig) => {
    expect(spellMidi(TonalNote.midi(spelling), keySig)).toBe(spelling);
  });

  test.each([
    ['C#4', 'Dm'],
    ['F#3', 'Gm'],
    ['B2', 'Cm'],
    ['E#3', 'F#m'],
    ['F##3', 'G#m'],
  ])('spells the leading note %s in %s', (spelling, keySig) => {
    expect(spellMidi(TonalNote.midi(spelling), keySig)).toBe(spelling);
  });

  test.each([
    ['F3', 'A'],
    ['G3', 'E'],
    ['B3', 'Ab'],
    ['Eb3', 'C'],
  ])('gives the chromatic note %s in %s its simplest spelling', (spelling, keySig) => {
    expect(spellMidi(TonalNote.midi(spelling), keySig)).toBe(spelling);
  });

  test('preserves the pitch of every MIDI number in every key', () => {
    const midiNumbers = Array.from({ length: 128 }, (_, midi) => midi);
    for (const keySig of KEY_SIGS) {
      expect(midiNumbers.map((midi) => TonalNote.midi(spellMidi(midi, keySig)))).toEqual(
        midiNumbers,
      );
    }
  });
});

describe('getNoteSpelling', () => {
  const score = { keySig: 'D', keyChanges: [{ startBeat: 4, keySig: 'Ab' }] };

  test('keeps the spelling that the note gives', () => {
    expect(getNoteSpelling({ midi: 61, startBeat: 0, spelling: 'Db4' }, score)).toBe('Db4');
  });

  test('follows the key at the beat of the note', () => {
    expect(getNoteSpelling({ midi: 61, startBeat: 4 }, score)).toBe('Db4');
  });
});

test.each([
  ['F#3', 'F♯3', 'F♯', 'F sharp'],
  ['Bb2', 'B♭2', 'B♭', 'B flat'],
  ['A3', 'A3', 'A', 'A'],
])('formats the display names of %s', (spelling, ...expectedNames) => {
  expect([
    formatNoteName(spelling),
    formatPitchClass(spelling),
    formatSpokenName(spelling),
  ]).toEqual(expectedNames);
});
