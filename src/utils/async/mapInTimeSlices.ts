import { yieldToEventLoop } from './yieldToEventLoop';

/** A touch that waits this long still feels immediate. */
const SLICE_DURATION_MS = 50;

/** Like `items.map(transform)`, but lets touches and rendering through while it runs. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    results.push(transform(item));
  }
  return results;
}
