import type { Idea } from '../ideas/types';
import { formatLocalMonth } from '../time/localDate';

export interface ImportCount {
  /** YYYY-MM. */
  month: string;
  count: number;
}

/** A stored count from a later month stays current, so setting the clock back does not restart it. */
export function getCurrentImportCount(storedCount: ImportCount | null, now: Date): ImportCount {
  const month = formatLocalMonth(now);
  return storedCount && storedCount.month >= month ? storedCount : { month, count: 0 };
}

/** Returns the imports of the current month that `ideas` give evidence of. */
export function inferImportCount(
  ideas: readonly Pick<Idea, 'importMonth' | 'importOrdinal'>[],
  now: Date,
): ImportCount {
  const month = formatLocalMonth(now);
  const monthIdeas = ideas.filter((idea) => idea.importMonth === month);
  return { month, count: Math.max(0, ...monthIdeas.map((idea) => idea.importOrdinal)) };
}

export function mergeImportCounts(local: ImportCount, restored: ImportCount): ImportCount {
  if (local.month !== restored.month) {
    return local.month > restored.month ? local : restored;
  }
  return local.count > restored.count ? local : restored;
}
