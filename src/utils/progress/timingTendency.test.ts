import { simulatePlayer } from '../../../test/support/records/simulatedPlayers';
import { findTimingTendency } from './timingTendency';

test.each([
  [-50, 'rushing'],
  [50, 'dragging'],
  [10, 'centred'],
])('a bias of %d ms is %s', (biasMs, expectedStatus) => {
  expect(findTimingTendency(simulatePlayer({ biasMs })).status).toBe(expectedStatus);
});

test('two practice sessions support no tendency', () => {
  expect(findTimingTendency(simulatePlayer({ biasMs: -50 }, 2)).status).toBe('undetermined');
});

test('practice sessions assessed for steadiness only support no tendency', () => {
  const sessions = simulatePlayer({}).map((session) => ({
    ...session,
    timingMode: 'steadiness' as const,
  }));

  expect(findTimingTendency(sessions).status).toBe('undetermined');
});
