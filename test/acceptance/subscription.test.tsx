import { act } from '@testing-library/react-native';

import { PRO_SONG_PATH } from '../support/screens/proContent';
import { pressButton, renderApp } from '../support/screens/renderApp';

const DAY_MS = 24 * 3600 * 1000;

async function relaunchOfflineAfterPurchase(elapsedDays: number) {
  const app = await renderApp('/paywall');
  await pressButton(/^Subscribe/);

  await act(async () => app.network.setOnline(false));
  jest.setSystemTime(Date.now() + elapsedDays * DAY_MS);
  await app.relaunch(PRO_SONG_PATH);
  return app;
}

test('check 10: Pro content stays unlocked after a relaunch in airplane mode', async () => {
  const app = await relaunchOfflineAfterPurchase(6.99);

  expect(app.getPathname()).toBe(PRO_SONG_PATH);
});

test('check 10: Pro content locks after 7 days without a check', async () => {
  const app = await relaunchOfflineAfterPurchase(7.01);

  expect(app.getPathname()).toBe('/paywall');
});
