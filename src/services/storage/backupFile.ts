import { array, mixed, number, object, string } from 'yup';

import { mapInTimeSlices } from '@/utils/async/mapInTimeSlices';
import type { LessonProgress } from '@/utils/course/types';
import type { Score } from '@/utils/music/types';
import type { UserPrefs } from '@/utils/prefs/userPrefs';

import { type PackedIdea, packedIdeaRecord } from './ideaRepository';
import { decodeEnvelope, encodeEnvelope, type Envelope } from './recordStore';
import { timestampField, validateStrictly } from './schemaFields';
import { type PackedSession, packedSessionRecord } from './sessionRecords';
import { drillRecord, lessonProgressRecord, prefsRecord } from './singletonRecords';

const BACKUP_FORMAT = 'endpin-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 100 * 1024 * 1024;

/** The player's own records, all valid. The entitlement is deliberately absent. */
export interface Backup {
  prefs: UserPrefs | null;
  lessonProgress: LessonProgress[] | null;
  drill: Score | null;
  sessions: PackedSession[];
  ideas: PackedIdea[];
}

export type BackupProblem = 'notBackup' | 'damaged' | 'newerVersion';

export type BackupParseResult = { status: 'valid'; backup: Backup } | { status: BackupProblem };

const headerSchema = object({
  format: string().oneOf([BACKUP_FORMAT]).required(),
  version: number().integer().min(1).required(),
});

const envelopeField = mixed((value): value is Envelope => typeof value === 'object')
  .nullable()
  .defined();

const fileSchema = headerSchema.shape({
  exportedAt: timestampField,
  prefs: envelopeField,
  lessonProgress: envelopeField,
  drill: envelopeField,
  sessions: array().required(),
  ideas: array().required(),
});

export function serializeBackup({ prefs, lessonProgress, drill, sessions, ideas }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    prefs: prefs && encodeEnvelope(prefsRecord, prefs),
    lessonProgress: lessonProgress && encodeEnvelope(lessonProgressRecord, lessonProgress),
    drill: drill && encodeEnvelope(drillRecord, drill),
    sessions: sessions.map((session) => encodeEnvelope(packedSessionRecord, session)),
    ideas: ideas.map((idea) => encodeEnvelope(packedIdeaRecord, idea)),
  });
}

/** Validates every record, so that a restore never starts on a file that it cannot finish. */
export async function parseBackup(json: string): Promise<BackupParseResult> {
  try {
    const data: unknown = JSON.parse(json);
    if (validateStrictly(headerSchema, data).version > BACKUP_VERSION) {
      return { status: 'newerVersion' };
    }
    return { status: 'valid', backup: await decodeBackup(data) };
  } catch {
    return { status: json.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup' };
  }
}

async function decodeBackup(data: unknown): Promise<Backup> {
  const { prefs, lessonProgress, drill, sessions, ideas } = validateStrictly(fileSchema, data);
  return {
    prefs: prefs && decodeEnvelope(prefsRecord, prefs),
    lessonProgress: lessonProgress && decodeEnvelope(lessonProgressRecord, lessonProgress),
    drill: drill && decodeEnvelope(drillRecord, drill),
    sessions: await mapInTimeSlices(sessions, (session) =>
      decodeEnvelope(packedSessionRecord, session),
    ),
    ideas: await mapInTimeSlices(ideas, (idea) => decodeEnvelope(packedIdeaRecord, idea)),
  };
}
