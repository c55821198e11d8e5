export function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (first: Item, second: Item) => boolean = Object.is,
): boolean {
  return (
    first.length === second.length && first.every((item, index) => isEqual(item, second[index]))
  );
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns `items` in consecutive chunks of `chunkSize`. The last chunk can be smaller. */
export function chunkItems<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Appends `item` to the list of `key`, and creates that list if `groups` has none. */
export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Returns each key with the total weight of its items, the largest total first. */
export function rankKeys<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getWeight: (item: Item) => number = () => 1,
): [key: Key, total: number][] {
  const totalsByKey = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    totalsByKey.set(key, (totalsByKey.get(key) ?? 0) + getWeight(item));
  }
  return [...totalsByKey].sort(([, firstTotal], [, secondTotal]) => secondTotal - firstTotal);
}
