import { synthesizeTone } from '../../../dev/audio/synthesizePerformance';
import { generateSilence } from '../../../test/support/audio/signals';
import { createTestScore } from '../../../test/support/music/scores';
import { listBars } from '../music/bars';
import { DEFAULT_TUNING, getOpenStringHz } from '../music/tuning';
import { selectPassage } from './barRange';
import { createWaitPass } from './waitPass';

const SAMPLE_RATE_HZ = 16_000;

/** Waits for the second bar: D3 and A3, the notes with indices 1 and 2. */
function createTestPass() {
  const score = createTestScore('C2:4 D3 A3');
  const settings = { score, bars: listBars(score), tempo: score.tempo, tuning: DEFAULT_TUNING };
  return createWaitPass(settings, selectPassage(settings, { fromBar: 2, toBar: 2 }));
}

function playString(pass, string) {
  const hz = getOpenStringHz(string, DEFAULT_TUNING);
  pass.pushSamples(synthesizeTone({ hz, durationSec: 1 }, SAMPLE_RATE_HZ), SAMPLE_RATE_HZ, 0);
}

function playSilence(pass, durationSec) {
  pass.pushSamples(generateSilence(durationSec, SAMPLE_RATE_HZ), SAMPLE_RATE_HZ, 0);
}

test('the cursor moves on when the awaited note is played', () => {
  const pass = createTestPass();

  playString(pass, 'D');

  expect(pass.getProgress().noteIndex).toBe(2);
});

test('a pass with a skipped note still reaches its end', () => {
  const pass = createTestPass();
  playString(pass, 'G');

  pass.skipNote();
  playString(pass, 'A');

  expect(pass.getResult()).toMatchObject({
    resumeNoteIndex: null,
    noteResults: [
      { noteIndex: 1, verdict: 'unsure' },
      { noteIndex: 2, verdict: 'inTune' },
    ],
  });
});

test('waiting after the last note played adds no practice time', () => {
  const pass = createTestPass();
  playString(pass, 'D');
  const { durationSec } = pass.getResult();

  playSilence(pass, 5);

  expect(pass.getResult().durationSec).toBe(durationSec);
});

describe('once the last note has matched', () => {
  function playToLastNote() {
    const pass = createTestPass();
    playString(pass, 'D');
    playString(pass, 'A');
    return pass;
  }

  test.each([
    [0.5, false],
    [2, true],
  ])('after %d s, isComplete is %s', (elapsedSec, expectedIsComplete) => {
    const pass = playToLastNote();

    playSilence(pass, elapsedSec);

    expect(pass.isComplete()).toBe(expectedIsComplete);
  });

  test('there is nothing left to skip', () => {
    const pass = playToLastNote();

    pass.skipNote();

    expect(pass.getResult().noteResults).toHaveLength(2);
  });
});
