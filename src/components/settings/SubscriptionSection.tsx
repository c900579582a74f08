import { useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { useSubscriptionActions } from '@/hooks/entitlement/useSubscriptionActions';

import { StoreOutcomeNotice } from '../paywall/StoreOutcomeNotice';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { ActionRow } from './ActionRow';

export function SubscriptionSection(): ReactElement {
  const router = useRouter();
  const isPro = useIsPro();
  const { runningAction, outcome, restorePurchases, openManage } = useSubscriptionActions();

  return (
    <ListSection title="Subscription" notice={<StoreOutcomeNotice outcome={outcome} />}>
      {isPro ? (
        <ActionRow
          title="Manage subscription"
          subtitle="Endpin Pro is active."
          icon={ExternalLink}
          isRunning={runningAction === 'manage'}
          onPress={openManage}
        />
      ) : (
        <ListRow
          title="Get Endpin Pro"
          subtitle="Every lesson and piece, and more."
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <Divider />
      <ActionRow
        title="Restore purchases"
        icon={RotateCcw}
        isRunning={runningAction === 'restore'}
        onPress={restorePurchases}
      />
    </ListSection>
  );
}
