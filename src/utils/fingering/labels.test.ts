import { parseNotes } from '../../../test/support/music/scores';
import { assignFingering } from './assignFingering';
import {
  formatFingerName,
  formatTechniqueLabel,
  formatPlacementLabel,
  formatPositionName,
} from './labels';

const [openD, fSharp, bFlat] = assignFingering(parseNotes('D3 F#3 Bb3'));

test('a position label is spelled out', () => {
  expect(formatPositionName('4th')).toBe('Fourth position');
});

test('the thumb is not called an open string', () => {
  expect(formatFingerName({ finger: 0, isThumb: true })).toBe('thumb');
});

test('a stopped note is labelled with its string and finger', () => {
  expect(formatPlacementLabel(fSharp)).toBe('D string · 3rd finger');
});

test('an open string is labelled without a finger', () => {
  expect(formatPlacementLabel(openD)).toBe('Open D string');
});

test('the technique label names an extension', () => {
  expect(formatTechniqueLabel(bFlat)).toBe('Backward extension');
});
