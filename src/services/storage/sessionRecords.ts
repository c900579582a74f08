import { array, boolean, mixed, number, object, string } from 'yup';

import type { PracticeSession, SessionSummary } from '@/utils/assessment/types';
import type { Activity } from '@/utils/history/activity';

import { decodeNoteResults, encodeNoteResults } from './noteResultCodec';
import type { RecordType } from './recordStore';
import {
  countField,
  defineRecord,
  keySigField,
  localDateField,
  monthField,
  nullableFractionField,
  scoreKindField,
  timestampField,
  validateStrictly,
} from './schemaFields';

const lastSongSchema = object({
  scoreId: string().required(),
  scoreTitle: string().required(),
  keySig: keySigField,
  startedAt: timestampField,
  pitchAccuracy: nullableFractionField,
  timingAccuracy: nullableFractionField,
});

const sessionSchema = lastSongSchema.shape({
  id: string().required(),
  scoreKind: scoreKindField,
  localDate: localDateField,
  durationSec: number().min(0).required(),
  tempo: number().positive().required(),
  exerciseScore: nullableFractionField,
  unsureCount: countField,
  isPartial: boolean().required(),
  timingMode: string().oneOf(['measured', 'steadiness', 'untimed']).required(),
  noteResults: string().defined(),
});

export const sessionRecord: RecordType<PracticeSession> = {
  name: 'session',
  version: 1,
  encode: (session) => ({ ...session, noteResults: encodeNoteResults(session.noteResults) }),
  decode(data) {
    const session = validateStrictly(sessionSchema, data);
    return { ...session, noteResults: decodeNoteResults(session.noteResults) };
  },
};

export type PackedSession = SessionSummary & { noteResults: string };

/** Validates the same record, but leaves its note results encoded for copying in bulk. */
export const packedSessionRecord: RecordType<PackedSession> = {
  ...sessionRecord,
  encode: (session) => session,
  decode(data) {
    const session = validateStrictly(sessionSchema, data);
    decodeNoteResults(session.noteResults);
    return session;
  },
};

// The records below are derived from the sessions and can be rebuilt from them.

/** Maps the id of each session in one month to its `startedAt`. The record's id is the month. */
export const monthIndexRecord = defineRecord<Record<string, string>>(
  'session-month',
  mixed((data): data is Record<string, string> => hasValuesOfType(data, 'string')).required(),
);

/** The months that have sessions, in ascending order. */
export const monthListRecord = defineRecord('session-months', array(monthField).required());

export const activityRecord = defineRecord<Activity>(
  'activity',
  object({
    practiceDateRanges: array(
      object({ firstDate: localDateField, lastDate: localDateField }),
    ).required(),
    lastSong: lastSongSchema.nullable().defined(),
    bestScores: mixed((data): data is Activity['bestScores'] =>
      hasValuesOfType(data, 'number'),
    ).required(),
  }),
);

/** Write-ahead list of the sessions that the derived records may not include yet. */
export const unindexedIdsRecord = defineRecord(
  'unindexed-session-ids',
  array(string().required()).required(),
);

function hasValuesOfType(data: unknown, type: 'string' | 'number'): boolean {
  return (
    typeof data === 'object' &&
    data !== null &&
    Object.values(data).every((value) => typeof value === type)
  );
}
