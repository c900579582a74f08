/** Returns the first of the items with the lowest cost. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  if (items.length === 0) {
    throw new RangeError('items must contain at least one item, got an empty array');
  }
  let bestItem = items[0];
  let minCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minCost) {
      bestItem = item;
      minCost = cost;
    }
  }
  return bestItem;
}
