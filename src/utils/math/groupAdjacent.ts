/** Splits `items` into runs in which `areJoined` holds for every item and its predecessor. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  areJoined: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && areJoined(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
