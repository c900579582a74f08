import { Linking, Platform } from 'react-native';

import type { Entitlement, PlanId } from '@/utils/entitlement/types';

import type { StoreBillingModule, StoreOffer, StorePurchase } from '../../../modules/store-billing';
import { APP_STORE_CONFIG, PLAY_STORE_CONFIG, type StoreProduct } from './storeProducts';
import type { EntitlementService, PurchaseResult } from './types';

type PlanOffer = StoreOffer & { planId: PlanId };

export function createDeviceEntitlementService(billing: StoreBillingModule): EntitlementService {
  const { products, manageUrl } = Platform.OS === 'ios' ? APP_STORE_CONFIG : PLAY_STORE_CONFIG;
  const productIds = [...new Set(products.map((product) => product.productId))];

  function grantsPro(purchase: StorePurchase): boolean {
    return !purchase.isPending && productIds.includes(purchase.productId);
  }

  async function listPlanOffers(): Promise<PlanOffer[]> {
    const offers = await billing.listOffers(productIds);
    return products.flatMap((product) => {
      const offer = offers.find((candidate) => isRegularOffer(candidate, product));
      return offer ? [{ ...offer, planId: product.planId }] : [];
    });
  }

  async function finishPurchases(): Promise<void> {
    const purchases = (await billing.listUnfinishedPurchases()).filter(grantsPro);
    await Promise.all(purchases.map((purchase) => billing.finishPurchase(purchase.token)));
  }

  /** Ignores the expiry date: it is in the past during a grace period, which keeps access. */
  function grantEntitlement(purchases: StorePurchase[]): Entitlement {
    // A failure must not withhold what was paid for. Every later check tries again.
    finishPurchases().catch(() => undefined);

    const purchase = purchases.find(grantsPro);
    return {
      isPro: purchase !== undefined,
      productId: purchase?.productId ?? null,
      expiresAt: purchase?.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null,
      lastCheckedAt: new Date().toISOString(),
      source: 'store',
    };
  }

  async function getEntitlement(): Promise<Entitlement> {
    return grantEntitlement(await billing.listPurchases());
  }

  function createPurchaseResult(purchases: StorePurchase[]): PurchaseResult {
    const entitlement = grantEntitlement(purchases);
    if (entitlement.isPro) {
      return { status: 'purchased', entitlement };
    }
    if (purchases.some((purchase) => purchase.isPending)) {
      return { status: 'pending' };
    }
    throw new Error(
      `The store reported a purchase, but none of ${productIds.join(', ')} is active`,
    );
  }

  return {
    getEntitlement,

    async listPlans() {
      const offers = await listPlanOffers();
      if (offers.length === 0) {
        throw new Error(`The store offers none of ${productIds.join(', ')}`);
      }
      return offers.map(({ planId, displayPrice, price }) => ({ id: planId, displayPrice, price }));
    },

    async purchase(planId) {
      const offer = (await listPlanOffers()).find((candidate) => candidate.planId === planId);
      if (!offer) {
        throw new Error(`The store has no offer for planId "${planId}"`);
      }
      const result = await billing.purchase(offer.productId, offer.offerToken ?? null);
      switch (result.status) {
        case 'purchased':
          return createPurchaseResult([result.purchase]);
        case 'alreadyOwned':
          return createPurchaseResult(await billing.listPurchases());
        default:
          return { status: result.status };
      }
    },

    async restore() {
      await billing.syncPurchases?.();
      return getEntitlement();
    },

    openManage: () => Linking.openURL(manageUrl),

    addChangeListener(listener) {
      const subscription = billing.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

function isRegularOffer(offer: StoreOffer, product: StoreProduct): boolean {
  return (
    offer.productId === product.productId &&
    (offer.basePlanId ?? null) === product.basePlanId &&
    !offer.offerId
  );
}
