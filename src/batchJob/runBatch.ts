import type { Batch, BatchState } from './batch';
import { isExportKind } from './batchItem';
import type { BatchRun, QueuedItem } from './batchRun';
import { exportItems } from './export/exportItems';
import { findReadableStart } from './findReadableStart';
import { createImportLoader } from './import/createImportLoader';
import { MAX_GROUP_SIZE, saveItems } from './saveItems';

interface RunOptions extends Pick<
  BatchRun,
  'services' | 'choices' | 'isCanceled' | 'recordOutcome'
> {
  onProgress: (progress: Partial<Pick<BatchState, 'outcomes' | 'remainingMs'>>) => void;
}

function listNextItems({ kind, items }: Batch, outcomes: Batch['outcomes']): QueuedItem[] {
  const maxCount = kind === 'import' || kind === 'undo' ? MAX_GROUP_SIZE : 1;
  const nextItems: QueuedItem[] = [];
  let index = outcomes.indexOf(null);
  while (index >= 0 && nextItems.length < maxCount) {
    nextItems.push({ index, item: items[index] });
    index = outcomes.indexOf(null, index + 1);
  }
  return nextItems;
}

/** Resolves true when every item has an outcome, and false if canceled. Rejects with a blocker. */
export async function runBatch(batch: Batch, options: RunOptions): Promise<boolean> {
  const { batchId, kind } = batch;
  const { services, onProgress } = options;
  const startMs = services.getNowMs();
  const outcomes = batch.outcomes.slice();
  const initialCount = outcomes.filter((outcome) => outcome === null).length;
  let remainingCount = initialCount;
  const run: BatchRun = {
    ...options,
    batchId,
    readableFromMs: kind === 'import' ? await findReadableStart(services) : -Infinity,
    importLoader: createImportLoader(options, batchId),
    async recordOutcome(itemIndex, outcome) {
      await options.recordOutcome(itemIndex, outcome);
      outcomes[itemIndex] = outcome;
      remainingCount -= 1;
      onProgress({ outcomes: outcomes.slice() });
      await services.yieldControl();
    },
  };

  const runItems = isExportKind(kind) ? exportItems : saveItems;
  while (remainingCount > 0 && !run.isCanceled()) {
    await runItems(run, listNextItems(batch, outcomes));
    if (remainingCount === initialCount) continue;
    const msPerItem = (services.getNowMs() - startMs) / (initialCount - remainingCount);
    onProgress({ remainingMs: msPerItem * remainingCount });
  }
  return remainingCount === 0;
}
