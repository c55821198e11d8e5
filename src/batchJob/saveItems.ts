import type { ChangeRequest, SaveRequest } from '@/saveJob/saveJob';
import { countParts } from '@/saveJob/verifyWorkout';
import { assertNoBlocker, finishItem, type BatchRun, type QueuedItem } from './batchRun';
import { createFailedOutcome, type ItemOutcome } from './itemOutcome';
import { isItemDone, loadRequest } from './loadRequest';
import { runRequest } from './runRequest';

/** A group of one-hour workouts costs Health Connect about 20 writes and 20 reads. */
export const MAX_GROUP_SIZE = 12;
/** The samples and points at which a group is closed, which bounds its memory. */
const MAX_GROUP_SAMPLE_COUNT = 350_000;

interface NewWorkoutItem extends QueuedItem {
  request: ChangeRequest;
}

function isNewWorkout(request: SaveRequest): request is ChangeRequest {
  return (
    request.action === 'save' && request.outputs.length === 1 && request.originals.length === 0
  );
}

function countSamples({ outputs: [content] }: ChangeRequest): number {
  return Object.values(countParts(content)).reduce((sum, count) => sum + count, 0);
}

async function saveAlone({ services }: BatchRun, request: SaveRequest): Promise<ItemOutcome> {
  const getOutcome = await runRequest(services, request);
  return getOutcome(0);
}

/** Saves `group` as one job. If that is rolled back, each item gets a job of its own. */
async function saveGroup(run: BatchRun, group: readonly NewWorkoutItem[]): Promise<void> {
  const getOutcome = await runRequest(run.services, {
    ...group[0].request,
    outputs: group.flatMap(({ request }) => request.outputs),
    saveIds: group.flatMap(({ request }) => request.saveIds ?? []),
  });
  const retryItem = async (item: NewWorkoutItem): Promise<ItemOutcome> =>
    (await isItemDone(run, item)) ? { state: 'done' } : saveAlone(run, item.request);

  for (const [outputIndex, item] of group.entries()) {
    let outcome = getOutcome(outputIndex);
    if (outcome.state === 'failed' && group.length > 1) {
      assertNoBlocker(run, outcome);
      if (run.isCanceled()) return;
      outcome = await retryItem(item).catch(createFailedOutcome);
    }
    await finishItem(run, item.index, outcome);
  }
}

async function prepareItem(run: BatchRun, item: QueuedItem): Promise<SaveRequest | ItemOutcome> {
  if (await isItemDone(run, item)) return { state: 'done' };
  return (await loadRequest(run, item)) ?? { state: 'unchanged' };
}

/** Saves the first of `items`, and as many more as fit in memory. Rejects with a blocker. */
export async function saveItems(run: BatchRun, items: readonly QueuedItem[]): Promise<void> {
  const group: NewWorkoutItem[] = [];
  let sampleCount = 0;
  for (const item of items) {
    if (sampleCount >= MAX_GROUP_SAMPLE_COUNT) break;
    const request = await prepareItem(run, item).catch(createFailedOutcome);
    if (run.isCanceled()) return;
    if ('state' in request) {
      await finishItem(run, item.index, request);
    } else if (isNewWorkout(request)) {
      group.push({ ...item, request });
      sampleCount += countSamples(request);
    } else {
      await finishItem(run, item.index, await saveAlone(run, request));
    }
  }
  if (group.length > 0) await saveGroup(run, group);
}
