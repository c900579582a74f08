import { HUM_SAMPLE_RATE_HZ } from '../support/audio/hums';
import { formatMelody } from '../support/music/scores';
import { humMelody, renderHum } from '../support/screens/humScreen';
import { pressButton } from '../support/screens/renderApp';
import { listSavedScores, pressSave } from '../support/screens/savedIdeas';

/** Ten seconds at 100 BPM, reaching above the cello's A5. */
const SOPRANO_MELODY = 'D5 D5 A5 A5 B5 B5 A5:2 G5 G5 F#5 F#5 E5 E5 D5:2';

async function saveHum() {
  const app = await renderHum();
  await humMelody(app.audio, SOPRANO_MELODY);
  await pressButton('Finish humming');
  await pressSave();
  return app;
}

test('check 8: a 10 s hum becomes an idea within C2 to A5 and opens in Practice', async () => {
  const app = await saveHum();

  const [score] = await listSavedScores(app);
  expect(formatMelody(score.notes)).toBe('D3 D3 A3 A3 B3 B3 A3:2 G3 G3 F#3 F#3 E3 E3 D3:2');
  expect(app.getPathname()).toBe(`/practice/${score.id}`);
});

test('check 8: after a 10 s hum, storage holds less data than 100 ms of its audio', async () => {
  const app = await saveHum();

  expect(await listSavedScores(app)).toHaveLength(1);
  const storedLength = [...app.storage.entries.values()].join('').length;
  expect(storedLength).toBeLessThan(0.1 * HUM_SAMPLE_RATE_HZ * Int16Array.BYTES_PER_ELEMENT);
});
