import { arrangePart } from '@/utils/arrangement/arrangePart';
import type { Arrangement } from '@/utils/arrangement/types';
import {
  type CooperativeTask,
  createCooperativeTask,
  createSubtask,
} from '@/utils/async/cooperativeTask';

import { detectFormat } from './detectFormat';
import { getImportProblem, ImportError, type ImportProblem } from './importProblem';
import { MAX_FILE_BYTES } from './limits';
import { openMidiFile } from './midi';
import { extractScoreXml } from './musicXml/archive';
import { openMusicXmlFile } from './musicXml/musicXml';
import { findDefaultPartIndex } from './parts';
import type { ScoreFile } from './types';

export type ImportResult<Value> =
  { status: 'ok'; value: Value } | { status: 'failed'; problem: ImportProblem };

/** Share of the time to open an .mxl file that decompression takes. */
const DECOMPRESSION_FRACTION = 0.6;

/** Identifies the format and lists the parts, of which at least one has notes. Never rejects. */
export function openScoreFile(
  bytes: Uint8Array,
  task: CooperativeTask = createCooperativeTask(),
): Promise<ImportResult<ScoreFile>> {
  return catchImportProblem(async () => {
    const file = await openByFormat(bytes, task);
    if (findDefaultPartIndex(file.parts) === -1) {
      throw new ImportError({ kind: 'noNotes' });
    }
    return file;
  });
}

/** Parses one part and arranges it as a single line with at least one note. Never rejects. */
export function importPart(
  file: ScoreFile,
  partIndex: number,
  task: CooperativeTask = createCooperativeTask(),
): Promise<ImportResult<Arrangement>> {
  return catchImportProblem(async () => {
    // Only one of the two steps is long: parsing for MusicXML, and arranging for MIDI.
    const arrangement = await arrangePart(await file.readPart(partIndex, task), task);
    if (!arrangement) {
      throw new ImportError({ kind: 'noNotes' });
    }
    return arrangement;
  });
}

export async function catchImportProblem<Value>(
  operation: () => Promise<Value>,
): Promise<ImportResult<Value>> {
  try {
    return { status: 'ok', value: await operation() };
  } catch (error) {
    return { status: 'failed', problem: getImportProblem(error) };
  }
}

async function openByFormat(bytes: Uint8Array, task: CooperativeTask): Promise<ScoreFile> {
  const format = detectFormat(bytes);
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ImportError({ kind: 'fileTooLarge' });
  }
  if (format === 'midi') {
    return openMidiFile(bytes, task);
  }
  if (format === 'xml') {
    return openMusicXmlFile(bytes, task);
  }
  const xmlBytes = await extractScoreXml(bytes, createSubtask(task, 0, DECOMPRESSION_FRACTION));
  return openMusicXmlFile(xmlBytes, createSubtask(task, DECOMPRESSION_FRACTION, 1));
}
