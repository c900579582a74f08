import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

export interface ScoreSource {
  /** The file name without its extension. */
  id: string;
  /** Relative to the project root. */
  filePath: string;
  abc: string;
}

/** Reads every ABC file under content/, sorted by path. */
export function readScoreSources(): ScoreSource[] {
  return readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.abc'))
    .sort()
    .map((relativePath) => ({
      id: path.basename(relativePath, '.abc'),
      filePath: path.join('content', relativePath),
      abc: readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8'),
    }));
}
