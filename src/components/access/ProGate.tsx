import { type ReactNode, useState } from 'react';

import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';
import type { Tier } from '@/utils/music/types';

import { PaywallRedirect } from './PaywallRedirect';
import { ProEndedScreen } from './ProEndedScreen';

interface ProGateProps {
  tier: Tier;
  children: ReactNode;
}

/** Enforces the Pro lock at the route, so that a deep link cannot pass it. */
export function ProGate({ tier, children }: ProGateProps): ReactNode {
  const isPro = useIsPro();
  const [wasProOnEntry] = useState(isPro);
  if (canOpenTier(tier, isPro)) {
    return children;
  }
  // A redirect on expiry would turn every Pro screen in the stack into another Paywall to close.
  return wasProOnEntry ? <ProEndedScreen /> : <PaywallRedirect />;
}
