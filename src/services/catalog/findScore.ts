import type { Score } from '@/utils/music/types';

import type { Repositories } from '../storage/repositories';
import { loadBundledScore } from './scoreCatalog';

/** Finds a bundled score, an idea or the current drill. Resolves to null when none has `scoreId`. */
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
