import type { ScoreEntry } from './scoreEntry';

export const FACETS = ['clef', 'level', 'key', 'kind'] as const;
export type Facet = (typeof FACETS)[number];

/** A facet without a value does not restrict the results. */
export type FacetSelection = Partial<Record<Facet, string>>;

export interface SongbookFilter {
  query: string;
  selection: FacetSelection;
}

export interface IndexedEntry extends ScoreEntry {
  searchText: string;
}

export const EMPTY_FILTER: SongbookFilter = { query: '', selection: {} };

/** The id adds the words that a short title omits, such as "cello suite" and "etude". */
export function createSearchIndex(entries: readonly ScoreEntry[]): IndexedEntry[] {
  return entries.map((entry) => ({
    ...entry,
    searchText: normalizeText(`${entry.title} ${entry.composer ?? ''} ${entry.id}`),
  }));
}

/** Keeps the entries that contain every word of the query and have every selected value. */
export function filterEntries(
  index: readonly IndexedEntry[],
  { query, selection }: SongbookFilter,
): IndexedEntry[] {
  const terms = normalizeText(query).split(/\s+/);
  const selectedFacets = FACETS.filter((facet) => selection[facet] !== undefined);
  return index.filter(
    (entry) =>
      terms.every((term) => entry.searchText.includes(term)) &&
      selectedFacets.every((facet) => getFacetValue(entry, facet) === selection[facet]),
  );
}

/** A score with any tenor-clef passage counts as tenor, so "bass" is safe for bass-only readers. */
export function getFacetValue(entry: ScoreEntry, facet: Facet): string | undefined {
  switch (facet) {
    case 'clef':
      return entry.clefs.includes('tenor') ? 'tenor' : 'bass';
    case 'level':
      return entry.level;
    case 'key':
      return entry.keySig;
    case 'kind':
      return entry.kind;
  }
}

/** Removes case, accents and apostrophes, and turns other punctuation into spaces. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[-–.,:()"“”]/g, ' ');
}
