/** Returns "+18", "−18" with a true minus sign, or "0". */
export function formatSignedInteger(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  const sign = value < 0 ? '−' : '+';
  return magnitude === 0 ? '0' : `${sign}${magnitude}`;
}
