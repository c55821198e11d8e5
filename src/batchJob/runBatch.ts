import type { Batch } from './batch';
import type { BatchRun, QueuedItem } from './batchRun';
import { createImportLoader } from './import/createImportLoader';
import { MAX_GROUP_SIZE, saveItems } from './saveItems';

function listNextItems({ items, outcomes }: Batch): QueuedItem[] {
  const nextItems: QueuedItem[] = [];
  let index = outcomes.indexOf(null);
  while (index >= 0 && nextItems.length < MAX_GROUP_SIZE) {
    nextItems.push({ index, item: items[index] });
    index = outcomes.indexOf(null, index + 1);
  }
  return nextItems;
}

/** Resolves true when every item has an outcome, and false if canceled. Rejects with an obstacle. */
export async function runBatch(
  options: Omit<BatchRun, 'importLoader'>,
  getBatch: () => Batch,
): Promise<boolean> {
  const run = { ...options, importLoader: createImportLoader(options.services, options.batchId) };
  try {
    while (!run.isCanceled()) {
      const items = listNextItems(getBatch());
      if (items.length === 0) return true;
      await saveItems(run, items);
    }
    return false;
  } finally {
    await run.importLoader.close();
  }
}
