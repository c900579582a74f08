import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppStore } from '@/context/ServicesProvider';
import { createIdeaScore, type IdeaDetails } from '@/utils/arrangement/createIdeaScore';
import { yieldToEventLoop } from '@/utils/async/yieldToEventLoop';
import type { Idea } from '@/utils/ideas/types';
import type { Score } from '@/utils/music/types';

import { useMutation } from '../async/useMutation';
import { useImportQuota } from '../entitlement/useImportQuota';

export interface IdeaSaver {
  /** Stays true after a successful save, until Practice replaces the screen. */
  isSaving: boolean;
  isSaved: boolean;
  /** Set after a failed save, which creates and counts nothing. */
  errorMessage?: string;
  /** Adds fingering and bowing to a draft that is in range, stores it and opens Practice. */
  saveIdea: (draft: Score, details: IdeaDetails) => Promise<void>;
}

const SAVE_ERROR_MESSAGE =
  'Couldn’t save this idea, so it hasn’t used an import. Free some space and try again.';

export function useSaveIdea(origin: Pick<Idea, 'source' | 'originalFileName'>): IdeaSaver {
  const router = useRouter();
  const createIdea = useAppStore('ideas', (state) => state.createIdea);
  const { canImport } = useImportQuota();
  const { isRunning, hasFailed, runMutation } = useMutation();
  const [savedScoreId, setSavedScoreId] = useState<string | null>(null);
  const isSaved = savedScoreId !== null;

  // Navigating after the render lets the screen lift its DiscardGuard first.
  useEffect(() => {
    if (savedScoreId !== null) {
      router.replace(`/practice/${savedScoreId}`);
    }
  }, [router, savedScoreId]);

  async function storeIdea(draft: Score, details: IdeaDetails): Promise<void> {
    // Pro can lapse while the screen is open.
    if (!canImport) {
      router.navigate('/paywall');
      return;
    }
    // Lets the spinner appear before a long part is fingered.
    await yieldToEventLoop();
    setSavedScoreId(await createIdea({ ...origin, score: createIdeaScore(draft, details) }));
  }

  return {
    isSaving: isRunning || isSaved,
    isSaved,
    errorMessage: hasFailed ? SAVE_ERROR_MESSAGE : undefined,
    saveIdea: (draft, details) => runMutation(() => storeIdea(draft, details)),
  };
}
