import { findDefaultPartIndex } from '@/services/import/parts';
import { importPart, type ImportResult, openScoreFile } from '@/services/import/scoreFile';
import type { ScoreFile } from '@/services/import/types';
import { listPartNotes } from '@/utils/arrangement/partNotes';
import type { Arrangement, SourceNote } from '@/utils/arrangement/types';
import { type CooperativeTask, createCooperativeTask } from '@/utils/async/cooperativeTask';

import { encodeUtf8, formatScoreXml } from './musicXmlFiles';

export function getImportedValue<Value>(result: ImportResult<Value>): Value {
  if (result.status === 'failed') {
    throw new Error(`expected the import to succeed, got "${result.problem.kind}"`);
  }
  return result.value;
}

export async function openValidFile(bytes: Uint8Array): Promise<ScoreFile> {
  return getImportedValue(await openScoreFile(bytes));
}

/** Opens a file and arranges its default part, as Import review does. */
export async function importDefaultPart(
  bytes: Uint8Array,
  task?: CooperativeTask,
): Promise<ImportResult<Arrangement>> {
  const result = await openScoreFile(bytes, task);
  return result.status === 'ok'
    ? importPart(result.value, findDefaultPartIndex(result.value.parts), task)
    : result;
}

export async function arrangeFile(bytes: Uint8Array): Promise<Arrangement> {
  return getImportedValue(await importDefaultPart(bytes));
}

export function arrangeXml(xml: string): Promise<Arrangement> {
  return arrangeFile(encodeUtf8(xml));
}

/** Arranges a MusicXML cello part, given the content of each of its measures. */
export function arrangeMeasures(...measures: string[]): Promise<Arrangement> {
  return arrangeXml(formatScoreXml([{ measures }]));
}

/** Returns the notes of a part as the file has them, before any arrangement. */
export async function readPartNotes(bytes: Uint8Array, partIndex = 0): Promise<SourceNote[]> {
  const file = await openValidFile(bytes);
  return listPartNotes(await file.readPart(partIndex, createCooperativeTask()));
}
