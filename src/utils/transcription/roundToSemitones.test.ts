import * as fc from 'fast-check';

import { roundToSemitones } from './roundToSemitones';

const C_MAJOR = [48, 50, 52, 53, 55, 57, 59, 60];

const listIntervals = (midis) => midis.slice(1).map((midi, index) => midi - midis[index]);

test('a voice halfway between semitones keeps its intervals', () => {
  const pitches = C_MAJOR.map((midi, index) => midi + (index % 2 === 0 ? 0.42 : 0.58));

  expect(listIntervals(roundToSemitones(pitches))).toEqual(listIntervals(C_MAJOR));
});

test('a voice that sinks by more than a semitone keeps its intervals', () => {
  const midis = [...C_MAJOR, ...C_MAJOR, ...C_MAJOR];
  const pitches = midis.map((midi, index) => midi - 0.05 * index);

  expect(listIntervals(roundToSemitones(pitches))).toEqual(listIntervals(midis));
});

test('an ambiguous note goes to the scale', () => {
  expect(roundToSemitones([48, 50, 51.45, 53, 55, 57, 59, 60])).toEqual(C_MAJOR);
});

test('a repeat a semitone higher is not taken for drift', () => {
  const tune = [...C_MAJOR, ...C_MAJOR, ...C_MAJOR];
  const midis = [...tune, ...tune.map((midi) => midi + 1)];

  expect(roundToSemitones(midis)).toEqual(midis);
});

test('any melody at a constant offset below 45 cents is unchanged, however chromatic', () => {
  const midisArbitrary = fc.array(fc.integer({ min: 36, max: 84 }), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(midisArbitrary, fc.integer({ min: -44, max: 44 }), (midis, offsetCents) => {
      expect(roundToSemitones(midis.map((midi) => midi + offsetCents / 100))).toEqual(midis);
    }),
    { seed: 7 },
  );
});
