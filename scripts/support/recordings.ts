import path from 'node:path';

import { findFiles, readCsv } from './files';

/** One row of a manifest.csv. */
export interface Recording {
  filePath: string;
  /** Name of the directory that holds the manifest. */
  source: string;
  /** "note", "phrase", "hum", "noise" or "speech". */
  kind: string;
  /** Null unless the recording is a single note. */
  midi: number | null;
  /** Empty when the manifest gives none. */
  articulation: string;
  annotationPath: string | null;
}

export interface AnnotatedNote {
  onsetSec: number;
  offsetSec: number;
  midi: number;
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
        articulation: row.articulation ?? '',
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
