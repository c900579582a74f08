import { createNote } from '../music/score';
import { getTargetHz } from './targetPitch';

const PURE_FIFTHS = { a4Hz: 440, temperament: 'pureFifths' };

function createTestNote(fields) {
  return createNote({ startBeat: 0, durationBeats: 1, ...fields });
}

test('an open string shares the tuner’s pure-fifth target', () => {
  const openD = createTestNote({ midi: 50, string: 'D', finger: 0 });
  expect(getTargetHz(openD, PURE_FIFTHS)).toBeCloseTo(146.67);
});

test('a stopped note stays equal-tempered with pure fifths', () => {
  const stoppedD = createTestNote({ midi: 50, string: 'G', finger: 1 });
  expect(getTargetHz(stoppedD, PURE_FIFTHS)).toBeCloseTo(146.83);
});

test('a natural harmonic is a whole multiple of its string', () => {
  const harmonic = createTestNote({ midi: 76, string: 'A', finger: 1, harmonicOffset: 7 });
  expect(getTargetHz(harmonic)).toBe(660);
});
