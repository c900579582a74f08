import type { ReactNode } from 'react';

import { useIsPro } from '@/hooks/useAccess';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';
import type { Tier } from '@/utils/music/types';

import { PaywallRedirect } from './PaywallRedirect';

interface ProGateProps {
  tier: Tier;
  children: ReactNode;
}

/** Enforces the Pro lock at the route, so that a deep link cannot pass it. */
export function ProGate({ tier, children }: ProGateProps): ReactNode {
  const isPro = useIsPro();
  return canOpenTier(tier, isPro) ? children : <PaywallRedirect />;
}
