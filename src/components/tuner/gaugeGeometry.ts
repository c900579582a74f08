/** Lengths are in the units of the dial's view box. */
export const GAUGE_WIDTH = 360;
export const GAUGE_HEIGHT = 166;
/** The needle's pivot lies below the visible part of the dial. */
export const PIVOT_Y = 220;

export const MAX_GAUGE_CENTS = 50;
export const DEGREES_PER_CENT = 1.02;

export function getGaugePoint(cents: number, radius: number): { x: number; y: number } {
  const angle = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return { x: GAUGE_WIDTH / 2 + radius * Math.sin(angle), y: PIVOT_Y - radius * Math.cos(angle) };
}
