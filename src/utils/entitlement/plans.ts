import { monthsInYear } from 'date-fns/constants';

import type { Plan } from './types';

/** Rounds down, so that the saving is never overstated. Returns null when there is none. */
export function computeYearlySavingPercent(plans: readonly Plan[]): number | null {
  const yearly = plans.find((plan) => plan.id === 'yearly');
  const monthly = plans.find((plan) => plan.id === 'monthly');
  if (!yearly || !monthly) {
    return null;
  }
  const percent = Math.floor(100 * (1 - yearly.price / (monthsInYear * monthly.price)));
  return percent > 0 ? percent : null;
}
