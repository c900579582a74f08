import path from 'node:path';

import { groupBy } from '@/utils/math/groupBy';

import { findFiles, readJson } from '../support/files';
import { printTable, type TableRow } from '../support/table';
import { listIdeaFailures } from './import/checkIdeas';
import { compareParts, type ExpectedPart, type PartComparison } from './import/compareNotes';

interface ExpectedFiles {
  files?: Record<string, { parts?: ExpectedPart[]; oracle_error?: string }>;
}

interface FileResult {
  source: string;
  fileName: string;
  comparisons: PartComparison[];
  ideaFailures: string[];
}

/** Evaluates the score files that each expected.json under `directory` lists. */
export async function printEvaluation(directory: string): Promise<void> {
  const results: FileResult[] = [];
  for (const expectedPath of findFiles(directory, /^expected\.json$/)) {
    results.push(...(await evaluateSource(expectedPath)));
  }
  if (results.length === 0) return;

  const resultsBySource = groupBy(results, (result) => result.source);
  printTable('Import', [
    ...Array.from(resultsBySource, ([source, group]) => summarizeResults(source, group)),
    summarizeResults('All', results),
  ]);
  printTable('Import differences', results.flatMap(listDifferences));
}

async function evaluateSource(expectedPath: string): Promise<FileResult[]> {
  const { files = {} } = readJson<ExpectedFiles>(expectedPath);
  const sourceDirectory = path.dirname(expectedPath);
  const results: FileResult[] = [];
  for (const [fileName, { parts = [], oracle_error: oracleError }] of Object.entries(files)) {
    const hasPitchedNotes = parts.some((part) => part.note_count > 0 && !part.is_drum);
    if (!hasPitchedNotes && oracleError === undefined) continue;
    const filePath = path.join(sourceDirectory, fileName);
    results.push({
      source: path.basename(sourceDirectory),
      fileName,
      comparisons: await compareParts(filePath, parts),
      ideaFailures: await listIdeaFailures(filePath),
    });
  }
  return results;
}

function summarizeResults(source: string, results: readonly FileResult[]): TableRow {
  const comparisons = results.flatMap((result) => result.comparisons);
  const listMatches = (hasExpectedNotes: boolean): boolean[] =>
    comparisons
      .filter((part) => part.hasExpectedNotes === hasExpectedNotes)
      .map((part) => part.isMatch);
  return {
    Source: source,
    'Files that import, validate and engrave': formatPassCount(
      results.map((result) => result.ideaFailures.length === 0),
    ),
    'Parts with the expected notes': formatPassCount(listMatches(true)),
    'Other parts with the expected count': formatPassCount(listMatches(false)),
  };
}

function formatPassCount(outcomes: readonly boolean[]): string {
  return `${outcomes.filter(Boolean).length} of ${outcomes.length}`;
}

function listDifferences({ fileName, comparisons, ideaFailures }: FileResult): TableRow[] {
  const mismatches = comparisons
    .filter((part) => !part.isMatch)
    .map((part) => `notes of "${part.name}" differ`);
  return [...mismatches, ...ideaFailures].map((message) => ({
    File: fileName,
    Difference: message,
  }));
}
