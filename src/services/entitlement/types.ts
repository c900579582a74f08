import type { Entitlement, Plan, PlanId } from '@/utils/entitlement/types';

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** Awaiting approval or payment; a change event follows when it completes. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Every call rejects when the store fails or refuses. */
export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  /** Never resolves to an empty list. */
  listPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May prompt for the store account, so call it only from a Restore button. */
  restore(): Promise<Entitlement>;
  openManage(): Promise<void>;
  /** Reports that the entitlement may have changed. Returns the function that unsubscribes. */
  addChangeListener(listener: () => void): () => void;
}
