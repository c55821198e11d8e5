import { isChangedByBatch } from '@/saveJob/planJob';
import type { SaveRequest } from '@/saveJob/saveJob';
import type { BatchRun, QueuedItem } from './batchRun';

/** It follows from the item's position, so every attempt has the same one. */
function getSaveId(batchId: string, itemIndex: number, outputIndex: number): string {
  return `${batchId}-${itemIndex}-${outputIndex}`;
}

/** True when an earlier attempt has made the change of the item. Settles one that is pending. */
export function isItemDone(
  { services, batchId }: BatchRun,
  { index }: QueuedItem,
): Promise<boolean> {
  const key = getSaveId(batchId, index, 0);
  return services.runner.runExclusively(() =>
    isChangedByBatch(services.saveServices, batchId, key),
  );
}

/** Resolves null when the item has nothing to change. */
export async function loadRequest(
  run: BatchRun,
  { index, item }: QueuedItem,
): Promise<SaveRequest | null> {
  const { batchId } = run;
  const changes = await run.importLoader.loadItem(item);
  if (!changes) return null;
  const saveIds = changes.outputs.map((_, outputIndex) => getSaveId(batchId, index, outputIndex));
  return { ...changes, action: saveIds.length > 0 ? 'save' : 'delete', batchId, saveIds };
}
