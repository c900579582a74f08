import type { SessionSummary } from '@/utils/assessment/types';
import {
  type Activity,
  addSessionToActivity,
  compareByStartTime,
  EMPTY_ACTIVITY,
} from '@/utils/history/activity';

import type { RecordStore } from './recordStore';
import {
  activityRecord,
  monthIndexRecord,
  monthListRecord,
  packedSessionRecord,
  unindexedIdsRecord,
} from './sessionRecords';

/** A derived record that should exist is missing or invalid, so `rebuildIndex` must run. */
export class DamagedIndexError extends Error {}

export interface SessionQuery {
  limit: number;
  offset?: number;
  /** ISO 8601 timestamp; older sessions are left out. */
  startedSince?: string;
  /** ISO 8601 timestamp; sessions from then on are left out. */
  startedBefore?: string;
}

export async function readActivity(records: RecordStore): Promise<Activity> {
  return requireRecord(await records.read(activityRecord), activityRecord.name);
}

/** Lists session ids, newest first, reading only as many months as the query needs. */
export async function findSessionIds(
  records: RecordStore,
  { limit, offset = 0, startedSince = '', startedBefore }: SessionQuery,
): Promise<string[]> {
  const ids: string[] = [];
  for (const month of (await readMonths(records)).reverse()) {
    const entries = Object.entries(await readMonthIndex(records, month));
    const matches = entries
      .filter(([, startedAt]) => startedAt >= startedSince)
      .sort(([, left], [, right]) => (left < right ? 1 : -1));
    for (const [id, startedAt] of matches) {
      if (startedBefore === undefined || startedAt < startedBefore) {
        ids.push(id);
      }
    }
    if (ids.length >= offset + limit || matches.length < entries.length) {
      break;
    }
  }
  return ids.slice(offset, offset + limit);
}

/** Runs `writeSessions` and indexes `sessions`, so that an interruption at any step loses none. */
export async function writeAndIndex(
  records: RecordStore,
  sessions: readonly SessionSummary[],
  writeSessions: () => Promise<void>,
): Promise<void> {
  const failedIds = await indexPendingSessions(records);
  await writeUnindexedIds(records, [...failedIds, ...sessions.map((session) => session.id)]);
  await writeSessions();
  await addToIndex(records, sessions);
  await writeUnindexedIds(records, failedIds);
}

/** Completes an interrupted `writeAndIndex`. Returns the ids that failed to load and stay pending. */
export async function indexPendingSessions(records: RecordStore): Promise<string[]> {
  const ids = await records.read(unindexedIdsRecord);
  if (ids === null) {
    return [];
  }
  const { values, failedIds } = await records.readMany(packedSessionRecord, ids);
  await addToIndex(records, values);
  await writeUnindexedIds(records, failedIds);
  return failedIds;
}

export async function rebuildIndex(records: RecordStore): Promise<void> {
  const { values, failedIds } = await records.readAll(packedSessionRecord);
  await writeIndex(records, values, [], EMPTY_ACTIVITY);
  await writeUnindexedIds(records, failedIds);
}

function writeUnindexedIds(records: RecordStore, ids: string[]): Promise<void> {
  return ids.length > 0
    ? records.write(unindexedIdsRecord, ids)
    : records.remove(unindexedIdsRecord);
}

/** Idempotent, so that it can be repeated after an interrupted write. */
async function addToIndex(
  records: RecordStore,
  sessions: readonly SessionSummary[],
): Promise<void> {
  await writeIndex(records, sessions, await readMonths(records), await readActivity(records));
}

async function writeIndex(
  records: RecordStore,
  sessions: readonly SessionSummary[],
  indexedMonths: readonly string[],
  activity: Activity,
): Promise<void> {
  const entriesByMonth = groupEntriesByMonth(sessions);
  for (const [month, entries] of entriesByMonth) {
    const indexedEntries = indexedMonths.includes(month)
      ? await readMonthIndex(records, month)
      : {};
    await records.write(monthIndexRecord, { ...indexedEntries, ...entries }, month);
  }
  await records.write(
    monthListRecord,
    [...new Set([...indexedMonths, ...entriesByMonth.keys()])].sort(),
  );

  const now = new Date();
  const updatedActivity = [...sessions]
    .sort(compareByStartTime)
    .reduce((current, session) => addSessionToActivity(current, session, now), activity);
  await records.write(activityRecord, updatedActivity);
}

function groupEntriesByMonth(
  sessions: readonly SessionSummary[],
): Map<string, Record<string, string>> {
  const entriesByMonth = new Map<string, Record<string, string>>();
  for (const { id, startedAt, localDate } of sessions) {
    const month = localDate.slice(0, 'YYYY-MM'.length);
    const entries = entriesByMonth.get(month) ?? {};
    entries[id] = startedAt;
    entriesByMonth.set(month, entries);
  }
  return entriesByMonth;
}

async function readMonths(records: RecordStore): Promise<string[]> {
  return requireRecord(await records.read(monthListRecord), monthListRecord.name);
}

async function readMonthIndex(
  records: RecordStore,
  month: string,
): Promise<Record<string, string>> {
  return requireRecord(await records.read(monthIndexRecord, month), monthIndexRecord.name);
}

function requireRecord<Value>(value: Value | null, recordName: string): Value {
  if (value === null) {
    throw new DamagedIndexError(`The ${recordName} record is missing or invalid`);
  }
  return value;
}
