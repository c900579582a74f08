import { readFileSync } from 'node:fs';

import { describeImportProblem } from '@/services/import/importProblem';
import { findDefaultPartIndex } from '@/services/import/parts';
import { catchImportProblem, openScoreFile } from '@/services/import/scoreFile';
import type { ScoreFile } from '@/services/import/types';
import { listPartNotes } from '@/utils/arrangement/partNotes';
import { createCooperativeTask } from '@/utils/async/cooperativeTask';
import type { Note } from '@/utils/music/types';

export interface AnalyzedPart {
  name: string;
  notes: Pick<Note, 'midi' | 'startBeat' | 'durationBeats'>[];
  /** Why the part cannot be read. It fails the whole file only for the default part. */
  error?: string;
}

export type ImportAnalysis =
  { parts: AnalyzedPart[]; defaultPartIndex: number } | { error: string };

export async function analyzeFile(filePath: string): Promise<ImportAnalysis> {
  const result = await openScoreFile(readFileSync(filePath));
  if (result.status === 'failed') {
    return { error: describeImportProblem(result.problem) };
  }
  const file = result.value;
  const parts = await Promise.all(file.parts.map((_, index) => analyzePart(file, index)));
  const defaultPartIndex = findDefaultPartIndex(file.parts);
  const { error } = parts[defaultPartIndex];
  return error === undefined ? { parts, defaultPartIndex } : { error };
}

async function analyzePart(file: ScoreFile, partIndex: number): Promise<AnalyzedPart> {
  const { name } = file.parts[partIndex];
  const result = await catchImportProblem(() => file.readPart(partIndex, createCooperativeTask()));
  if (result.status === 'failed') {
    return { name, notes: [], error: describeImportProblem(result.problem) };
  }
  const notes = listPartNotes(result.value).map(({ midi, startBeat, durationBeats }) => ({
    midi,
    startBeat,
    durationBeats,
  }));
  return { name, notes };
}
