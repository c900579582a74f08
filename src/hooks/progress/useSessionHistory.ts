import { useCallback, useState } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { SessionPage } from '@/services/storage/sessionRepository';
import type { PracticeSession } from '@/utils/assessment/types';
import { computeSum } from '@/utils/math/statistics';

import { useAsyncValue } from '../async/useAsyncValue';

export interface SessionHistory {
  /** Newest first. */
  sessions: PracticeSession[];
  unreadableCount: number;
  hasNextPage: boolean;
  /** Describes the most recently requested page. */
  status: 'loading' | 'loaded' | 'failed';
  loadNextPage: () => void;
  /** Starts again from the first page. */
  retry: () => void;
}

/** Pages from the first onward; discarded when a saved session replaces the first page. */
interface PageList {
  pages: SessionPage[];
  status: SessionHistory['status'];
}

const PAGE_SIZE = 20;

export function useSessionHistory(): SessionHistory {
  const { repositories } = useServices();
  const activity = useAppStore('sessions', (state) => state.activity);
  const loadPage = useCallback(
    (offset = 0) => repositories.sessions.listSessions({ limit: PAGE_SIZE, offset }),
    [repositories],
  );
  const firstPage = useAsyncValue(loadPage, activity);
  const [pageList, setPageList] = useState<PageList | null>(null);

  const firstPages = firstPage.status === 'loaded' ? [firstPage.value] : [];
  const isPageListCurrent = pageList !== null && pageList.pages[0] === firstPages[0];
  const { pages, status } = isPageListCurrent
    ? pageList
    : { pages: firstPages, status: firstPage.status };
  const nextOffset = pages[pages.length - 1]?.nextOffset ?? null;

  function loadNextPage(): void {
    if (nextOffset !== null && status !== 'loading') {
      setPageList({ pages, status: 'loading' });
      loadPage(nextOffset).then(
        (page) => setPageList({ pages: [...pages, page], status: 'loaded' }),
        () => setPageList({ pages, status: 'failed' }),
      );
    }
  }

  return {
    sessions: pages.flatMap((page) => page.sessions),
    unreadableCount: computeSum(pages.map((page) => page.unreadableCount)),
    hasNextPage: nextOffset !== null,
    status,
    loadNextPage,
    retry: firstPage.retry,
  };
}
