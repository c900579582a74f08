import { registerDevMenuItems } from 'expo-dev-client';

import {
  type FakeEntitlement,
  PURCHASE_OUTCOMES,
  STORE_STATES,
  SUBSCRIPTION_STATES,
} from './fakeEntitlement';

/** A phone has no URL parameters, so Expo's dev menu configures the fake store. */
export function registerDevMenu({ configure }: FakeEntitlement): Promise<void> {
  return registerDevMenuItems([
    ...SUBSCRIPTION_STATES.map((subscription) => ({
      name: `Subscription: ${subscription}`,
      callback: () => configure({ subscription }),
    })),
    ...STORE_STATES.map((store) => ({
      name: `Store: ${store}`,
      callback: () => configure({ store }),
    })),
    ...PURCHASE_OUTCOMES.map((purchase) => ({
      name: `Purchase: ${purchase}`,
      callback: () => configure({ purchase }),
    })),
  ]);
}
