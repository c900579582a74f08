import { type ReactElement, useState } from 'react';

import type { SubscriptionActions } from '@/hooks/entitlement/useSubscriptionActions';
import { computeYearlySavingPercent } from '@/utils/entitlement/plans';
import type { Plan, PlanId } from '@/utils/entitlement/types';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { OptionCard } from '../ui/OptionCard';
import { StoreOutcomeNotice } from './StoreOutcomeNotice';

interface PlanPickerProps {
  plans: Plan[];
  actions: SubscriptionActions;
}

const PLAN_LABELS: Record<PlanId, { title: string; period: string }> = {
  yearly: { title: 'Yearly', period: 'year' },
  monthly: { title: 'Monthly', period: 'month' },
};

export function PlanPicker({ plans, actions }: PlanPickerProps): ReactElement {
  const [selectedPlanId, setSelectedPlanId] = useState(plans[0].id);
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const savingPercent = computeYearlySavingPercent(plans);
  const isBusy = actions.runningAction !== null;
  const { period } = PLAN_LABELS[selectedPlan.id];

  return (
    <>
      {plans.map((plan) => (
        <OptionCard
          key={plan.id}
          title={PLAN_LABELS[plan.id].title}
          subtitle={
            plan.id === 'yearly' && savingPercent
              ? `Save ${savingPercent}%`
              : `Billed every ${PLAN_LABELS[plan.id].period}`
          }
          valueLabel={plan.displayPrice}
          isSelected={plan.id === selectedPlan.id}
          isDisabled={isBusy}
          onPress={() => setSelectedPlanId(plan.id)}
        />
      ))}
      <StoreOutcomeNotice outcome={actions.outcome} />
      <Button
        label={`Subscribe for ${selectedPlan.displayPrice} a ${period}`}
        isLoading={actions.runningAction === 'purchase'}
        isDisabled={isBusy}
        onPress={() => actions.purchasePlan(selectedPlan.id)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {`Renews automatically every ${period} until you cancel in your store settings, at least 24 hours before it renews.`}
      </AppText>
    </>
  );
}
