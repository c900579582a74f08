import type { Clef, Score } from '../music/types';

/** What a list needs to know about a score, without its notes. */
export interface ScoreEntry extends Pick<
  Score,
  'id' | 'title' | 'kind' | 'keySig' | 'tier' | 'composer' | 'level'
> {
  /** Every clef that the score uses, in order of appearance. */
  clefs: Clef[];
}

export function createScoreEntry(score: Score): ScoreEntry {
  const { id, title, kind, keySig, tier, composer, level } = score;
  const clefs = score.clef === 'mixed' ? score.clefChanges.map(({ clef }) => clef) : [score.clef];
  return { id, title, kind, keySig, tier, composer, level, clefs: [...new Set(clefs)] };
}
