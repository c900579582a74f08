import { useMemo } from 'react';

import { listSongbookEntries } from '@/services/catalog/scoreCatalog';
import { canOpenTier } from '@/utils/entitlement/accessPolicy';
import { createSearchIndex, type IndexedEntry } from '@/utils/songbook/filterEntries';

import { useIsPro } from '../entitlement/useIsPro';

/** Returns the searchable songbook: what the player can open, then what is locked. */
export function useSongbookIndex(): IndexedEntry[] {
  const isPro = useIsPro();
  return useMemo(() => {
    const entries = listSongbookEntries();
    return createSearchIndex([
      ...entries.filter((entry) => canOpenTier(entry.tier, isPro)),
      ...entries.filter((entry) => !canOpenTier(entry.tier, isPro)),
    ]);
  }, [isPro]);
}
