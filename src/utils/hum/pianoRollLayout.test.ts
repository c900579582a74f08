import { createHumNotes } from '../../../test/support/audio/hums';
import { layOutPianoRoll } from './pianoRollLayout';

const listLabels = (melody, height) =>
  layOutPianoRoll(createHumNotes(melody), height, 0).rows.map((row) => row.label);

test('each pitch has one row, highest first, spelt in the key of the tune', () => {
  expect(listLabels('D3 E3 F#3 A3 F#3 D3', 300)).toEqual(['A', 'F♯', 'E', 'D']);
});

test('rows too close for their labels are named alternately', () => {
  expect(listLabels('C3 D3 E3 F3', 40)).toEqual(['F', '', 'D', '']);
});

test('a note that has scrolled away keeps its row', () => {
  const { rows } = layOutPianoRoll(createHumNotes('C3 D3:8'), 300, 2);

  expect(rows.map((row) => row.notes.length)).toEqual([1, 0]);
});
