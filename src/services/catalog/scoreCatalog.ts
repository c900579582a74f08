import type { Score } from '@/utils/music/types';
import type { ScoreEntry } from '@/utils/songbook/scoreEntry';

import { requirePackedScore, requireScoreEntries } from '../../../content/generated/scores';
import { unpackScore } from './packedScore';

const loadedScoresById = new Map<string, Score>();

/** Lists the repertoire and harmony charts, easiest first. */
export function listSongbookEntries(): ScoreEntry[] {
  return requireScoreEntries().filter((entry) => entry.kind !== 'exercise');
}

/** Finds a bundled piece, chart or exercise without loading its notes. */
export function findScoreEntry(id: string): ScoreEntry | null {
  return requireScoreEntries().find((entry) => entry.id === id) ?? null;
}

/** Evaluates the score's module on first use; later calls return the same object. */
export function loadBundledScore(id: string): Score | null {
  const packedScore = requirePackedScore(id);
  if (!packedScore) return null;
  const score = loadedScoresById.get(id) ?? unpackScore(packedScore);
  loadedScoresById.set(id, score);
  return score;
}
