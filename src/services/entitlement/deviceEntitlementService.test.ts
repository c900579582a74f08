import { Linking, Platform } from 'react-native';

import { yieldToEventLoop } from '@/utils/async/yieldToEventLoop';

import { createFakeEntitlement, type FakeStoreConfig } from '../../../dev/fakeEntitlement';
import { createMockStoreBilling } from '../../../test/support/fakes/mockStoreBilling';
import { createDeviceEntitlementService } from './deviceEntitlementService';

function createDeviceFixture(config: Partial<FakeStoreConfig> = {}) {
  const billing = createMockStoreBilling(config);
  return {
    billing,
    service: createDeviceEntitlementService(billing),
    approvePurchase: billing.approvePurchase,
  };
}

function createFakeFixture(config: Partial<FakeStoreConfig> = {}) {
  const service = createFakeEntitlement(config);
  return { service, approvePurchase: () => service.configure({ subscription: 'pro' }) };
}

describe.each([
  ['the device service', createDeviceFixture],
  ['the fake', createFakeFixture],
])('EntitlementService contract: %s', (_, createFixture) => {
  test.each([
    ['free', false],
    ['pro', true],
    ['expired', false],
  ] as const)('a %s account has isPro = %s', async (subscription, isPro) => {
    expect(await createFixture({ subscription }).service.getEntitlement()).toMatchObject({
      isPro,
      source: 'store',
    });
  });

  test('lists the yearly and monthly plans at their regular local prices', async () => {
    expect(await createFixture().service.listPlans()).toEqual([
      { id: 'yearly', displayPrice: '£39.99', price: 39.99 },
      { id: 'monthly', displayPrice: '£5.99', price: 5.99 },
    ]);
  });

  test.each(['getEntitlement', 'listPlans', 'restore'] as const)(
    '%s rejects when the store is unavailable',
    async (method) => {
      await expect(createFixture({ store: 'unavailable' }).service[method]()).rejects.toThrow();
    },
  );

  test.each(['free', 'pro'] as const)(
    'a purchase on a %s account grants Pro',
    async (subscription) => {
      expect(await createFixture({ subscription }).service.purchase('yearly')).toMatchObject({
        status: 'purchased',
        entitlement: { isPro: true },
      });
    },
  );

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ] as const)('the outcome "%s" grants nothing', async (purchase, status) => {
    const { service } = createFixture({ purchase });

    expect(await service.purchase('monthly')).toEqual({ status });
    expect((await service.getEntitlement()).isPro).toBe(false);
  });

  test('a failed purchase rejects', async () => {
    await expect(createFixture({ purchase: 'fail' }).service.purchase('monthly')).rejects.toThrow();
  });

  test('restore finds an existing subscription', async () => {
    expect((await createFixture({ subscription: 'pro' }).service.restore()).isPro).toBe(true);
  });

  test('a listener is notified of changes until it is removed', () => {
    const { service, approvePurchase } = createFixture();
    const listener = jest.fn();
    const removeListener = service.addChangeListener(listener);

    approvePurchase();
    removeListener();
    approvePurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the device service', () => {
  test('buys the product of the chosen plan', async () => {
    const { service, billing } = createDeviceFixture();
    const expectedArguments =
      Platform.OS === 'ios' ? ['app.endpin.pro.yearly', null] : ['app.endpin.pro', 'yearly-token'];

    await service.purchase('yearly');

    expect(billing.purchase).toHaveBeenCalledWith(...expectedArguments);
  });

  test.each([
    ['succeed', ['token-1']],
    ['pending', []],
  ] as const)('the outcome "%s" finishes the tokens %j', async (purchase, expectedTokens) => {
    const { service, billing } = createDeviceFixture({ purchase });

    await service.purchase('yearly');
    await yieldToEventLoop();

    expect(billing.finishedTokens).toEqual(expectedTokens);
  });

  test('a failed acknowledgement is retried at the next check', async () => {
    const { service, billing } = createDeviceFixture();
    billing.finishPurchase.mockRejectedValueOnce(new Error('Service disconnected'));
    await service.purchase('yearly');

    await service.getEntitlement();
    await yieldToEventLoop();

    expect(billing.finishedTokens).toEqual(['token-1']);
  });

  test('a subscription in its grace period keeps Pro', async () => {
    const { service, billing } = createDeviceFixture({ subscription: 'pro' });
    const [purchase] = await billing.listPurchases();
    billing.listPurchases.mockResolvedValue([{ ...purchase, expiresAtMs: Date.now() - 1000 }]);

    expect((await service.getEntitlement()).isPro).toBe(true);
  });

  test('an empty product list counts as unavailable', async () => {
    const { service, billing } = createDeviceFixture();
    billing.listOffers.mockResolvedValue([]);

    await expect(service.listPlans()).rejects.toThrow('offers none');
  });

  test('opens the subscriptions page of its own store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

    await createDeviceFixture().service.openManage();

    expect(openUrl).toHaveBeenCalledWith(
      expect.stringContaining(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'),
    );
  });
});
