import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { PlanId } from '@/utils/entitlement/types';

import { useExclusiveAction } from './useExclusiveAction';

type StoreActionName = 'purchase' | 'restore' | 'manage';

export type StoreOutcome =
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'manageFailed';

export interface StoreActions {
  runningAction: StoreActionName | null;
  outcome: StoreOutcome | null;
  purchasePlan(planId: PlanId): void;
  restorePurchases(): void;
  openManage(): void;
}

/** These no longer hold once Pro is active, as after the approval of a pending purchase. */
const FREE_TIER_OUTCOMES: readonly (StoreOutcome | null)[] = [
  'pending',
  'cancelled',
  'purchaseFailed',
  'nothingToRestore',
];

export function useStoreActions(): StoreActions {
  const { entitlement } = useServices();
  const { isPro, purchasePlan, restorePurchases } = useAppStore('entitlement', (state) => state);
  const { runningAction, outcome, runAction } = useExclusiveAction<StoreActionName, StoreOutcome>();

  return {
    runningAction,
    outcome: isPro && FREE_TIER_OUTCOMES.includes(outcome) ? null : outcome,
    purchasePlan: (planId) =>
      runAction('purchase', () =>
        purchasePlan(planId).then(
          (status) => (status === 'purchased' ? null : status),
          () => 'purchaseFailed',
        ),
      ),
    restorePurchases: () =>
      runAction('restore', () =>
        restorePurchases().then(
          (hasSubscription) => (hasSubscription ? 'restored' : 'nothingToRestore'),
          () => 'restoreFailed',
        ),
      ),
    openManage: () =>
      runAction('manage', () =>
        entitlement.openManage().then(
          () => null,
          () => 'manageFailed',
        ),
      ),
  };
}
