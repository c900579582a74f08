import { parseNotes } from '../../../test/support/music/scores';
import { createMelodySounds } from './melody';
import { TONE_RELEASE_SEC } from './tone';

const TIMING = { secondsPerQuarter: 1, firstBeat: 0, firstBeatTimeSec: 2 };

function getDurationSec(noteFields) {
  const [note] = parseNotes('A3');
  return createMelodySounds([{ ...note, ...noteFields }], TIMING, 440)[0].durationSec;
}

test('a rest delays the next tone', () => {
  const sounds = createMelodySounds(parseNotes('A3 r B3'), TIMING, 440);

  expect(sounds.map((sound) => sound.startTimeSec)).toEqual([2, 4]);
});

test('tones follow the reference pitch', () => {
  expect(createMelodySounds(parseNotes('A3'), TIMING, 415)[0].hz).toBe(207.5);
});

test('a detached note has faded when its written length ends', () => {
  expect(getDurationSec({}) + TONE_RELEASE_SEC).toBeCloseTo(1);
});

test('a slurred note is held until the next one starts', () => {
  expect(getDurationSec({ slur: 'start' })).toBe(1);
});

test('a staccato note lasts half its written length', () => {
  expect(getDurationSec({ articulation: 'staccato' })).toBe(0.5);
});
