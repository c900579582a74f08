import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { Plan } from '@/utils/entitlement/types';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** Loads the subscription plans, and again whenever the connection comes or goes. */
export function usePlans(): AsyncValue<Plan[]> {
  const { network } = useServices();
  const listPlans = useAppStore('entitlement', (state) => state.listPlans);
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.addChangeListener(setIsOnline), [network]);
  return useAsyncValue(listPlans, isOnline);
}
