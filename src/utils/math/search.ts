/**
 * Binary search for the first item that fails `isBefore`, or `items.length` if none does. Every
 * item that passes must precede every item that fails.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(items[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
