import { Redirect, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

/** Replaces the current route with the Paywall, which returns to it after a purchase. */
export function PaywallRedirect(): ReactElement {
  const pathname = usePathname();
  return <Redirect href={{ pathname: '/paywall', params: { next: pathname } }} />;
}
