export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  /** ISO 8601 timestamp. Google Play does not tell the client, so it is always null on Android. */
  expiresAt: string | null;
  /** ISO 8601 timestamp. */
  lastCheckedAt: string;
  source: 'store' | 'cache';
}

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** Formatted by the store in the player's currency. */
  displayPrice: string;
  /** In units of that currency. */
  price: number;
}
