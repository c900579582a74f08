import { parseNotes } from '../../../test/support/music/scores';
import { getPositionLabel, getStringLengthFraction, HAND_SHAPES } from './handShapes';
import { isPlayable, listPlacements } from './placements';

test.each([
  ['half', undefined, [1, 2, 3, 4]],
  ['1st', undefined, [2, 3, 4, 5]],
  ['1st', 'backward', [1, 3, 4, 5]],
  ['1st', 'forward', [2, 4, 5, 6]],
  ['lower 2nd', undefined, [3, 4, 5, 6]],
  ['upper 2nd', undefined, [4, 5, 6, 7]],
  ['3rd', undefined, [5, 6, 7, 8]],
  ['upper 3rd', undefined, [6, 7, 8, 9]],
  ['4th', undefined, [7, 8, 9, 10]],
])('%s position with extension %s stops offsets %j', (position, extension, expectedOffsets) => {
  const shape = HAND_SHAPES.find(
    (hand) => hand.position === position && hand.extension === extension,
  );

  expect(shape?.fingerOffsets.slice(1)).toEqual(expectedOffsets);
});

test.each([
  [8, '5th'],
  [10, '6th'],
  [12, '7th'],
  [14, 'thumb'],
])('a first finger at offset %d is %s position', (positionOffset, expectedLabel) => {
  expect(getPositionLabel(positionOffset)).toBe(expectedLabel);
});

test('the fourth finger is unused from 6th position upward', () => {
  const highShapes = HAND_SHAPES.filter((hand) => hand.positionOffset >= 10);

  expect(highShapes.filter((hand) => hand.fingerOffsets[4] !== undefined)).toEqual([]);
});

test('closed first position lacks seven pitches', () => {
  const chromaticMidis = Array.from({ length: 27 }, (_, index) => 36 + index);
  const missingMidis = chromaticMidis.filter((midi) =>
    listPlacements({ midi, string: null, finger: null, position: '1st' }).every(
      ({ hand }) => hand.extension,
    ),
  );

  expect(missingMidis).toEqual(parseNotes('C#2 F#2 G#2 C#3 D#3 G#3 A#3').map(({ midi }) => midi));
});

test.each([
  [2, 75],
  [5, 173],
  [7, 229],
  [12, 345],
])('offset %d is %d mm from the nut of a 690 mm string', (offset, expectedMm) => {
  expect(Math.round(690 * getStringLengthFraction(offset))).toBe(expectedMm);
});

test.each([
  [12, 'D4'],
  [7, 'A4'],
  [19, 'A4'],
  [5, 'D5'],
  [24, 'D5'],
])('the harmonic at offset %d of the D string sounds %s', (harmonicOffset, noteName) => {
  expect(isPlayable({ ...parseNotes(noteName)[0], string: 'D', harmonicOffset })).toBe(true);
});

test('a harmonic does not sound the pitch of its touched point', () => {
  expect(isPlayable({ ...parseNotes('A3')[0], string: 'D', harmonicOffset: 7 })).toBe(false);
});
