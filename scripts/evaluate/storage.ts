import { computeSum } from '@/utils/math/statistics';

import { simulateDailyPractice } from '../support/dailyPractice';
import { printTable } from '../support/table';

const DAY_COUNT = 1826;

/** The history is simulated, so no input directory is read. */
export async function printEvaluation(): Promise<void> {
  const entries = await simulateDailyPractice(DAY_COUNT);
  const byteCount = computeSum(entries.flat().map((text) => Buffer.byteLength(text)));
  printTable('Storage: five years of daily practice', [
    { Rows: entries.length, 'Keys and values': `${(byteCount / 1e6).toFixed(1)} MB` },
  ]);
}
