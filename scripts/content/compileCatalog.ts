import type { Score } from '@/utils/music/types';

import { getErrorMessage } from '../support/commandLine';
import { parseAbcMetadata } from './abcMetadata';
import { compileAbc } from './compileAbc';
import type { ScoreSource } from './scoreSources';

export interface CompiledCatalog {
  /** Sorted by `%%order`. */
  scores: Score[];
  /** One "FILE: bar N: cause" line for each source that failed. */
  errors: string[];
}

export function compileCatalog(sources: readonly ScoreSource[]): CompiledCatalog {
  const resultsById = new Map<string, { score: Score; order: number }>();
  const errors: string[] = [];
  for (const { id, filePath, abc } of sources) {
    try {
      if (resultsById.has(id)) throw new Error(`another source has the id "${id}"`);
      resultsById.set(id, { score: compileAbc(abc, { id }), order: parseAbcMetadata(abc).order });
    } catch (error) {
      errors.push(`${filePath}: ${getErrorMessage(error)}`);
    }
  }
  const results = [...resultsById.values()].sort((left, right) => left.order - right.order);
  return { scores: results.map(({ score }) => score), errors };
}
