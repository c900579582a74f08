import { truncateTitle } from '@/utils/ideas/title';

import type { PartSummary } from './types';

export interface PlayablePart {
  partIndex: number;
  label: string;
}

export const CELLO_PROGRAM = 42;
/** "Cello" and "violoncello" in the main languages of printed scores, and their abbreviations. */
const CELLO_NAME = /\bcell[oi]|violonc|wioloncz|\bchelo|виолончель|チェロ|大提琴|\b(vc|vcl|vlc)\b/i;

/** General MIDI groups its 128 programs into families of eight. */
const PROGRAMS_PER_FAMILY = 8;
const PROGRAM_FAMILIES = [
  'Piano',
  'Tuned percussion',
  'Organ',
  'Guitar',
  'Bass',
  'Strings',
  'Ensemble',
  'Brass',
  'Reeds',
  'Flutes',
  'Synth lead',
  'Synth pad',
];

export function isCelloPart(part: Pick<PartSummary, 'name' | 'program'>): boolean {
  return CELLO_NAME.test(part.name) || part.program === CELLO_PROGRAM;
}

/**
 * Returns the cello part, or else the first part with notes; -1 when no part has any. Name and
 * program each count, because the first track of a MIDI file is often named after the piece.
 */
export function findDefaultPartIndex(parts: readonly PartSummary[]): number {
  const ranks = parts.map(({ name, program, pitchCount }) =>
    pitchCount === 0
      ? 0
      : 1 + Number(CELLO_NAME.test(name)) + 2 * Number(program === CELLO_PROGRAM),
  );
  const bestRank = ranks.reduce((best, rank) => Math.max(best, rank), 1);
  return ranks.indexOf(bestRank);
}

/** Lists the parts that have notes, for the part picker. */
export function listPlayableParts(parts: readonly PartSummary[]): PlayablePart[] {
  return listPartLabels(parts)
    .map((label, partIndex) => ({ partIndex, label }))
    .filter(({ partIndex }) => parts[partIndex].pitchCount > 0);
}

/** Parts that share a name are numbered. */
function listPartLabels(parts: readonly PartSummary[]): string[] {
  const names = parts.map((part) => truncateTitle(part.name) || getProgramLabel(part.program));
  const counts = new Map<string, number>();
  const ordinals = names.map((name) => {
    const ordinal = (counts.get(name) ?? 0) + 1;
    counts.set(name, ordinal);
    return ordinal;
  });
  return names.map((name, index) => (counts.get(name) === 1 ? name : `${name} ${ordinals[index]}`));
}

function getProgramLabel(program: number | null): string {
  if (program === null) {
    return 'Part';
  }
  const family = PROGRAM_FAMILIES[Math.floor(program / PROGRAMS_PER_FAMILY)] ?? 'Part';
  return program === CELLO_PROGRAM ? 'Cello' : family;
}
