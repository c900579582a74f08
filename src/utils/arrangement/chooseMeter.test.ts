import { parseNotes } from '../../../test/support/music/scores';
import { chooseMeter } from './chooseMeter';

test.each([4, 5, 6, 7])('%i equal notes are in 4/4 with no pickup', (noteCount) => {
  expect(chooseMeter(parseNotes('C3 '.repeat(noteCount)))).toEqual({
    timeSig: '4/4',
    pickupBeats: 0,
  });
});

test('a given bar length gets the pickup that suits it', () => {
  const notes = parseNotes('G2 C3:2 D3 E3:2 D3 C3:3');

  expect(chooseMeter(notes, [3])).toEqual({ timeSig: '3/4', pickupBeats: 1 });
});
