import { useAppStore } from '@/context/ServicesProvider';
import { getRemainingImportCount } from '@/utils/entitlement/accessPolicy';
import { getCurrentImportCount } from '@/utils/entitlement/importCount';

import { useCurrentDate } from './useCurrentDate';

export interface ImportQuota {
  /** Null when imports are unlimited. */
  remainingImportCount: number | null;
  canImport: boolean;
}

export function useIsPro(): boolean {
  return useAppStore('entitlement', (state) => state.isPro);
}

export function useImportQuota(): ImportQuota {
  const importCount = useAppStore('ideas', (state) => state.importCount);
  const monthlyImportCount = getCurrentImportCount(importCount, useCurrentDate()).count;
  const remainingImportCount = getRemainingImportCount(monthlyImportCount, useIsPro());
  return { remainingImportCount, canImport: remainingImportCount !== 0 };
}
