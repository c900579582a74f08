import { computeCents, convertHzToMidi, DEFAULT_TUNING, getOpenStringHz } from './tuning';

test.each([
  ['C', 65.41],
  ['G', 98.0],
  ['D', 146.83],
  ['A', 220.0],
] as const)('the open %s string is %d Hz at A4 = 440', (string, expectedHz) => {
  expect(getOpenStringHz(string, DEFAULT_TUNING)).toBeCloseTo(expectedHz, 2);
});

test.each([
  ['A', 0],
  ['D', -1.96],
  ['G', -3.91],
  ['C', -5.87],
] as const)('pure fifths move the %s string by %d cents', (string, expectedCents) => {
  const pureHz = getOpenStringHz(string, { a4Hz: 440, temperament: 'pureFifths' });
  const equalHz = getOpenStringHz(string, DEFAULT_TUNING);

  expect(computeCents(pureHz, equalHz)).toBeCloseTo(expectedCents, 2);
});

test('a MIDI number follows the reference pitch', () => {
  expect(convertHzToMidi(207.5, 415)).toBeCloseTo(57);
});
