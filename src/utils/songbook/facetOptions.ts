import { formatKeyName, KEY_SIGS } from '../music/keys';
import {
  filterEntries,
  getFacetValue,
  type Facet,
  type IndexedEntry,
  type SongbookFilter,
} from './filterEntries';
import type { ScoreEntry } from './scoreEntry';

export interface FacetOption {
  /** Undefined for the option that clears the facet. */
  value: string | undefined;
  label: string;
  /** Results that choosing this option gives, with the query and the other facets unchanged. */
  resultCount: number;
}

export const FACET_LABELS: Readonly<Record<Facet, string>> = {
  clef: 'Clef',
  level: 'Level',
  key: 'Key',
  kind: 'Kind',
};

/** Each facet's values in display order. */
const VALUE_LABELS: Readonly<Record<Facet, Record<string, string>>> = {
  clef: { bass: 'Bass clef', tenor: 'Tenor clef' },
  level: { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' },
  key: Object.fromEntries(KEY_SIGS.map((keySig) => [keySig, formatKeyName(keySig)])),
  kind: { repertoire: 'Piece', harmonyChart: 'Harmony chart' },
};

export function formatFacetValue(facet: Facet, value: string | undefined): string {
  return value === undefined ? `Any ${facet}` : VALUE_LABELS[facet][value];
}

/** Lists "Any", then each value of `facet` that occurs in `index`. */
export function listFacetOptions(
  index: readonly IndexedEntry[],
  { query, selection }: SongbookFilter,
  facet: Facet,
): FacetOption[] {
  const candidates = filterEntries(index, {
    query,
    selection: { ...selection, [facet]: undefined },
  });
  const existingValues = new Set(index.map((entry) => getFacetValue(entry, facet)));
  const values = Object.keys(VALUE_LABELS[facet]).filter((value) => existingValues.has(value));
  return [undefined, ...values].map((value) => ({
    value,
    label: formatFacetValue(facet, value),
    resultCount: candidates.filter(
      (entry) => value === undefined || getFacetValue(entry, facet) === value,
    ).length,
  }));
}

/** Returns, for example, "Fauré", "Advanced" and "Tenor clef". */
export function listEntryDetails(entry: ScoreEntry): string[] {
  const formatFacet = (facet: Facet): string =>
    formatFacetValue(facet, getFacetValue(entry, facet));
  if (entry.kind === 'harmonyChart') return [formatFacet('kind'), formatFacet('level')];
  const surname = entry.composer?.split(' ').slice(-1) ?? [];
  return [...surname, formatFacet('level'), formatFacet('clef')];
}
