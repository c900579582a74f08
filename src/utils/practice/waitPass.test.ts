import { synthesizeTone } from '../../../dev/audio/synthesizePerformance';
import { createTestScore } from '../../../test/support/scores';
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
