import * as fc from 'fast-check';

import { fitCurve, getCurveY } from './curves';
import { ABOVE, BELOW } from './types';

test('passes outside every obstacle between its ends', () => {
  const y = fc.integer({ min: -60, max: 100 });
  const obstacle = fc.record({ x: fc.integer({ min: 1, max: 199 }), y });
  fc.assert(
    fc.property(
      y,
      y,
      fc.constantFrom(ABOVE, BELOW),
      fc.array(obstacle),
      (startY, endY, side, obstacles) => {
        const curve = fitCurve({ x: 0, y: startY }, { x: 200, y: endY }, side, obstacles);
        for (const point of obstacles) {
          expect(side * (getCurveY(curve, point.x) - point.y)).toBeGreaterThan(-1e-6);
        }
      },
    ),
    { seed: 1 },
  );
});
