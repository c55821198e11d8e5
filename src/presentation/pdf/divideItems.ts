/** Returns `items` in consecutive groups of `groupSize`. The last group can be smaller. */
export function divideItems<Item>(items: readonly Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}
