import type { HistoryServices } from '@/history/createHistoryServices';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { StoreServices } from '@/saveJob/saveServices';
import type { BatchFiles } from '@/types/services';
import type { DeviceLocale } from '@/types/settings';

export interface BatchServices extends StoreServices, HistoryServices {
  batchFiles: BatchFiles;
  locale: DeviceLocale;
}

/** Lives from a start or a resume until the batch next pauses or ends. */
export interface ItemLoader<Item> {
  /**
   * Called for one item at a time, oldest first, and never for one that is saved. Resolves null
   * when there is nothing to change. `createItemProblem` converts a rejection.
   */
  loadItem(item: Item): Promise<WorkoutChanges | null>;
}
