import { parseNotes } from '../../../test/support/scores';
import { assignFingering } from './assignFingering';
import {
  formatFingerName,
  formatHandLabel,
  formatPlacementLabel,
  formatPositionName,
} from './labels';

const [openD, fSharp, bFlat] = assignFingering(parseNotes('D3 F#3 Bb3'));

test('a position label is spelled out', () => {
  expect(formatPositionName('upper 2nd')).toBe('Upper second position');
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

test('the hand label names an extension', () => {
  expect(formatHandLabel(bFlat)).toBe('First position, extended back');
});
