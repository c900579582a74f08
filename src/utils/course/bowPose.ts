import type { BowDirection } from '../music/types';
import type { BowStroke } from './types';

export interface BowPose {
  /** Where the hair meets the string: 0 at the frog, 1 at the tip. */
  hairFraction: number;
  /** "none" while the bow returns off the string to repeat a one-way stroke. */
  direction: BowDirection;
}

const HAIR_RANGES: Record<BowStroke['section'], [frogSide: number, tipSide: number]> = {
  whole: [0.1, 0.94],
  lowerHalf: [0.1, 0.48],
  middle: [0.4, 0.56],
  upperHalf: [0.5, 0.94],
};

/** Share of a cycle that its first movement takes. A silent return is quicker than a stroke. */
const FIRST_MOVEMENT_FRACTIONS: Record<BowStroke['direction'], number> = {
  both: 0.5,
  down: 0.7,
  up: 0.7,
};

/** Returns the pose at `phase`, in [0, 1], of one out-and-back cycle of the bow diagram. */
export function getBowPose({ direction, section }: BowStroke, phase: number): BowPose {
  'worklet';
  const turnPhase = FIRST_MOVEMENT_FRACTIONS[direction];
  const isReturning = phase > turnPhase;
  const travel = isReturning ? (1 - phase) / (1 - turnPhase) : phase / turnPhase;
  const [frogSide, tipSide] = HAIR_RANGES[section];
  const hairFraction = frogSide + (tipSide - frogSide) * (direction === 'up' ? 1 - travel : travel);
  if (direction === 'both') {
    return { hairFraction, direction: isReturning ? 'up' : 'down' };
  }
  return { hairFraction, direction: isReturning ? 'none' : direction };
}
