import type { Task } from './task';

/** On an engine without a JIT, about 1 ms of work, or 4 ms with two binary searches for each item. */
const BATCH_SIZE = 500;

/** Calls `visitBatch` for consecutive index ranges (`endIndex` exclusive), yielding after each. */
export function* forEachBatch(
  itemCount: number,
  visitBatch: (startIndex: number, endIndex: number) => void,
  batchSize: number = BATCH_SIZE,
): Task<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
    visitBatch(startIndex, Math.min(startIndex + batchSize, itemCount));
    yield;
  }
}

export function forEachIndex(
  count: number,
  visitIndex: (index: number) => void,
  batchSize?: number,
): Task<void> {
  const visitBatch = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index += 1) visitIndex(index);
  };
  return forEachBatch(count, visitBatch, batchSize);
}

export function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  batchSize?: number,
): Task<void> {
  const visitBatch = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index += 1) visitItem(items[index], index);
  };
  return forEachBatch(items.length, visitBatch, batchSize);
}

export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  batchSize?: number,
): Task<Result[]> {
  const results: Result[] = [];
  yield* forEachInBatches(items, (item, index) => results.push(mapItem(item, index)), batchSize);
  return results;
}

export function* filterInBatches<Item>(
  items: readonly Item[],
  isIncluded: (item: Item, index: number) => boolean,
): Task<Item[]> {
  const results: Item[] = [];
  const visitItem = (item: Item, index: number): void => {
    if (isIncluded(item, index)) results.push(item);
  };
  yield* forEachInBatches(items, visitItem);
  return results;
}

/** Returns the index of the first item that satisfies `isMatch`, or -1. */
export function* findIndexInBatches<Item>(
  items: readonly Item[],
  isMatch: (item: Item, index: number) => boolean,
): Task<number> {
  for (let index = 0; index < items.length; index += 1) {
    if (isMatch(items[index], index)) return index;
    if (index % BATCH_SIZE === 0) yield;
  }
  return -1;
}
