import { truncateTitle } from '@/utils/ideas/title';

import type { PartSummary } from './types';

export interface PlayablePart {
  partIndex: number;
  label: string;
}

export const CELLO_PROGRAM = 42;
/** Stems of "cello" and "violoncello" in the main languages of printed scores. */
const CELLO_STEM =
  /\b(v?cell[oi]|c?sello|chelo|gordonka)|violonc|wioloncz|viyolonsel|олончел|τσελο|チェロ|첼로|大提琴/;
const CELLO_ABBREVIATION = /\b(v ?c|vcl|vcll?o|vlc|vlnc)\b/;

const STRING_LABELS: ReadonlyMap<number, string> = new Map([
  [40, 'Violin'],
  [41, 'Viola'],
  [CELLO_PROGRAM, 'Cello'],
  [43, 'Double bass'],
]);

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

/** Ignores case, accents, digits and punctuation, and splits a name such as "SoloCello". */
export function isCelloName(name: string): boolean {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[\d_.\s-]+/g, ' ');
  return CELLO_STEM.test(words) || CELLO_ABBREVIATION.test(words);
}

export function isCelloPart(part: Pick<PartSummary, 'name' | 'program'>): boolean {
  return isCelloName(part.name) || part.program === CELLO_PROGRAM;
}

/** Returns the cello part, or else the first part with notes; -1 when no part has any. */
export function findDefaultPartIndex(parts: readonly PartSummary[]): number {
  const findIndex = (isMatch: (part: PartSummary) => boolean): number =>
    parts.findIndex((part) => part.pitchCount > 0 && isMatch(part));
  const indexByBoth = findIndex(
    ({ name, program }) => isCelloName(name) && program === CELLO_PROGRAM,
  );
  const indexByName = findIndex(({ name }) => isCelloName(name));
  const indexByProgram = findIndex(({ program }) => program === CELLO_PROGRAM);
  // The first track of a MIDI file may be named after the piece, as in "Cello Sonata".
  const candidateIndices = isCelloName(parts[0]?.name ?? '')
    ? [indexByBoth, indexByProgram, indexByName]
    : [indexByBoth, indexByName, indexByProgram];
  return candidateIndices.find((index) => index !== -1) ?? findIndex(() => true);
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
  return STRING_LABELS.get(program) ?? family;
}
