import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { PlanId } from '@/utils/entitlement/types';

import { useExclusiveAction } from './useExclusiveAction';

type StoreActionName = 'purchase' | 'restore' | 'manage';

export type StoreOutcome =
  | 'purchased'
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

export function useStoreActions(): StoreActions {
  const { entitlement } = useServices();
  const { purchasePlan, restorePurchases } = useAppStore('entitlement', (state) => state);
  const { runningAction, outcome, runAction } = useExclusiveAction<StoreActionName, StoreOutcome>();

  return {
    runningAction,
    outcome,
    purchasePlan: (planId) =>
      runAction('purchase', () => purchasePlan(planId).catch(() => 'purchaseFailed')),
    restorePurchases: () =>
      runAction('restore', () =>
        restorePurchases().then(
          (isPro) => (isPro ? 'restored' : 'nothingToRestore'),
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
