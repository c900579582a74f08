import { createHumNotes, HUM_SAMPLE_RATE_HZ, synthesizeHum } from '../audio/hums';
import { createFakeAudio, type FakeAudio } from '../fakes/fakeAudio';
import { advanceTime, pressButton, renderApp } from './renderApp';

/** Longer than a stream takes to calibrate. */
const STREAM_START_MS = 500;

export function renderHum(options: Parameters<typeof renderApp>[1] = {}, url = '/hum') {
  const audio = createFakeAudio({ sampleRateHz: HUM_SAMPLE_RATE_HZ });
  return renderApp(url, { services: { audio }, ...options });
}

/** Starts a recording and hums `melody` into it, without finishing. */
export async function humMelody(audio: FakeAudio, melody: string) {
  await pressButton('Start humming');
  await advanceTime(STREAM_START_MS);
  const samples = synthesizeHum(createHumNotes(melody));
  audio.playInput(samples);
  await advanceTime((1000 * samples.length) / HUM_SAMPLE_RATE_HZ);
}
