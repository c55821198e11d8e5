import { findDeleteError } from '@/saveJob/jobResults';
import type { ChangeRequest, SaveRequest, SaveResult } from '@/saveJob/saveJob';
import { countParts } from '@/saveJob/verifyWorkout';
import { assertNoObstacle, finishItem, type BatchRun, type QueuedItem } from './batchRun';
import { createFailedOutcome, createSaveProblem, type ItemOutcome } from './itemOutcome';
import { isItemDone, loadRequest } from './loadRequest';

/** A group costs Health Connect about 20 writes and 20 reads. */
export const MAX_GROUP_SIZE = 12;
/** The samples and points at which a group is closed, which bounds its memory. */
const MAX_GROUP_SAMPLE_COUNT = 300_000;

interface NewWorkoutItem extends QueuedItem {
  request: ChangeRequest;
}

function isNewWorkout(request: SaveRequest): request is ChangeRequest {
  return request.action === 'save' && request.originals.length === 0;
}

function countSamples(group: readonly NewWorkoutItem[]): number {
  return group
    .flatMap(({ request }) => request.outputs)
    .flatMap((content) => Object.values(countParts(content)))
    .reduce((sum, count) => sum + count, 0);
}

function createOutcome(result: SaveResult): ItemOutcome {
  const error = 'errorCode' in result ? result : findDeleteError(result.keptOriginals);
  return error ? { state: 'failed', problem: createSaveProblem(error) } : { state: 'done' };
}

async function runRequest({ services }: BatchRun, request: SaveRequest): Promise<ItemOutcome> {
  return createOutcome(await services.runner.runJob(request));
}

/** Saves `group` as one job. If that is rolled back, each item gets a job of its own. */
async function saveGroup(run: BatchRun, group: readonly NewWorkoutItem[]): Promise<void> {
  const outcome = await runRequest(run, {
    ...group[0].request,
    outputs: group.flatMap(({ request }) => request.outputs),
    saveIds: group.flatMap(({ request }) => request.saveIds ?? []),
  });
  assertNoObstacle(run, outcome);
  const retryItem = async (item: NewWorkoutItem): Promise<ItemOutcome> =>
    (await isItemDone(run, item)) ? { state: 'done' } : runRequest(run, item.request);

  for (const item of group) {
    const isFinal = outcome.state === 'done' || group.length === 1;
    if (!isFinal && run.isCanceled()) return;
    const itemOutcome = isFinal ? outcome : await retryItem(item).catch(createFailedOutcome);
    await finishItem(run, item.index, itemOutcome);
  }
}

async function prepareItem(run: BatchRun, item: QueuedItem): Promise<SaveRequest | ItemOutcome> {
  if (await isItemDone(run, item)) return { state: 'done' };
  return (await loadRequest(run, item)) ?? { state: 'unchanged' };
}

/** Saves the first of `items`, and as many more as fit in memory. Rejects with an obstacle. */
export async function saveItems(run: BatchRun, items: readonly QueuedItem[]): Promise<void> {
  const group: NewWorkoutItem[] = [];
  for (const item of items) {
    const request = await prepareItem(run, item).catch(createFailedOutcome);
    if (run.isCanceled()) return;
    if ('state' in request) await finishItem(run, item.index, request);
    else if (isNewWorkout(request)) group.push({ ...item, request });
    else await finishItem(run, item.index, await runRequest(run, request));
    if (countSamples(group) >= MAX_GROUP_SAMPLE_COUNT) break;
  }
  if (group.length > 0) await saveGroup(run, group);
}
