import path from 'node:path';

import { computeSum } from '@/utils/math/statistics';

import { parseAbcMetadata } from '../content/abcMetadata';
import { TICKS_PER_QUARTER } from '../content/abcTypes';
import { listTimedEvents, mergeTies } from '../content/buildTimeline';
import { parseAbc } from '../content/parseAbc';
import { readScoreSources } from '../content/scoreSources';
import { findFiles, readCsv } from '../support/files';
import { printTable } from '../support/table';
import { compareMelodies, type MelodyNote } from './songbook/compareMelodies';

interface ProofreadingResult {
  noteCount: number;
  matchCount: number;
  explainedBars: number[];
  unexplainedBars: number[];
}

/** Compares each ABC source with the note list named ID.csv under `directory`. */
export function printEvaluation(directory: string): void {
  const referencePathsById = new Map(
    findFiles(directory, /\.csv$/).map((filePath) => [path.basename(filePath, '.csv'), filePath]),
  );
  const results = readScoreSources().flatMap(({ id, abc }) => {
    const referencePath = referencePathsById.get(id);
    return referencePath ? { id, ...proofreadSource(abc, readReference(referencePath)) } : [];
  });
  if (results.length === 0) return;

  printTable(
    'Songbook pieces against their references',
    results.map((result) => ({
      Piece: result.id,
      Notes: result.noteCount,
      Matching: result.matchCount,
      'Explained bars': result.explainedBars.join(' '),
      'Unexplained bars': result.unexplainedBars.join(' '),
    })),
  );
  printTotals(results);
}

function printTotals(results: readonly ProofreadingResult[]): void {
  const acceptedResults = results.filter((result) => result.unexplainedBars.length === 0);
  const identicalCount = acceptedResults.filter(
    (result) => result.explainedBars.length === 0,
  ).length;
  printTable('Songbook totals', [
    {
      Pieces: results.length,
      Identical: identicalCount,
      Explained: acceptedResults.length - identicalCount,
      Unexplained: results.length - acceptedResults.length,
      Notes: computeSum(results.map((result) => result.noteCount)),
      Matching: computeSum(results.map((result) => result.matchCount)),
    },
  ]);
}

function proofreadSource(abc: string, reference: readonly MelodyNote[]): ProofreadingResult {
  const notes = listWrittenNotes(abc);
  const { matchCount, differingIndices } = compareMelodies(notes, reference);
  const differingBars = [...new Set(differingIndices.map((index) => notes[index].barNumber))];
  const declaredBars = parseAbcMetadata(abc).difference.flatMap((difference) =>
    difference.split(':')[0].split(' ').map(Number),
  );
  return {
    noteCount: notes.length,
    matchCount,
    explainedBars: differingBars.filter((bar) => declaredBars.includes(bar)),
    unexplainedBars: differingBars.filter((bar) => !declaredBars.includes(bar)),
  };
}

/** Repeats are not written out, so first and second endings follow each other. */
function listWrittenNotes(abc: string): (MelodyNote & { barNumber: number })[] {
  return mergeTies(listTimedEvents(parseAbc(abc).bars)).flatMap(
    ({ note, startTicks, durationTicks, bar }) =>
      note
        ? {
            midi: note.midi,
            startBeat: startTicks / TICKS_PER_QUARTER,
            durationBeats: durationTicks / TICKS_PER_QUARTER,
            barNumber: bar.number,
          }
        : [],
  );
}

/** The rows of a chord share their start and run from the highest note, which is the one kept. */
function readReference(filePath: string): MelodyNote[] {
  return readCsv(filePath)
    .map((row) => ({
      midi: Number(row.midi),
      startBeat: Number(row.start_quarters),
      durationBeats: Number(row.duration_quarters),
    }))
    .filter((note, index, notes) => note.startBeat !== notes[index - 1]?.startBeat);
}
