import { createTestSession } from '../../../test/support/records/sessions';
import { simulatePlayer } from '../../../test/support/records/simulatedPlayers';
import { compareDrill, selectBaselineSessions } from './drillComparison';

const simulateFSharp = (cents: number) =>
  simulatePlayer({ getBiasCents: (note) => (note.midi === 54 ? cents : 0) });
const earlierSessions = simulateFSharp(-25);

test.each([
  [-3, 'inTune'],
  [-15, 'closer'],
  [-25, 'unchanged'],
  [-35, 'further'],
  [20, 'overcorrected'],
])('moving from -25 to %d cents is %s', (cents, outcome) => {
  expect(compareDrill(simulateFSharp(cents)[0], earlierSessions)).toMatchObject([{ outcome }]);
});

test('a second attempt has the same baseline as the first', () => {
  const sessions = earlierSessions.map((session, index) =>
    index === 4 ? { ...session, scoreId: 'drill-2027-01-08' } : session,
  );

  expect(selectBaselineSessions(sessions, 'drill-2027-01-08')).toEqual(sessions.slice(0, 4));
});

test('a single note of the drill is not compared', () => {
  expect(compareDrill(createTestSession(), earlierSessions)).toEqual([]);
});
