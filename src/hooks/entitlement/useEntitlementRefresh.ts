import { useEffect } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';

import { useForegroundEffect } from '../shell/useForegroundEffect';

/** Checks the entitlement on launch, foreground and reconnect, and when the store reports a change. */
export function useEntitlementRefresh(): void {
  const { entitlement, network } = useServices();
  const refreshEntitlement = useAppStore('entitlement', (state) => state.refreshEntitlement);

  useEffect(() => {
    void refreshEntitlement();
  }, [refreshEntitlement]);
  useEffect(
    () => entitlement.addChangeListener(refreshEntitlement),
    [entitlement, refreshEntitlement],
  );
  useEffect(() => network.addChangeListener(refreshEntitlement), [network, refreshEntitlement]);
  useForegroundEffect(refreshEntitlement);
}
