import { simulatePlayer } from '../../../test/support/records/simulatedPlayers';
import { describeSessionResult } from './progressText';

test('a practice session that was mostly unsure lists no percentages', () => {
  const [session] = simulatePlayer({ unsureFraction: 0.8 }, 1);

  expect(describeSessionResult(session)).toBe('Too little heard to score');
});
