import { mapInTimeSlices } from './mapInTimeSlices';

test('a timer fires before a long mapping ends', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true), 0);

  const observations = await mapInTimeSlices([100, 100], (durationMs) => {
    nowMs += durationMs;
    return hasTimerFired;
  });

  expect(observations).toEqual([false, true]);
});
