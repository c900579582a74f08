import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

/** Returns one record per row, keyed by the header. */
export function readCsv(filePath: string): Record<string, string>[] {
  return parse(readFileSync(filePath), { columns: true, bom: true, skip_empty_lines: true });
}

/** Lists the paths under `directory`, at any depth, whose file name matches `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(path.basename(relativePath)))
    .map((relativePath) => path.resolve(directory, relativePath))
    .sort();
}

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Creates the file's directory if it is missing. */
export function writeTextFile(filePath: string, text: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}
