/** Returns the first of `items` with the lowest value. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Returns the first of `items` with the highest value. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return findMinimum(items, (item) => -getValue(item));
}
