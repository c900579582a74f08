import { getCurrentImportCount, inferImportCount, mergeImportCounts } from './importCount';

const JANUARY = new Date(2027, 0, 1);

test('the count restarts in a new calendar month', () => {
  expect(getCurrentImportCount({ month: '2026-12', count: 3 }, JANUARY).count).toBe(0);
});

test('setting the clock back a month does not restart the count', () => {
  expect(getCurrentImportCount({ month: '2027-02', count: 3 }, JANUARY).count).toBe(3);
});

test('only the ideas of the current month imply imports', () => {
  const ideas = [
    { importMonth: '2026-12', importOrdinal: 3 },
    { importMonth: '2027-01', importOrdinal: 2 },
  ];

  expect(inferImportCount(ideas, JANUARY).count).toBe(2);
});

test('a restore does not lower the count', () => {
  const local = { month: '2027-01', count: 3 };

  expect(mergeImportCounts(local, { ...local, count: 0 })).toBe(local);
});
