/** Never returns −0, which JSON would not preserve. */
export function roundToInteger(value: number): number {
  return Math.round(value) || 0;
}
