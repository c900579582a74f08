import { createTestReview } from '../../../test/support/records/summary';
import { listFaultGroups } from './faultGroups';
import { composeHeadline } from './headline';

const MELODY = 'F#3 F#3 G3 A3 A3 G3 F#3 E3 D3 D3';
const FLAT = { centsOff: -18 };
const SHARP = { centsOff: 18 };
const LATE = { onsetErrorMs: 130 };

function getHeadline(outcomes, fields) {
  const review = createTestReview(MELODY, outcomes, fields);
  return composeHeadline(review, listFaultGroups(review));
}

test.each([
  ['Every note was in tune and on time.', {}],
  ['Every clear note was in tune and on time.', { 2: 'unsure' }],
  ['Every note was in tune.', Array(10).fill({ onsetErrorMs: null })],
  ['Steady pulse. Your F sharp sits a little low.', { 0: FLAT, 1: FLAT }],
  ['Steady pulse. Your F sharp sits high.', { 0: { centsOff: 40 }, 1: { centsOff: 35 } }],
  ['Your F sharp sits a little low.', { 0: FLAT, 1: FLAT, 2: LATE, 3: LATE }],
  ['Steady pulse. Your F sharp was low in bar 1.', { 0: FLAT }],
  ['Steady pulse. 3 notes were low.', { 0: FLAT, 2: FLAT, 7: FLAT }],
  ['Steady pulse. 2 notes were off pitch.', { 0: FLAT, 2: SHARP }],
  ['Steady pulse. You played F natural instead of F sharp.', { 0: { centsOff: -104 } }],
  ['Steady pulse. Your D string sounds flat.', { 8: FLAT, 9: FLAT }],
  ['Steady pulse. Your E wavered in bar 2.', { 7: { inTuneFraction: 0.5 } }],
  ['Steady pulse. Your G was missed in bar 1.', { 2: 'missed' }],
  ['Well in tune. 2 notes were late.', { 2: LATE, 3: LATE }],
  ['Well in tune. 2 notes were off the beat.', { 2: LATE, 3: { onsetErrorMs: -130 } }],
  ['Too little was heard to score this attempt.', [{}, ...Array(9).fill('unsure')]],
])('%s', (headline, outcomes) => {
  expect(getHeadline(outcomes)).toBe(headline);
});

test('a note that is only sometimes low is counted, not said to sit low', () => {
  const review = createTestReview('E3 E3 E3 E3 E3', [FLAT, FLAT]);
  expect(composeHeadline(review, listFaultGroups(review))).toBe(
    'Steady pulse. Your E was low twice.',
  );
});

test('the pulse is not praised when most notes were not timed', () => {
  expect(getHeadline(Array(6).fill({ onsetErrorMs: null }))).toBe('Every note was in tune.');
});

test('one flat open string out of two is not blamed on the string', () => {
  expect(getHeadline({ 8: FLAT })).toBe('Steady pulse. Your D was low in bar 3.');
});

test('steadiness alone is not called being on time', () => {
  expect(getHeadline({}, { timingMode: 'steadiness' })).toBe(
    'Steady pulse. Every note was in tune.',
  );
});
