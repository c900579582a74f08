/** Returns "bar 3" or "the upbeat", for the middle of a sentence. */
export function formatBarName(barNumber: number): string {
  return barNumber === 0 ? 'the upbeat' : `bar ${barNumber}`;
}

/** Returns text that stands alone or starts a sentence. */
export function formatBarTitle(barNumber: number): string {
  return barNumber === 0 ? 'Upbeat' : `Bar ${barNumber}`;
}
