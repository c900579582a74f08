import type { Score } from '../music/types';

export interface Idea {
  scoreId: string;
  source: 'file' | 'hum';
  originalFileName: string | null;
  /** YYYY-MM. */
  importMonth: string;
  /** 1 for the first idea saved in `importMonth`; deleting an idea does not renumber the others. */
  importOrdinal: number;
  /** ISO 8601 timestamp. */
  updatedAt: string;
}

export interface IdeaWithScore extends Idea {
  score: Score;
}

/** What a list needs, without the notes. */
export interface IdeaSummary extends Idea, Pick<Score, 'title' | 'keySig' | 'clef' | 'createdAt'> {
  noteCount: number;
}
