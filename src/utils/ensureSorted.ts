import type { YieldControl } from '@/types/time';
import { forEachInBatches } from './batches';

/** Sorts `items` in place. A sort cannot yield, so it is skipped for the usual sorted input. */
export async function ensureSorted<Item>(
  items: Item[],
  compareItems: (first: Item, second: Item) => number,
  yieldControl: YieldControl,
): Promise<void> {
  let isSorted = true;
  const checkOrder = (item: Item, index: number): void => {
    if (index > 0 && compareItems(items[index - 1], item) > 0) isSorted = false;
  };
  await forEachInBatches(items, checkOrder, yieldControl);
  if (!isSorted) items.sort(compareItems);
}
