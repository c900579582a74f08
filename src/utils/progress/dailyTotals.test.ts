import { createTestNoteResult, createTestSession } from '../../../test/support/records/sessions';
import { averageTrendEnds, listDailyTotals } from './dailyTotals';

test('the durations of a day are added up, and days without practice are kept', () => {
  const sessions = [60, 90].map((durationSec) =>
    createTestSession({ durationSec, localDate: '2027-01-07' }),
  );

  expect(listDailyTotals(sessions, '2027-01-08', 3).map((day) => day.durationSec)).toEqual([
    0, 150, 0,
  ]);
});

test('the accuracy of a day weighs each note alike', () => {
  const sessions = [
    createTestSession({ noteResults: Array(9).fill(createTestNoteResult({ centsOff: 0 })) }),
    createTestSession({ noteResults: [createTestNoteResult({ centsOff: 30 })] }),
  ];

  expect(listDailyTotals(sessions, '2027-01-08', 1)[0].pitchAccuracy).toBe(0.9);
});

test('a trend compares the first third of the days with the last', () => {
  expect(averageTrendEnds([60, 70, 99, 10, 80, 90])).toEqual([65, 85]);
});

test('a day with one assessed note has no accuracy', () => {
  expect(listDailyTotals([createTestSession()], '2027-01-08', 1)[0].pitchAccuracy).toBeNull();
});
