import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { loadBundledScore } from '@/services/catalog/scoreCatalog';
import type { Repositories } from '@/services/storage/repositories';
import type { Score } from '@/utils/music/types';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** Loads a bundled score, an idea or the current drill. The value is null when none has `scoreId`. */
export function useScore(scoreId: string): AsyncValue<Score | null> {
  const { repositories } = useServices();
  return useAsyncValue(
    useCallback(() => findScore(repositories, scoreId), [repositories, scoreId]),
  );
}

export async function findScore(
  repositories: Repositories,
  scoreId: string,
): Promise<Score | null> {
  const score =
    loadBundledScore(scoreId) ??
    (await repositories.ideas.getIdea(scoreId))?.score ??
    (await repositories.drill.load());
  return score?.id === scoreId ? score : null;
}
