import { filterInBatches, forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';

/** Returns how many consecutive items from `index` on are outliers; 0 if that item is valid. */
export type OutlierCounter<Item> = (items: readonly Item[], index: number) => number;

/** Indexes into a list. `endIndex` is exclusive. */
interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Repeats until no outlier is left, because removing one can reveal another beside it. */
export function* removeOutliers<Item>(
  items: readonly Item[],
  countOutliers: OutlierCounter<Item>,
): Task<readonly Item[]> {
  let nextIndex = 0;
  const isValid = (_item: Item, index: number): boolean => {
    // The item after an outlier is tested in the next pass, against its new predecessor.
    if (index > nextIndex || index === 0) nextIndex = index + countOutliers(items, index);
    return index === nextIndex;
  };
  const validItems = yield* filterInBatches(items, isValid);
  if (validItems.length === items.length) return items;
  return yield* removeOutliers(validItems, countOutliers);
}

/** Returns each run of consecutive `items` that its subsequence `keptItems` lacks. */
export function* listRemovedRuns<Item>(
  items: readonly Item[],
  keptItems: readonly Item[],
): Task<IndexRange[]> {
  const runs: IndexRange[] = [];
  let keptCount = 0;
  const visitItem = (item: Item, index: number): void => {
    const lastRun = runs[runs.length - 1];
    if (item === keptItems[keptCount]) keptCount += 1;
    else if (lastRun?.endIndex === index) lastRun.endIndex += 1;
    else runs.push({ startIndex: index, endIndex: index + 1 });
  };
  if (keptItems.length < items.length) yield* forEachInBatches(items, visitItem);
  return runs;
}
