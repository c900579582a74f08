import { createTestSession } from '../../../test/support/records/sessions';
import type { PracticeSession } from '../assessment/types';
import { addSessionToActivity, EMPTY_ACTIVITY } from './activity';

const NOW = new Date('2027-01-09T00:00:00.000Z');

function buildActivity(...sessions: Partial<PracticeSession>[]) {
  return sessions
    .map((overrides) => createTestSession(overrides))
    .reduce((activity, session) => addSessionToActivity(activity, session, NOW), EMPTY_ACTIVITY);
}

test('a missed day starts a new range', () => {
  const activity = buildActivity({ localDate: '2026-12-31' }, { localDate: '2027-01-02' });

  expect(activity.practiceDateRanges).toHaveLength(2);
});

test('a day between two ranges joins them', () => {
  const activity = buildActivity(
    { localDate: '2026-12-31' },
    { localDate: '2027-01-02' },
    { localDate: '2027-01-01' },
  );

  expect(activity.practiceDateRanges).toEqual([
    { firstDate: '2026-12-31', lastDate: '2027-01-02' },
  ]);
});

test('an exercise is not the last song', () => {
  expect(buildActivity({ scoreKind: 'exercise' }).lastSong).toBeNull();
});

test('an older session does not replace the last song', () => {
  const activity = buildActivity(
    { scoreId: 'newer' },
    { scoreId: 'older', startedAt: '2020-01-01T00:00:00.000Z' },
  );

  expect(activity.lastSong?.scoreId).toBe('newer');
});

test('a song played while the clock was ahead does not stay the last song', () => {
  const activity = buildActivity(
    { scoreId: 'misdated', startedAt: '2030-01-01T00:00:00.000Z' },
    { scoreId: 'current' },
  );

  expect(activity.lastSong?.scoreId).toBe('current');
});

test('a lower or missing score keeps the best one', () => {
  const activity = buildActivity(
    { exerciseScore: 0.9 },
    { exerciseScore: 0.5 },
    { exerciseScore: null },
  );

  expect(activity.bestScores).toEqual({ 'test-score': 0.9 });
});
