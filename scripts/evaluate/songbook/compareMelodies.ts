import type { Note } from '@/utils/music/types';

export type MelodyNote = Pick<Note, 'midi' | 'startBeat' | 'durationBeats'>;

export interface MelodyComparison {
  /** Notes of the edition that equal the reference in pitch, length and following rest. */
  matchCount: number;
  /** Notes of the edition that are changed, added, or followed by an omission. */
  differingIndices: number[];
}

/** Relative lengths are compared in steps of 1/960, which absorbs rounded tuplet lengths. */
const STEPS_PER_UNIT = 960;

/** Aligns two melodies by their longest common subsequence, up to transposition and note value. */
export function compareMelodies(
  edition: readonly MelodyNote[],
  reference: readonly MelodyNote[],
): MelodyComparison {
  const editionKeys = listComparisonKeys(edition);
  const referenceKeys = listComparisonKeys(reference);
  const lengths = computeSubsequenceLengths(editionKeys, referenceKeys);
  const differingIndices = new Set<number>();

  let row = 0;
  let column = 0;
  while (row < editionKeys.length || column < referenceKeys.length) {
    if (editionKeys[row] === referenceKeys[column]) {
      row += 1;
      column += 1;
    } else if (row < editionKeys.length && lengths[row + 1][column] === lengths[row][column]) {
      differingIndices.add(row);
      row += 1;
    } else {
      differingIndices.add(Math.max(row - 1, 0));
      column += 1;
    }
  }
  return { matchCount: lengths[0][0], differingIndices: [...differingIndices] };
}

/** Describes each note relative to the pitch and length of the first. */
function listComparisonKeys(notes: readonly MelodyNote[]): string[] {
  const countSteps = (beats: number): number =>
    Math.round((STEPS_PER_UNIT * beats) / notes[0].durationBeats);
  return notes.map(({ midi, startBeat, durationBeats }, index) => {
    const intervalBeats =
      index + 1 < notes.length ? notes[index + 1].startBeat - startBeat : durationBeats;
    const soundingBeats = Math.min(durationBeats, intervalBeats);
    return [midi - notes[0].midi, countSteps(soundingBeats), countSteps(intervalBeats)].join();
  });
}

/** Element [i][j] is the length of the longest common subsequence of the suffixes at i and j. */
function computeSubsequenceLengths(
  rows: readonly string[],
  columns: readonly string[],
): Uint16Array[] {
  const lengths = Array.from(
    { length: rows.length + 1 },
    () => new Uint16Array(columns.length + 1),
  );
  for (let row = rows.length - 1; row >= 0; row -= 1) {
    for (let column = columns.length - 1; column >= 0; column -= 1) {
      lengths[row][column] =
        rows[row] === columns[column]
          ? lengths[row + 1][column + 1] + 1
          : Math.max(lengths[row + 1][column], lengths[row][column + 1]);
    }
  }
  return lengths;
}
