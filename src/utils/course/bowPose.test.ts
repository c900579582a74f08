import { getBowPose } from './bowPose';

function computeTravel(direction, fromPhase, toPhase) {
  const stroke = { direction, section: 'whole' };
  return getBowPose(stroke, toPhase).hairFraction - getBowPose(stroke, fromPhase).hairFraction;
}

test('a down-bow runs from the frog toward the tip', () => {
  expect(computeTravel('down', 0, 0.5)).toBeGreaterThan(0);
});

test('an up-bow runs from the tip toward the frog', () => {
  expect(computeTravel('up', 0, 0.5)).toBeLessThan(0);
});

test.each(['down', 'up', 'both'])('a cycle of direction %s ends where it began', (direction) => {
  expect(computeTravel(direction, 0, 1)).toBeCloseTo(0);
});

test.each([
  ['down', 'none'],
  ['up', 'none'],
  ['both', 'up'],
])('the return of direction %s is labelled %s', (direction, expectedDirection) => {
  expect(getBowPose({ direction, section: 'whole' }, 0.9).direction).toBe(expectedDirection);
});
