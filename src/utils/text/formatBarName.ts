/** Returns "bar 3" or "the upbeat", for the middle of a sentence. */
export function formatBarName(barNumber: number): string {
  return barNumber === 0 ? 'the upbeat' : `bar ${barNumber}`;
}
