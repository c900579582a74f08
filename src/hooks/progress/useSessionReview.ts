import { useCallback } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import { findScore } from '@/services/catalog/findScore';
import { createSessionReview, type SessionReview } from '@/utils/summary/sessionReview';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** Loads a practice session with its score. The value is null for a missing or unreadable one. */
export function useSessionReview(sessionId: string): AsyncValue<SessionReview | null> {
  const { repositories } = useServices();
  const getSession = useAppStore('sessions', (state) => state.getSession);
  return useAsyncValue(
    useCallback(async () => {
      const session = await getSession(sessionId);
      return (
        session && createSessionReview(session, await findScore(repositories, session.scoreId))
      );
    }, [getSession, repositories, sessionId]),
  );
}
