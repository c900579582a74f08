import { millisecondsInDay } from 'date-fns/constants';

import type { Idea } from '../ideas/types';
import type { Tier } from '../music/types';
import type { Entitlement } from './types';

export const FREE_MONTHLY_IMPORT_LIMIT = 3;

const CACHE_TTL_MS = 7 * millisecondsInDay;
/** A check further in the future than this means that the clock was set back. */
const MAX_CLOCK_SKEW_MS = millisecondsInDay;

/** Ignores `expiresAt`, because the subscription may have renewed since the last check. */
export function isProActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) {
    return false;
  }
  const ageMs = now.getTime() - Date.parse(entitlement.lastCheckedAt);
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= CACHE_TTL_MS;
}

export function canOpenTier(tier: Tier, isPro: boolean): boolean {
  return isPro || tier === 'free';
}

/** Returns null when imports are unlimited. */
export function getRemainingImportCount(monthlyImportCount: number, isPro: boolean): number | null {
  return isPro ? null : Math.max(0, FREE_MONTHLY_IMPORT_LIMIT - monthlyImportCount);
}

export function canEditIdea(idea: Pick<Idea, 'importOrdinal'>, isPro: boolean): boolean {
  return isPro || idea.importOrdinal <= FREE_MONTHLY_IMPORT_LIMIT;
}
