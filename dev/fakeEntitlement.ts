import { addMonths } from 'date-fns/addMonths';

import type { EntitlementService } from '@/services/entitlement/types';
import type { Entitlement, Plan, PlanId } from '@/utils/entitlement/types';

export const SUBSCRIPTION_STATES = ['free', 'pro', 'expired'] as const;
/** "slow" answers after `SLOW_RESPONSE_MS`; "unresponsive" never answers. */
export const STORE_STATES = ['available', 'unavailable', 'slow', 'unresponsive'] as const;
export const PURCHASE_OUTCOMES = ['succeed', 'cancel', 'fail', 'pending'] as const;

const SLOW_RESPONSE_MS = 4000;

export interface FakeStoreConfig {
  subscription: (typeof SUBSCRIPTION_STATES)[number];
  store: (typeof STORE_STATES)[number];
  purchase: (typeof PURCHASE_OUTCOMES)[number];
}

export interface FakeEntitlement extends EntitlementService {
  /** A new `subscription` notifies the change listeners, as an approval or a refund would. */
  configure(changes: Partial<FakeStoreConfig>): void;
}

const PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '£39.99', price: 39.99 },
  { id: 'monthly', displayPrice: '£5.99', price: 5.99 },
];

const PLAN_MONTH_COUNTS: Record<PlanId, number> = { yearly: 12, monthly: 1 };

/** An in-memory app store, for the preview and the tests. */
export function createFakeEntitlement(overrides: Partial<FakeStoreConfig> = {}): FakeEntitlement {
  const config: FakeStoreConfig = {
    subscription: 'free',
    store: 'available',
    purchase: 'succeed',
    ...overrides,
  };
  const listeners = new Set<() => void>();
  let activePlanId: PlanId = 'monthly';

  async function waitForStore(): Promise<void> {
    if (config.store === 'unavailable') {
      throw new Error('The fake store is configured as unavailable');
    }
    if (config.store === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (config.store === 'unresponsive') {
      await new Promise(() => undefined);
    }
  }

  function createEntitlement(): Entitlement {
    const now = new Date();
    const isPro = config.subscription === 'pro';
    const expiryDate = addMonths(now, isPro ? PLAN_MONTH_COUNTS[activePlanId] : -1);
    return {
      isPro,
      productId: isPro ? `fake.${activePlanId}` : null,
      expiresAt: config.subscription === 'free' ? null : expiryDate.toISOString(),
      lastCheckedAt: now.toISOString(),
      source: 'store',
    };
  }

  return {
    getEntitlement: () => waitForStore().then(createEntitlement),
    restore: () => waitForStore().then(createEntitlement),
    listPlans: () => waitForStore().then(() => PLANS),
    openManage: waitForStore,

    async purchase(planId) {
      await waitForStore();
      switch (config.purchase) {
        case 'fail':
          throw new Error(`The fake store is configured to refuse planId "${planId}"`);
        case 'cancel':
          return { status: 'cancelled' };
        case 'pending':
          return { status: 'pending' };
        case 'succeed':
          config.subscription = 'pro';
          activePlanId = planId;
          return { status: 'purchased', entitlement: createEntitlement() };
      }
    },

    addChangeListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    configure(changes) {
      Object.assign(config, changes);
      if (changes.subscription) {
        listeners.forEach((listener) => listener());
      }
    },
  };
}
