import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { findScore } from '@/services/catalog/findScore';
import type { Score } from '@/utils/music/types';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** The value is null when no score has `scoreId`. */
export function useScore(scoreId: string): AsyncValue<Score | null> {
  const { repositories } = useServices();
  return useAsyncValue(
    useCallback(() => findScore(repositories, scoreId), [repositories, scoreId]),
  );
}
