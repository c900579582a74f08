import { useCallback } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { SessionPage } from '@/services/storage/sessionRepository';
import { getReportStartTimestamp } from '@/utils/progress/progressReport';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/**
 * Loads the practice sessions of the report that ends on `lastDate` (YYYY-MM-DD), leaving out those
 * from the ISO 8601 timestamp `startedBefore` onward.
 */
export function useRecentSessions(
  lastDate: string,
  startedBefore?: string,
): AsyncValue<SessionPage> {
  const { repositories } = useServices();
  const activity = useAppStore('sessions', (state) => state.activity);
  const loadSessions = useCallback(() => {
    const startedSince = getReportStartTimestamp(lastDate);
    return repositories.sessions.listSessions({
      limit: Infinity,
      startedSince,
      startedBefore,
    });
  }, [repositories, lastDate, startedBefore]);
  return useAsyncValue(loadSessions, activity);
}
