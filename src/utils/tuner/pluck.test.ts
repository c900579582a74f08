import { mixSignals } from '../../../test/support/audio/signals';
import {
  applyPluckDecay,
  createTestTuner,
  generatePluck,
  generateStroke,
} from '../../../test/support/audio/tuner';

let tuner;

beforeEach(() => {
  tuner = createTestTuner();
});

function playPlucks(string, cents, pluckCount) {
  return tuner.playSignals(...Array(pluckCount).fill(generatePluck(string, cents)));
}

test.each(['C', 'G', 'D', 'A'] as const)(
  'a flat %s string gets "Turn peg up" within 0.4 s of one pluck',
  (string) => {
    tuner.playSignals(generatePluck(string, -60, 0.4));

    expect(tuner.getReading()).toMatchObject({ string, hint: 'pegUp' });
  },
);

test('two flat strings plucked together are unclear', () => {
  const samples = mixSignals(generatePluck('D', -60), generatePluck('A', -60));

  expect(tuner.playSignals(samples)).toEqual(['lowConfidence']);
});

test('a fading syllable with a falling pitch is not taken for a pluck', () => {
  const syllable = applyPluckDecay(generateStroke('D', [-30, -90], 0.4));

  expect(tuner.playSignals(syllable)).toEqual(['lowConfidence']);
});

test('one short pluck is not enough for "In tune"', () => {
  expect(playPlucks('A', 0, 1)).not.toContain('inTune');
});

test('time in tune adds up over several plucks', () => {
  expect(playPlucks('A', 0, 4)).toContain('inTune');
});

test('a flat string gets no tick from the sharp start of each pluck', () => {
  expect(playPlucks('A', -12, 10)).not.toContain('inTune');
});

test('plucks of a string that has slipped remove its tick', () => {
  playPlucks('A', 0, 4);

  playPlucks('A', -20, 3);

  expect(tuner.getState().tunedStrings).toEqual([]);
});
