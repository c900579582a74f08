import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STORE_TIMEOUT_MS } from '@/context/entitlementStore';

import { createFakeEntitlement, type FakeStoreConfig } from '../../dev/fakeEntitlement';
import { createFakeNetwork } from '../support/fakes/fakeServices';
import { createTestSession } from '../support/records/sessions';
import { PRO_EXERCISE_PATH, PRO_LESSON_PATH, PRO_SONG_PATH } from '../support/screens/proContent';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

function renderWithStore(config: Partial<FakeStoreConfig>, url = '/paywall') {
  return renderApp(url, { services: { entitlement: createFakeEntitlement(config) } });
}

async function openRoute(url: string) {
  act(() => router.navigate(url));
  await advanceTime(0);
}

test.each([PRO_SONG_PATH, PRO_LESSON_PATH, PRO_EXERCISE_PATH])(
  'a deep link to %s opens the Paywall',
  async (url) => {
    const app = await renderApp(url, { prefs: { level: 'experienced' } });

    expect(app.getPathname()).toBe('/paywall');
  },
);

test('a purchase continues to what the player was opening', async () => {
  const app = await renderApp(PRO_SONG_PATH);

  await pressButton('Subscribe for £39.99 a year');

  expect(app.getPathname()).toBe(PRO_SONG_PATH);
});

test('a purchase keeps the loop and tempo that the player was opening', async () => {
  const app = await renderApp('/');
  await openRoute(`${PRO_SONG_PATH}?fromBar=2&toBar=3&tempo=50`);

  await pressButton(/^Subscribe/);

  expect(app.getSearchParams()).toMatchObject({ fromBar: '2', toBar: '3', tempo: '50' });
});

test('closing the Paywall returns to the screen before the locked one', async () => {
  const app = await renderApp('/settings');
  await openRoute(PRO_LESSON_PATH);

  await pressButton('Close');

  expect(app.getPathname()).toBe('/settings');
});

test('going back after a purchase skips the Paywall', async () => {
  const app = await renderApp('/settings');
  await openRoute(PRO_LESSON_PATH);
  await pressButton(/^Subscribe/);

  await act(async () => router.back());

  expect(app.getPathname()).toBe('/settings');
});

test('an approved pending purchase continues to what the player was opening', async () => {
  const app = await renderWithStore({ purchase: 'pending' }, PRO_SONG_PATH);
  await pressButton(/^Subscribe/);

  await act(async () => app.entitlement.configure({ subscription: 'pro' }));

  expect(app.getPathname()).toBe(PRO_SONG_PATH);
});

test('the selected plan is the one purchased', async () => {
  const app = await renderApp('/paywall');

  await pressButton(/^Monthly/, 'radio');
  await pressButton('Subscribe for £5.99 a month');

  expect(await app.repositories.entitlement.load()).toMatchObject({ productId: 'fake.monthly' });
});

test.each([
  ['cancel', /Purchase cancelled/],
  ['fail', /didn’t go through/],
  ['pending', /waiting for approval/],
] as const)('the outcome "%s" is explained', async (purchase, expectedMessage) => {
  await renderWithStore({ purchase });

  await pressButton(/^Subscribe/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the pending notice goes when the purchase is approved', async () => {
  const app = await renderWithStore({ purchase: 'pending' });
  await pressButton(/^Subscribe/);

  await act(async () => app.entitlement.configure({ subscription: 'pro' }));

  expect(screen.queryByText(/waiting for approval/)).toBeNull();
});

test('a slow store shows the loading state', async () => {
  await renderWithStore({ store: 'slow' });

  expect(screen.getByText('Loading prices')).toBeOnTheScreen();
});

test('a store that never answers times out', async () => {
  await renderWithStore({ store: 'unresponsive' });

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('offline, the store is unavailable', async () => {
  await renderApp('/paywall', { services: { network: createFakeNetwork(false) } });

  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});

test('a retry loads the plans once the store is back', async () => {
  const app = await renderWithStore({ store: 'unavailable' });

  app.entitlement.configure({ store: 'available' });
  await pressButton('Try again');

  expect(screen.getByText('Save 44%')).toBeOnTheScreen();
});

test('restoring without a subscription says so', async () => {
  await renderApp('/paywall');

  await pressButton('Restore');

  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test.each(['next=https://example.com', 'next=/course&next=/tuner'])(
  'the query %s is ignored',
  async (query) => {
    await renderApp(`/paywall?${query}`, { isPro: true });

    expect(screen.getByText('You have Endpin Pro')).toBeOnTheScreen();
  },
);

test('reconnecting refreshes the entitlement', async () => {
  const services = {
    network: createFakeNetwork(false),
    entitlement: createFakeEntitlement({ subscription: 'pro' }),
  };
  await renderApp('/paywall', { services });

  await act(async () => services.network.setOnline(true));

  expect(screen.getByText('You have Endpin Pro')).toBeOnTheScreen();
});

describe('when Pro expires on an open piece', () => {
  const session = createTestSession();

  async function expireSubscription() {
    const app = await renderApp(PRO_SONG_PATH, {
      isPro: true,
      seedStorage: ({ sessions }) => sessions.saveSessions([session]),
    });
    await act(async () => app.entitlement.configure({ subscription: 'expired' }));
    return app;
  }

  test('the piece locks', async () => {
    await expireSubscription();

    expect(screen.getByText('Pro is no longer active')).toBeOnTheScreen();
  });

  test('the records are kept', async () => {
    const app = await expireSubscription();

    expect(await app.repositories.sessions.getSession(session.id)).toEqual(session);
  });

  test('renewing returns to the piece', async () => {
    await expireSubscription();

    await pressButton('Renew or restore');
    await pressButton(/^Subscribe/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});
