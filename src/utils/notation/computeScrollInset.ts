import type { Engraver } from './createEngraver';
import { getSystemHeightPoints } from './frames';

/**
 * Returns the points to leave above the current system. The player reads ahead, so the previous
 * system and its verdicts stay in view only when the next one fits as well.
 */
export function computeScrollInset(
  engraver: Engraver,
  systemIndex: number,
  viewportHeight: number,
): number {
  const [previousHeight, currentHeight, nextHeight] = [
    systemIndex - 1,
    systemIndex,
    systemIndex + 1,
  ].map((index) =>
    engraver.hasSystem(index) ? getSystemHeightPoints(engraver.getSystem(index)) : 0,
  );
  return previousHeight + currentHeight + nextHeight <= viewportHeight ? previousHeight : 0;
}
