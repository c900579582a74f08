import { useCallback } from 'react';

import { useAppStore, useServices } from '@/context/ServicesProvider';
import { findScoreEntry } from '@/services/catalog/scoreCatalog';
import type { LastSong } from '@/utils/history/activity';
import type { Tier } from '@/utils/music/types';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

export interface PlayableLastSong extends LastSong {
  tier: Tier;
}

/** Gives the last song under its current title; null before the first song or after its deletion. */
export function useLastSong(): AsyncValue<PlayableLastSong | null> {
  const { repositories } = useServices();
  const lastSong = useAppStore('sessions', (state) => state.activity.lastSong);
  const ideaRevision = useAppStore('ideas', (state) => state.revision);

  const loadLastSong = useCallback(async () => {
    if (!lastSong) {
      return null;
    }
    const score =
      findScoreEntry(lastSong.scoreId) ??
      (await repositories.ideas.getIdea(lastSong.scoreId))?.score;
    return score ? { ...lastSong, scoreTitle: score.title, tier: score.tier } : null;
  }, [lastSong, repositories]);

  return useAsyncValue(loadLastSong, ideaRevision);
}
