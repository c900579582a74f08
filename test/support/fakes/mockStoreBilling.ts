import { Platform } from 'react-native';

import type { FakeStoreConfig } from '../../../dev/fakeEntitlement';
import type {
  StoreOffer,
  StorePurchase,
  StorePurchaseResult,
} from '../../../modules/store-billing';

const APP_STORE_OFFERS: StoreOffer[] = [
  { productId: 'app.endpin.pro.monthly', displayPrice: '£5.99', price: 5.99 },
  { productId: 'app.endpin.pro.yearly', displayPrice: '£39.99', price: 39.99 },
];

const PLAY_STORE_OFFERS: StoreOffer[] = [
  { basePlanId: 'yearly', offerId: 'promotion', offerToken: 'promotion-token', price: 19.99 },
  { basePlanId: 'monthly', offerId: null, offerToken: 'monthly-token', price: 5.99 },
  { basePlanId: 'yearly', offerId: null, offerToken: 'yearly-token', price: 39.99 },
].map((offer) => ({ ...offer, productId: 'app.endpin.pro', displayPrice: `£${offer.price}` }));

/** The native module, with the result shapes of the platform under test. */
export function createMockStoreBilling(config: Partial<FakeStoreConfig> = {}) {
  const isIos = Platform.OS === 'ios';
  const offers = isIos ? APP_STORE_OFFERS : PLAY_STORE_OFFERS;
  const listeners = new Set<() => void>();
  const finishedTokens: string[] = [];
  const createPurchase = (isPending: boolean) => ({
    productId: offers[0].productId,
    token: 'token-1',
    isPending,
  });
  let purchases: StorePurchase[] = config.subscription === 'pro' ? [createPurchase(false)] : [];

  function mockCall<Result>(getResult: (argument: string) => Result) {
    return jest.fn(async (argument?: unknown) => {
      if (config.store === 'unavailable') {
        throw new Error('Billing is unavailable');
      }
      return getResult(String(argument));
    });
  }

  function getPurchaseResult(): StorePurchaseResult {
    if (config.purchase === 'fail') {
      throw new Error('Payment was declined');
    }
    if (config.purchase === 'cancel') {
      return { status: 'cancelled' };
    }
    if (config.purchase === 'pending' && isIos) {
      return { status: 'pending' };
    }
    if (purchases.length > 0 && !isIos) {
      return { status: 'alreadyOwned' };
    }
    purchases = [createPurchase(config.purchase === 'pending')];
    return { status: 'purchased', purchase: purchases[0] };
  }

  return {
    finishedTokens,
    listOffers: mockCall(() => offers),
    purchase: mockCall(getPurchaseResult),
    listPurchases: mockCall(() => purchases),
    listUnfinishedPurchases: mockCall(() =>
      purchases.filter(({ token }) => !finishedTokens.includes(token)),
    ),
    finishPurchase: mockCall((token) => void finishedTokens.push(token)),
    ...(isIos && { syncPurchases: mockCall(() => undefined) }),
    addListener(_: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    approvePurchase() {
      purchases = [createPurchase(false)];
      listeners.forEach((listener) => listener());
    },
  };
}
