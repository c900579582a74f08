import { type ReactNode, useState } from 'react';

import { useImportQuota } from '@/hooks/entitlement/useImportQuota';

import { PaywallRedirect } from './PaywallRedirect';

/** Enforces the monthly import limit on entry, so that saving the last free import does not redirect. */
export function ImportGate({ children }: { children: ReactNode }): ReactNode {
  const { canImport } = useImportQuota();
  const [couldImportOnEntry] = useState(canImport);
  return couldImportOnEntry ? children : <PaywallRedirect />;
}
