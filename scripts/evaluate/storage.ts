import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { computeSum } from '@/utils/math/statistics';

import { simulateDailyPractice, type StorageEntries } from '../support/dailyPractice';
import { printTable } from '../support/table';

const DAY_COUNT = 1826;
const SCRIPT_PATH = path.join(__dirname, 'storage', 'measure_database.py');

/** Uses Python's sqlite3, because Node 20 has no SQLite module. */
function measureDatabaseByteCount(entries: StorageEntries): number {
  return Number(execFileSync('python3', [SCRIPT_PATH], { input: JSON.stringify(entries) }));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** The history is simulated, so no input directory is read. */
export async function printEvaluation(): Promise<void> {
  const entries = await simulateDailyPractice(DAY_COUNT);
  const textByteCount = computeSum(entries.flat().map((text) => Buffer.byteLength(text)));
  printTable('Storage: five years of daily practice', [
    {
      Rows: entries.length,
      'Keys and values': formatMegabytes(textByteCount),
      'SQLite file': formatMegabytes(measureDatabaseByteCount(entries)),
    },
  ]);
}
