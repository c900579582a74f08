import { Redirect, useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import type { ReactElement } from 'react';

/** Replaces the current route with the Paywall, which returns to it after a purchase. */
export function PaywallRedirect(): ReactElement {
  return <Redirect href={{ pathname: '/paywall', params: { next: useCurrentUrl() } }} />;
}

function useCurrentUrl(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  // The router lists dynamic segments among the parameters, but `pathname` already holds them.
  const queryEntries = Object.entries(useLocalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  return queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}
