import { decodeIntegers, encodeInteger } from './vlq';

describe.each([
  ['A', 0],
  ['D', -1],
  ['gB', 16],
  ['2H', 123],
  ['qxmvrH', 123456789],
])('"%s" and %d', (text, integer) => {
  test('encode as in a source map', () => {
    expect(encodeInteger(integer)).toBe(text);
  });

  test('decode as in a source map', () => {
    expect([...decodeIntegers(text)]).toEqual([integer]);
  });
});

test.each(['A!', 'Aé', 'Ag'])('"%s" is rejected', (text) => {
  expect(() => decodeIntegers(text)).toThrow(RangeError);
});
