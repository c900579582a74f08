import { createTestScore } from '../../../test/support/music/scores';
import { computeScrollInset } from './computeScrollInset';
import { createEngraver } from './createEngraver';
import { getSystemHeightPoints } from './frames';

const engraver = createEngraver(createTestScore('D3 '.repeat(64), { keySig: 'D' }), 350);
const systemHeight = getSystemHeightPoints(engraver.getSystem(1));

test('keeps the previous system in view when three fit', () => {
  expect(computeScrollInset(engraver, 2, 3.1 * systemHeight)).toBe(systemHeight);
});

test('prefers the next system when only two fit', () => {
  expect(computeScrollInset(engraver, 2, 2.5 * systemHeight)).toBe(0);
});
