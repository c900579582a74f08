import * as fc from 'fast-check';

import { createTestNoteResult } from '../../../test/support/records/sessions';
import { decodeNoteResults, encodeNoteResults } from './noteResultCodec';

const resultArbitrary = fc.record({
  noteIndex: fc.nat(9999),
  barNumber: fc.nat(9999),
  midi: fc.nat(127),
  string: fc.constantFrom(null, 'C', 'G', 'D', 'A'),
  finger: fc.constantFrom(null, 0, 1, 2, 3, 4),
  isThumb: fc.boolean(),
  isHarmonic: fc.boolean(),
  verdict: fc.constantFrom('inTune', 'sharp', 'flat', 'early', 'late', 'unsure', 'missed'),
  centsOff: fc.option(fc.integer({ min: -6000, max: 6000 })),
  onsetErrorMs: fc.option(fc.integer({ min: -2000, max: 2000 })),
  inTuneFraction: fc.option(
    fc.nat(100).map((percent) => percent / 100),
    { nil: undefined },
  ),
});

test('any results survive a round trip', () => {
  fc.assert(
    fc.property(fc.array(resultArbitrary), (results) => {
      expect(decodeNoteResults(encodeNoteResults(results))).toEqual(results);
    }),
    { seed: 1 },
  );
});

test('truncated text is rejected', () => {
  const text = encodeNoteResults([createTestNoteResult()]);

  expect(() => decodeNoteResults(text.slice(0, -1))).toThrow(RangeError);
});
