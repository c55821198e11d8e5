import { forEachBatch } from './batches';
import type { Task } from './task';

/** Returns the items of two sorted arrays in order. Unlike a sort, it can yield. */
export function* mergeSorted<Item>(
  first: readonly Item[],
  second: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): Task<Item[]> {
  const merged: Item[] = [];
  let [firstIndex, secondIndex] = [0, 0];
  yield* forEachBatch(first.length + second.length, (_startIndex, endIndex) => {
    while (merged.length < endIndex) {
      const isFirstNext =
        secondIndex === second.length ||
        (firstIndex < first.length && compareItems(first[firstIndex], second[secondIndex]) <= 0);
      merged.push(isFirstNext ? first[firstIndex++] : second[secondIndex++]);
    }
  });
  return merged;
}

/** Takes about 1 ms to sort on an engine without a JIT. */
const MAX_UNINTERRUPTED_COUNT = 250;

/** A stable sort that can yield. */
export function* sortInBatches<Item>(
  items: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): Task<Item[]> {
  if (items.length <= MAX_UNINTERRUPTED_COUNT) return [...items].sort(compareItems);
  const middleIndex = Math.floor(items.length / 2);
  const first = yield* sortInBatches(items.slice(0, middleIndex), compareItems);
  const second = yield* sortInBatches(items.slice(middleIndex), compareItems);
  return yield* mergeSorted(first, second, compareItems);
}
