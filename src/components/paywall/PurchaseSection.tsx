import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlans } from '@/hooks/entitlement/usePlans';
import type { SubscriptionActions } from '@/hooks/entitlement/useSubscriptionActions';
import { TimeoutError } from '@/utils/async/withTimeout';

import { Button } from '../ui/Button';
import { LoadingState, StateMessage } from '../ui/StateMessage';
import { PlanPicker } from './PlanPicker';
import { StoreOutcomeNotice } from './StoreOutcomeNotice';

/** Reserved while prices load, so that the benefits above do not move when they arrive. */
const PLAN_PICKER_HEIGHT = 258;

export function PurchaseSection({ actions }: { actions: SubscriptionActions }): ReactElement {
  const plans = usePlans();

  if (plans.status === 'loaded') {
    return <PlanPicker plans={plans.value} actions={actions} />;
  }
  return (
    <>
      {plans.status === 'loading' ? (
        <View style={{ minHeight: PLAN_PICKER_HEIGHT }}>
          <LoadingState label="Loading prices" />
        </View>
      ) : (
        <StateMessage
          icon={CloudOff}
          title="Store unavailable"
          message={
            plans.error instanceof TimeoutError
              ? 'The store took too long to answer. Everything free still works.'
              : 'Check your connection. Everything free still works offline.'
          }
        >
          <Button label="Try again" onPress={plans.retry} />
        </StateMessage>
      )}
      <StoreOutcomeNotice outcome={actions.outcome} />
    </>
  );
}
