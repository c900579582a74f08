import { useAppStore } from '@/context/ServicesProvider';
import { getRemainingImportCount } from '@/utils/entitlement/accessPolicy';
import { getCurrentImportCount } from '@/utils/entitlement/importCount';

import { useCurrentDate } from '../shell/useCurrentDate';
import { useIsPro } from './useIsPro';

export interface ImportQuota {
  /** Null when imports are unlimited. */
  remainingImportCount: number | null;
  canImport: boolean;
}

export function useImportQuota(): ImportQuota {
  const importCount = useAppStore('ideas', (state) => state.importCount);
  const monthlyImportCount = getCurrentImportCount(importCount, useCurrentDate()).count;
  const remainingImportCount = getRemainingImportCount(monthlyImportCount, useIsPro());
  return { remainingImportCount, canImport: remainingImportCount !== 0 };
}
