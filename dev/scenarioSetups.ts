import { createHistoryServices } from '@/history/createHistoryServices';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import type { StoreServices } from '@/saveJob/saveServices';
import { completeTask, skipYield } from '@/utils/task';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { WorkoutSummary } from '@/workout/model/workout';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import type { InMemoryHealthStore } from './fakes/InMemoryHealthStore';
import { listArchivedSeeds } from './sampleData/sampleArchive';
import { createTriathlon } from './sampleData/triathlon';

const FIXED_RUN_COUNT = 3;
const TRIMMED_MS = 10 * 60_000;

function listForeignRuns(store: InMemoryHealthStore): WorkoutSummary[] {
  return store
    .listExternally()
    .filter((summary) => summary.activityType === 'running' && !isOwnWorkout(store, summary));
}

async function trimRuns(services: StoreServices, summaries: WorkoutSummary[]): Promise<void> {
  const { runner } = createHistoryServices(services);
  for (const { id, startMs, endMs } of summaries) {
    const original = await readWorkoutRecord(services.healthStore, id, skipYield);
    const range = { startMs, endMs: endMs - TRIMMED_MS };
    const output = completeTask(trimWorkout(original.content, range));
    await runner.runJob({ action: 'save', outputs: [output], originals: [original] });
  }
}

/** Replaces the newest runs of other apps with trimmed copies, which leaves their originals. */
export function fixRecentRuns(store: InMemoryHealthStore, services: StoreServices): Promise<void> {
  return trimRuns(services, listForeignRuns(store).slice(0, FIXED_RUN_COUNT));
}

/** Leaves what Apple Health shows when reading is turned off: only the workouts of this app. */
export async function hideFixedOriginals(
  store: InMemoryHealthStore,
  services: StoreServices,
): Promise<void> {
  await fixRecentRuns(store, services);
  for (const summary of store.listExternally()) {
    if (!isOwnWorkout(store, summary)) store.deleteExternally(summary.id);
  }
}

/** Leaves a partial copy of the newest run, whose original the athlete has deleted since. */
export async function interruptReplacement(
  store: InMemoryHealthStore,
  services: StoreServices,
): Promise<void> {
  const [summary] = listForeignRuns(store);
  store.injectFailure('writeSamples');
  store.injectFailure('deleteWorkout');
  await trimRuns(services, [summary]);
  store.deleteExternally(summary.id);
}

/** Refuses the read-back of the first workout with a route, as a phone that has been locked does. */
export async function refuseFirstReadBack(store: InMemoryHealthStore): Promise<void> {
  const writeRoute = store.writeRoute.bind(store);
  store.writeRoute = (id, route) => {
    store.writeRoute = writeRoute;
    store.injectFailure('getWorkout', 'locked');
    store.injectFailure('listWorkouts', 'locked');
    return writeRoute(id, route);
  };
}

export async function addTriathlon(store: InMemoryHealthStore): Promise<void> {
  store.addSeed(createTriathlon(Date.now(), store.capabilities));
}

/**
 * Generates the recordings that a review of the sample archive reads. The store would otherwise do
 * that during the review, on the JavaScript thread, which a native store does not use.
 */
export async function generateArchivedRecordings(store: InMemoryHealthStore): Promise<void> {
  const startsMs = new Set(listArchivedSeeds(Date.now()).map((seed) => seed.attributes.startMs));
  for (const { id, startMs } of store.listExternally()) {
    if (startsMs.has(startMs)) await store.getRoute(id);
  }
}
