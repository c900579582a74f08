import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import type { SubscriptionOutcome } from '@/hooks/entitlement/useSubscriptionActions';

import { Notice, type NoticeProps } from '../ui/Notice';

const NOTICES: Record<SubscriptionOutcome, NoticeProps> = {
  pending: {
    tone: 'status',
    icon: Hourglass,
    message:
      'Your purchase is waiting for approval or payment. Pro unlocks as soon as the store confirms it.',
  },
  cancelled: { tone: 'status', message: 'Purchase cancelled. You haven’t been charged.' },
  purchaseFailed: {
    tone: 'error',
    message:
      'The purchase didn’t go through. Check your connection and payment method, then try again.',
  },
  restored: { tone: 'status', icon: CircleCheck, message: 'Your Pro subscription is restored.' },
  nothingToRestore: {
    tone: 'status',
    message:
      'Nothing to restore. Check that this phone uses the store account you subscribed with.',
  },
  restoreFailed: {
    tone: 'error',
    message:
      'Couldn’t check your purchases, so nothing has changed. Check your connection and try again.',
  },
  manageFailed: {
    tone: 'error',
    message:
      'Couldn’t open the store. You’ll find your subscriptions under your account in the store’s own app.',
  },
};

export function StoreOutcomeNotice({
  outcome,
}: {
  outcome: SubscriptionOutcome | null;
}): ReactElement | null {
  return outcome && <Notice {...NOTICES[outcome]} />;
}
