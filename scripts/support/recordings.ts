import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

/** One row of a manifest.csv. */
export interface Recording {
  filePath: string;
  /** Name of the directory that holds the manifest. */
  source: string;
  /** "note", "phrase", "hum", "noise" or "speech". */
  kind: string;
  /** Null unless the recording is a single note. */
  midi: number | null;
  articulation: string;
  dynamic: string;
  annotationPath: string | null;
}

export interface AnnotatedNote {
  onsetSec: number;
  offsetSec: number;
  midi: number;
}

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

/** Lists the audio files of every manifest.csv under `directory`. */
export function listRecordings(directory: string): Recording[] {
  return findFiles(directory, /^manifest\.csv$/).flatMap((manifestPath) => {
    const sourceDirectory = path.dirname(manifestPath);
    return readCsv(manifestPath)
      .filter((row) => /\.(flac|wav)$/i.test(row.file))
      .map((row) => ({
        filePath: path.join(sourceDirectory, row.file),
        source: path.basename(sourceDirectory),
        kind: row.kind,
        midi: row.midi ? Number(row.midi) : null,
        articulation: row.articulation,
        dynamic: row.dynamic,
        annotationPath: row.annotation_file
          ? path.join(sourceDirectory, row.annotation_file)
          : null,
      }));
  });
}

export function readAnnotations(annotationPath: string): AnnotatedNote[] {
  return readCsv(annotationPath).map((row) => ({
    onsetSec: Number(row.onset_sec),
    offsetSec: Number(row.offset_sec),
    midi: Number(row.midi),
  }));
}
