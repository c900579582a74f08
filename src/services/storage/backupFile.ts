import { array, mixed, number, object, string } from 'yup';

import { ideaRecord } from './ideaRepository';
import { decodeEnvelope, type Envelope, type RecordDecoder } from './recordStore';
import { timestampField, validateStrictly } from './schemaFields';
import { sessionRecord } from './sessionRecords';
import { drillRecord, lessonProgressRecord, prefsRecord } from './singletonRecords';

export const BACKUP_FORMAT = 'endpin-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 100 * 1024 * 1024;

/** The player's own records. The entitlement and the import count are deliberately absent. */
export interface Backup {
  format: string;
  version: number;
  exportedAt: string;
  prefs: Envelope | null;
  lessonProgress: Envelope | null;
  drill: Envelope | null;
  /** Oldest first, which is the order that `addSessionToActivity` needs. */
  sessions: Envelope[];
  ideas: Envelope[];
}

export type BackupProblem = 'notBackup' | 'damaged' | 'newerVersion';

export type BackupParseResult = { status: 'valid'; backup: Backup } | { status: BackupProblem };

const headerSchema = object({
  format: string().oneOf([BACKUP_FORMAT]).required(),
  version: number().integer().min(1).required(),
});

const envelopeField = mixed<Envelope>().nullable().defined();

const backupSchema = headerSchema.shape({
  exportedAt: timestampField,
  prefs: envelopeField,
  lessonProgress: envelopeField,
  drill: envelopeField,
  sessions: array().required(),
  ideas: array().required(),
});

/** Validates every record, so that a restore never starts on a file that it cannot finish. */
export function parseBackup(json: string): BackupParseResult {
  try {
    const data: unknown = JSON.parse(json);
    if (validateStrictly(headerSchema, data).version > BACKUP_VERSION) {
      return { status: 'newerVersion' };
    }
    const backup: Backup = validateStrictly(backupSchema, data);
    assertValidRecords(backup);
    return { status: 'valid', backup };
  } catch {
    return { status: json.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notBackup' };
  }
}

function assertValidRecords(backup: Backup): void {
  assertValidOrNull(prefsRecord, backup.prefs);
  assertValidOrNull(lessonProgressRecord, backup.lessonProgress);
  assertValidOrNull(drillRecord, backup.drill);
  backup.sessions.forEach((envelope) => decodeEnvelope(sessionRecord, envelope));
  backup.ideas.forEach((envelope) => decodeEnvelope(ideaRecord, envelope));
}

function assertValidOrNull(type: RecordDecoder<unknown>, envelope: Envelope | null): void {
  if (envelope !== null) {
    decodeEnvelope(type, envelope);
  }
}
