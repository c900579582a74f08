import { createTestScore } from '../support/music/scores';
import { renderPractice, startPerformance } from '../support/screens/practiceScreen';

const SCORE = createTestScore('D3 A3 D3 G2', { id: 'idea-1', kind: 'idea', tempo: 120 });

/** Every way in which React Native's JavaScript reaches the network. */
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

async function completePractice() {
  const app = await renderPractice(SCORE);
  await (await startPerformance(app.audio, SCORE)).advanceToEnd();
  const { sessions } = await app.repositories.sessions.listSessions({ limit: 1 });
  expect(sessions).toMatchObject([{ pitchAccuracy: 1 }]);
  return app;
}

test('check 12: a practice session sends nothing over the network', async () => {
  const openConnection = jest.fn();
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { configurable: true, value: openConnection });
  }

  await completePractice();

  expect(openConnection).not.toHaveBeenCalled();
});

test('a practice session stores less data than 50 ms of its audio', async () => {
  const { storage, audio } = await completePractice();

  const storedLength = [...storage.entries.values()].join('').length;
  expect(storedLength).toBeLessThan(
    0.05 * audio.hardware.sampleRateHz * Int16Array.BYTES_PER_ELEMENT,
  );
});
