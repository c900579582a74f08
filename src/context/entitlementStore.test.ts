import { createRepositories } from '@/services/storage/repositories';

import { createFakeEntitlement, type FakeStoreConfig } from '../../dev/fakeEntitlement';
import { createFakeNetwork } from '../../test/support/fakes/fakeServices';
import { createFakeStorage } from '../../test/support/fakes/fakeStorage';
import { createEntitlementStore, STORE_TIMEOUT_MS } from './entitlementStore';

const LAST_CHECKED_AT = '2027-01-01T12:00:00.000Z';
const NEXT_DAY = '2027-01-02T12:00:00.000Z';

/** Starts at `now` with Pro cached at `LAST_CHECKED_AT`, already past its `expiresAt`. */
async function launchWithCachedPro(now: string, config: Partial<FakeStoreConfig> = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = { entitlement: createFakeEntitlement(config), network: createFakeNetwork() };
  const cache = createRepositories(createFakeStorage()).entitlement;
  await cache.save({
    isPro: true,
    productId: 'pro',
    expiresAt: LAST_CHECKED_AT,
    lastCheckedAt: LAST_CHECKED_AT,
    source: 'store',
  });
  const { getState } = createEntitlementStore(services, cache, (task) => task.write());
  await getState().loadCachedEntitlement();
  return { ...services, cache, getState };
}

test.each([
  ['exactly 7 days after the check', '2027-01-08T12:00:00.000Z', true],
  ['just over 7 days after the check', '2027-01-08T12:00:00.001Z', false],
  ['with the clock set back a day', '2026-12-31T12:00:00.000Z', true],
  ['with the clock set back more than a day', '2026-12-31T11:59:59.999Z', false],
])('cached Pro %s', async (_, now, expectedIsPro) => {
  const { getState } = await launchWithCachedPro(now);

  expect(getState().isPro).toBe(expectedIsPro);
});

test('the cache expires while the app stays open', async () => {
  const { getState } = await launchWithCachedPro(NEXT_DAY, { store: 'unavailable' });

  jest.setSystemTime(new Date('2027-01-09T00:00:00.000Z'));
  await getState().refreshEntitlement();

  expect(getState().isPro).toBe(false);
});

test('a store timeout keeps the cached value', async () => {
  const { getState } = await launchWithCachedPro(NEXT_DAY, { store: 'unresponsive' });

  await Promise.all([
    getState().refreshEntitlement(),
    jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS),
  ]);

  expect(getState()).toMatchObject({ isPro: true, entitlement: { source: 'cache' } });
});

test('an offline refresh leaves the cache unchanged', async () => {
  const { getState, network } = await launchWithCachedPro(NEXT_DAY);

  network.setOnline(false);
  await getState().refreshEntitlement();

  expect(getState().entitlement).toMatchObject({ isPro: true, lastCheckedAt: LAST_CHECKED_AT });
});

test('a successful check renews the cache', async () => {
  const { getState, cache } = await launchWithCachedPro(NEXT_DAY, { subscription: 'pro' });

  await getState().refreshEntitlement();

  expect(await cache.load()).toMatchObject({ isPro: true, lastCheckedAt: NEXT_DAY });
});

test('an expired subscription ends Pro within the 7 days', async () => {
  const { getState } = await launchWithCachedPro(NEXT_DAY, { subscription: 'expired' });

  await getState().refreshEntitlement();

  expect(getState().isPro).toBe(false);
});

test('a refused restore leaves the state unchanged', async () => {
  const { getState } = await launchWithCachedPro(NEXT_DAY, { store: 'unavailable' });
  const expectedState = getState();

  await expect(getState().restorePurchases()).rejects.toThrow();

  expect(getState()).toBe(expectedState);
});

test('a slow check that began before a purchase does not undo it', async () => {
  const { getState, entitlement } = await launchWithCachedPro(NEXT_DAY);
  const freeEntitlement = await entitlement.getEntitlement();
  entitlement.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, freeEntitlement));

  void getState().refreshEntitlement();
  await getState().purchasePlan('yearly');
  await jest.advanceTimersByTimeAsync(1000);

  expect(getState().isPro).toBe(true);
});

test('a check that fails does not discard the answer of an earlier, slower one', async () => {
  const { getState, entitlement } = await launchWithCachedPro(NEXT_DAY, { store: 'slow' });
  void getState().refreshEntitlement();
  await jest.advanceTimersByTimeAsync(0);

  entitlement.configure({ store: 'unavailable' });
  await getState().refreshEntitlement();
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect(getState().entitlement?.source).toBe('store');
});
