import { Note } from 'tonal';

import { createTestScore } from '../../../test/support/music/scores';
import { addFingeringAndBowing } from '../fingering/addFingeringAndBowing';
import { convertMidiToHz, DEFAULT_TUNING } from '../music/tuning';
import { EMPTY_ATTEMPT } from './exampleListener';
import { getAttemptFeedback } from './stepFeedback';

const score = addFingeringAndBowing(createTestScore('D3 F#3', { keySig: 'D' }));

/** `matchedCents` has one entry for each note already played. */
function getFeedback(matchedCents, soundingNoteName = null, centsOff = 0) {
  const noteResults = matchedCents.map((cents, noteIndex) => ({ noteIndex, centsOff: cents }));
  const steadyHz =
    soundingNoteName && convertMidiToHz(Note.midi(soundingNoteName) + centsOff / 100, 440);
  return getAttemptFeedback({ ...EMPTY_ATTEMPT, noteResults, steadyHz }, score, DEFAULT_TUNING);
}

test('silence prompts for the next note and says where it is', () => {
  expect(getFeedback([0])).toEqual({
    tone: 'prompt',
    title: 'Play F sharp',
    detail: 'D string · 3rd finger',
  });
});

test('the previous note, still sounding, is not called a wrong note', () => {
  expect(getFeedback([0], 'D3')).toMatchObject({ tone: 'correct', detail: 'Next, play F sharp.' });
});

test.each([
  [-18, 'F sharp is 18 cents low', 'Move your third finger toward the bridge.'],
  [18, 'F sharp is 18 cents high', 'Move your third finger toward the scroll.'],
])('a held note %i cents off gets a direction', (centsOff, title, detail) => {
  expect(getFeedback([0, centsOff], 'F#3', centsOff)).toMatchObject({ title, detail });
});

test('a held note that has been corrected is in tune', () => {
  expect(getFeedback([0, -30], 'F#3', -4).title).toBe('F sharp is in tune');
});

test('a flat open string is referred to the tuner with no peg instruction', () => {
  expect(getFeedback([], 'D3', -90).detail).toBe('Check the D string with the tuner.');
});

test('a note a half step below is too low', () => {
  expect(getFeedback([0], 'F3').title).toBe('Too low for F sharp');
});

test('a distant wrong note is named', () => {
  expect(getFeedback([0], 'A3').title).toBe('That sounds like A. Play F sharp');
});

test('an octave ambiguity is not called a wrong note', () => {
  expect(getFeedback([0], 'F#4').tone).toBe('prompt');
});

test('a finished attempt names the note that was furthest off', () => {
  expect(getFeedback([12, -25]).title).toBe('F sharp landed 25 cents low');
});

test('a finished attempt within 10 cents is in tune', () => {
  expect(getFeedback([10, -10])).toMatchObject({ tone: 'correct', title: 'In tune' });
});
