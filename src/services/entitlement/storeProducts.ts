import type { PlanId } from '@/utils/entitlement/types';

export interface StoreProduct {
  planId: PlanId;
  productId: string;
  basePlanId: string | null;
}

export interface StoreConfig {
  /** In the order in which the Paywall lists them. */
  products: readonly StoreProduct[];
  manageUrl: string;
}

/** Two products in one subscription group. */
export const APP_STORE_CONFIG: StoreConfig = {
  products: [
    { planId: 'yearly', productId: 'app.endpin.pro.yearly', basePlanId: null },
    { planId: 'monthly', productId: 'app.endpin.pro.monthly', basePlanId: null },
  ],
  manageUrl: 'https://apps.apple.com/account/subscriptions',
};

/** One product with two base plans, so that Google Play handles a change of plan. */
export const PLAY_STORE_CONFIG: StoreConfig = {
  products: [
    { planId: 'yearly', productId: 'app.endpin.pro', basePlanId: 'yearly' },
    { planId: 'monthly', productId: 'app.endpin.pro', basePlanId: 'monthly' },
  ],
  manageUrl: 'https://play.google.com/store/account/subscriptions',
};
