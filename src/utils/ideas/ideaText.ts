import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { FREE_MONTHLY_IMPORT_LIMIT } from '../entitlement/accessPolicy';
import { formatCount } from '../text/formatCount';
import type { IdeaSummary } from './types';

const SOURCE_LABELS: Readonly<Record<IdeaSummary['source'], string>> = {
  file: 'Imported',
  hum: 'Hummed',
};

/** `remainingImportCount` is null when imports are unlimited. */
export function formatImportQuota(remainingImportCount: number | null): string {
  return remainingImportCount === null
    ? 'Unlimited with Pro'
    : `${remainingImportCount} of ${FREE_MONTHLY_IMPORT_LIMIT} left this month`;
}

/** Returns "Imported 8 Jan · 42 notes", with the year when it is not that of `now`. */
export function describeIdea(idea: IdeaSummary, now: Date): string {
  const createdAt = new Date(idea.createdAt);
  const date = format(createdAt, isSameYear(createdAt, now) ? 'd MMM' : 'd MMM yyyy');
  return `${SOURCE_LABELS[idea.source]} ${date} · ${formatCount(idea.noteCount, 'note')}`;
}
