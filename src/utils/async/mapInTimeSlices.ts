import { createCooperativeTask } from './cooperativeTask';

/** Like `items.map(transform)`, but lets touches and rendering through while it runs. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  const task = createCooperativeTask();
  for (const item of items) {
    if (task.shouldYield()) {
      await task.yieldProgress(results.length / items.length);
    }
    results.push(transform(item));
  }
  return results;
}
