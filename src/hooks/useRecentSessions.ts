import { useCallback } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { PracticeSession } from '@/utils/assessment/types';
import { getReportStartTimestamp } from '@/utils/progress/progressReport';

import { type AsyncValue, useAsyncValue } from './useAsyncValue';

/**
 * Loads the practice sessions of the report that ends on `lastDate` (YYYY-MM-DD), leaving out those
 * from the ISO 8601 timestamp `startedBefore` onward.
 */
export function useRecentSessions(
  lastDate: string,
  startedBefore?: string,
): AsyncValue<PracticeSession[]> {
  const { repositories } = useServices();
  const activity = useAppStore('sessions', (state) => state.activity);
  const loadSessions = useCallback(async () => {
    const startedSince = getReportStartTimestamp(lastDate);
    const page = await repositories.sessions.listSessions({
      limit: Infinity,
      startedSince,
      startedBefore,
    });
    return page.sessions;
  }, [repositories, lastDate, startedBefore]);
  return useAsyncValue(loadSessions, activity);
}
