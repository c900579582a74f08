import { advanceTime, renderApp } from './renderApp';

/** Longer than the audio service takes to start capturing. */
const STARTUP_MS = 300;

/** Opens the Tuner tab and waits until it is listening. */
export async function renderTuner(options: Parameters<typeof renderApp>[1] = {}) {
  const app = await renderApp('/tuner', options);
  await advanceTime(STARTUP_MS);
  return {
    ...app,
    /** Returns after `durationSec`, just before the tone ends. */
    async playTone(hz: number, durationSec = 1) {
      app.audio.playTone(hz, durationSec);
      await advanceTime(1000 * durationSec);
    },
  };
}
