import {
  createHumNotes,
  HUM_SAMPLE_RATE_HZ,
  synthesizeHum,
  TWINKLE,
} from '../../../test/support/audio/hums';
import { splitSignal } from '../../../test/support/audio/signals';
import { createHumRecording } from './createHumRecording';

const NOTES = createHumNotes(TWINKLE);

function listUpdates(voice = {}) {
  const recording = createHumRecording({ sampleRateHz: HUM_SAMPLE_RATE_HZ, a4Hz: 440 });
  return splitSignal(synthesizeHum(NOTES, voice), 256).flatMap(
    (buffer) => recording.pushSamples(buffer) ?? [],
  );
}

test.each([
  ['detached', {}],
  ['slurred', { gapSec: 0 }],
])('the live notes of a %s hum add up to the tune', (_, voice) => {
  expect(listUpdates(voice).at(-1).notes).toMatchObject(NOTES.map(({ midi }) => ({ midi })));
});

test('each note is reported within 300 ms of its onset', () => {
  const updates = listUpdates();

  const delaysSec = NOTES.map(
    ({ onsetSec }, index) =>
      updates.find(({ notes }) => notes.length > index).elapsedSec - onsetSec,
  );

  expect(Math.max(...delaysSec)).toBeLessThan(0.3);
});
