import { useCallback } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { RecordList } from '@/services/storage/recordStore';
import type { IdeaSummary } from '@/utils/ideas/types';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** Lists the saved ideas, newest first, and reloads after each change to them. */
export function useIdeas(): AsyncValue<RecordList<IdeaSummary>> {
  const { repositories } = useServices();
  const revision = useAppStore('ideas', (state) => state.revision);
  return useAsyncValue(
    useCallback(() => repositories.ideas.listIdeas(), [repositories]),
    revision,
  );
}
