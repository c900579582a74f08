import { restoreTimeZone, setTimeZone } from '../../../test/support/fakes/timeZone';
import { createTestSession } from '../../../test/support/records/sessions';
import { addSessionToActivity, EMPTY_ACTIVITY } from '../history/activity';
import { formatLocalDate } from '../time/localDate';
import { countStreakDays, listWeekDays } from './streak';

let activity;

function addSessions(...timestamps) {
  for (const startedAt of timestamps) {
    const localDate = formatLocalDate(new Date(startedAt));
    activity = addSessionToActivity(
      activity,
      createTestSession({ startedAt, localDate }),
      new Date(),
    );
  }
}

function countStreakDaysAt(timestamp) {
  return countStreakDays(activity.practiceDateRanges, formatLocalDate(new Date(timestamp)));
}

beforeEach(() => {
  activity = EMPTY_ACTIVITY;
  setTimeZone('America/New_York');
});

afterEach(restoreTimeZone);

test('there is no streak before the first session', () => {
  expect(countStreakDaysAt('2027-01-08T12:00-05:00')).toBe(0);
});

test('sessions on either side of local midnight count as two days', () => {
  addSessions('2027-01-08T23:58-05:00', '2027-01-09T00:02-05:00');
  expect(countStreakDaysAt('2027-01-09T00:10-05:00')).toBe(2);
});

test('sessions on either side of midnight UTC count as one local day', () => {
  addSessions('2027-01-08T18:58-05:00', '2027-01-08T19:02-05:00');
  expect(countStreakDaysAt('2027-01-08T20:00-05:00')).toBe(1);
});

test('a streak holds until the last minute of the following day', () => {
  addSessions('2027-01-07T08:00-05:00', '2027-01-08T08:00-05:00');
  expect(countStreakDaysAt('2027-01-09T23:59-05:00')).toBe(2);
});

test('a streak ends once a whole day is missed', () => {
  addSessions('2027-01-07T08:00-05:00', '2027-01-08T08:00-05:00');
  expect(countStreakDaysAt('2027-01-10T00:00-05:00')).toBe(0);
});

test('a session after a missed day starts a new streak', () => {
  addSessions('2027-01-06T08:00-05:00', '2027-01-07T08:00-05:00', '2027-01-09T08:00-05:00');
  expect(countStreakDaysAt('2027-01-09T09:00-05:00')).toBe(1);
});

describe('across a daylight-saving change', () => {
  test('a 23-hour day counts as one day', () => {
    addSessions('2027-03-13T23:50-05:00', '2027-03-14T12:00-04:00', '2027-03-15T00:10-04:00');
    expect(countStreakDaysAt('2027-03-15T00:20-04:00')).toBe(3);
  });

  test('a 25-hour day counts as one day', () => {
    addSessions('2027-11-06T00:10-04:00', '2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00');
    expect(countStreakDaysAt('2027-11-08T23:50-05:00')).toBe(2);
  });

  test('a day that has no midnight counts as one day', () => {
    setTimeZone('America/Santiago');
    addSessions('2027-09-04T12:00-04:00', '2027-09-05T12:00-03:00', '2027-09-06T12:00-03:00');
    expect(countStreakDaysAt('2027-09-06T13:00-03:00')).toBe(3);
  });
});

describe('across a time-zone change', () => {
  test('earlier sessions keep the days on which they were played', () => {
    // In London time, these two would fall on the 7th and the 9th.
    addSessions('2027-01-07T08:00-05:00', '2027-01-08T21:00-05:00');
    setTimeZone('Europe/London');
    addSessions('2027-01-09T20:00Z');
    expect(countStreakDaysAt('2027-01-09T21:00Z')).toBe(3);
  });

  test('the streak holds when the date goes back at the date line', () => {
    setTimeZone('Pacific/Auckland');
    addSessions('2027-01-08T08:00+13:00', '2027-01-09T08:00+13:00');
    setTimeZone('Pacific/Honolulu');
    expect(countStreakDaysAt('2027-01-08T20:00-10:00')).toBe(2);
  });
});

test('days recorded under a clock that was set far ahead are not a streak', () => {
  addSessions('2030-01-01T08:00-05:00', '2030-01-02T08:00-05:00');
  expect(countStreakDaysAt('2027-01-08T12:00-05:00')).toBe(0);
});

test('the week runs from Monday and marks the days with a session', () => {
  const weekDays = listWeekDays(
    [{ firstDate: '2027-01-01', lastDate: '2027-01-05' }],
    '2027-01-10',
  );
  expect(weekDays.filter((day) => day.hasPractice).map((day) => day.date)).toEqual([
    '2027-01-04',
    '2027-01-05',
  ]);
});
