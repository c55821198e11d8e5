export function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (first: Item, second: Item) => boolean = Object.is,
): boolean {
  return (
    first.length === second.length && first.every((item, index) => isEqual(item, second[index]))
  );
}
