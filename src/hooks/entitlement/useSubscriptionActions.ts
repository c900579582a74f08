import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { PlanId } from '@/utils/entitlement/types';

import { useExclusiveAction } from '../async/useExclusiveAction';

type SubscriptionActionName = 'purchase' | 'restore' | 'manage';

export type SubscriptionOutcome =
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'manageFailed';

export interface SubscriptionActions {
  runningAction: SubscriptionActionName | null;
  outcome: SubscriptionOutcome | null;
  purchasePlan(planId: PlanId): void;
  restorePurchases(): void;
  openManage(): void;
}

/** These no longer hold once Pro is active, as after the approval of a pending purchase. */
const FREE_TIER_OUTCOMES: readonly (SubscriptionOutcome | null)[] = [
  'pending',
  'cancelled',
  'purchaseFailed',
  'nothingToRestore',
];

export function useSubscriptionActions(): SubscriptionActions {
  const { entitlement } = useServices();
  const { isPro, purchasePlan, restorePurchases } = useAppStore('entitlement', (state) => state);
  const { runningAction, outcome, runAction } = useExclusiveAction<
    SubscriptionActionName,
    SubscriptionOutcome
  >();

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
