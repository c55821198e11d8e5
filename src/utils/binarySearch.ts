/**
 * Returns the index of the first item that satisfies `isMatch`, or `items.length` if none does.
 * All items after a matching one must match too.
 */
export function findFirstIndex<Item>(
  items: ArrayLike<Item>,
  isMatch: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(items[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
