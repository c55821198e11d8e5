import { filterInBatches, forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';

/** Indexes into a list. `endIndex` is exclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Repeats until no outlier is left, because removing one can reveal another beside it. */
export function* removeOutliers<Item>(
  items: readonly Item[],
  findOutliers: (items: readonly Item[]) => Task<IndexRange[]>,
): Task<readonly Item[]> {
  const runs = yield* findOutliers(items);
  if (runs.length === 0) return items;
  const outlierFlags = new Uint8Array(items.length);
  yield* forEachInBatches(runs, (run) => outlierFlags.fill(1, run.startIndex, run.endIndex));
  const validItems = yield* filterInBatches(items, (_item, index) => outlierFlags[index] === 0);
  return yield* removeOutliers(validItems, findOutliers);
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
