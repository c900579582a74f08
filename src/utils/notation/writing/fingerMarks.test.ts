import { createPositionMarker, formatFingerMark } from './fingerMarks';

test.each([
  ['a closed finger', { finger: 3 }, '3'],
  ['an open string', { finger: 0 }, '0'],
  ['the thumb', { finger: 0, isThumb: true }, null],
  ['a first finger extended back', { finger: 1, extension: 'backward' }, 'x1'],
  ['a fourth finger extended forward', { finger: 4, extension: 'forward' }, 'x4'],
  ['a finger that an extension does not move', { finger: 1, extension: 'forward' }, '1'],
])('formats the mark for %s', (_, note, expectedMark) => {
  expect(formatFingerMark(note)).toBe(expectedMark);
});

describe('position marks', () => {
  const listMarks = (...placements) =>
    placements
      .map(([string, position, finger = 1]) => ({ string, position, finger }))
      .map(createPositionMarker());

  test('marks nothing in first position', () => {
    expect(listMarks(['D', '1st'], ['A', '1st'])).toEqual([null, null]);
  });

  test('marks a shift and the return', () => {
    expect(listMarks(['D', '4th'], ['D', '4th'], ['D', '1st'])).toEqual(['4th on D', null, '1st']);
  });

  test('names a lower string once within a position', () => {
    const marks = listMarks(['A', '4th'], ['D', '4th'], ['A', '4th'], ['D', '4th']);
    expect(marks).toEqual(['4th', 'on D', null, null]);
  });

  test('defers a shift made on an open string to the next stopped note', () => {
    expect(listMarks(['A', 'upper 2nd', 0], ['A', 'upper 2nd'])).toEqual([null, '2nd']);
  });
});
