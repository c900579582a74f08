import { createStore, type StoreApi } from 'zustand';

import type { PurchaseResult } from '@/services/entitlement/types';
import type { Repositories } from '@/services/storage/repositories';
import type { Services } from '@/services/types';
import { withTimeout } from '@/utils/async/withTimeout';
import { isProActive } from '@/utils/entitlement/accessPolicy';
import type { Entitlement, Plan, PlanId } from '@/utils/entitlement/types';

import type { RunSave } from './failedSaveStore';

export const STORE_TIMEOUT_MS = 10_000;
/** Restoring can show a sign-in prompt, which takes the player some time to complete. */
const RESTORE_TIMEOUT_MS = 120_000;

/** An action that rejects leaves the state unchanged. */
export interface EntitlementState {
  entitlement: Entitlement | null;
  isPro: boolean;
  loadCachedEntitlement(): Promise<void>;
  /** Applies the cache's expiry, then asks the store. Never rejects: a failure keeps the cache. */
  refreshEntitlement(): Promise<void>;
  listPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<PurchaseResult['status']>;
  /** Resolves to whether the store account has Pro. */
  restorePurchases(): Promise<boolean>;
}

export function createEntitlementStore(
  services: Pick<Services, 'entitlement' | 'network'>,
  cache: Repositories['entitlement'],
  runSave: RunSave,
): StoreApi<EntitlementState> {
  // Checks are numbered in order, so that a slow answer cannot replace a later one.
  let latestCheckId = 0;
  let appliedCheckId = 0;
  const createCheckId = (): number => ++latestCheckId;

  /** Offline, both stores answer from a device cache, which is not a check. */
  async function assertOnline(): Promise<void> {
    if (!(await services.network.isOnline())) {
      throw new Error('The store cannot be reached: the device is offline');
    }
  }

  return createStore<EntitlementState>((set, get) => {
    function setEntitlement(entitlement: Entitlement | null): void {
      set({ entitlement, isPro: isProActive(entitlement, new Date()) });
    }

    function saveEntitlement(entitlement: Entitlement, checkId = createCheckId()): Promise<void> {
      appliedCheckId = checkId;
      setEntitlement(entitlement);
      return runSave({
        key: 'entitlement',
        subject: 'your subscription status',
        write: () => cache.save(entitlement),
      });
    }

    async function fetchEntitlement(): Promise<Entitlement> {
      await assertOnline();
      return withTimeout(services.entitlement.getEntitlement(), STORE_TIMEOUT_MS);
    }

    return {
      entitlement: null,
      isPro: false,

      async loadCachedEntitlement() {
        const entitlement = await cache.load();
        setEntitlement(entitlement && { ...entitlement, source: 'cache' });
      },

      async refreshEntitlement() {
        setEntitlement(get().entitlement);
        const checkId = createCheckId();
        const entitlement = await fetchEntitlement().catch(() => null);
        if (entitlement && checkId > appliedCheckId) {
          await saveEntitlement(entitlement, checkId);
        }
      },

      async listPlans() {
        await assertOnline();
        return withTimeout(services.entitlement.listPlans(), STORE_TIMEOUT_MS);
      },

      async purchasePlan(planId) {
        await assertOnline();
        // No timeout: the store's purchase sheet stays open for as long as the player needs.
        const result = await services.entitlement.purchase(planId);
        if (result.status === 'purchased') {
          await saveEntitlement(result.entitlement);
        }
        return result.status;
      },

      async restorePurchases() {
        await assertOnline();
        const entitlement = await withTimeout(services.entitlement.restore(), RESTORE_TIMEOUT_MS);
        await saveEntitlement(entitlement);
        return entitlement.isPro;
      },
    };
  });
}
