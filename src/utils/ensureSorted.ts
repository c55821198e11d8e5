import { forEachInBatches } from './batches';
import type { Task } from './task';

/** Sorts `items` in place. A sort cannot yield, so it is skipped for the usual sorted input. */
export function* ensureSorted<Item>(
  items: Item[],
  compareItems: (first: Item, second: Item) => number,
): Task<void> {
  let isSorted = true;
  const checkOrder = (item: Item, index: number): void => {
    if (index > 0 && compareItems(items[index - 1], item) > 0) isSorted = false;
  };
  yield* forEachInBatches(items, checkOrder);
  if (!isSorted) items.sort(compareItems);
}
