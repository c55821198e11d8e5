import { createHistoryServices } from '@/history/createHistoryServices';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import type { StoreServices } from '@/saveJob/saveServices';
import { completeTask, skipYield } from '@/utils/task';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import type { InMemoryHealthStore } from './fakes/InMemoryHealthStore';

const FIXED_RUN_COUNT = 3;
const TRIMMED_MS = 10 * 60_000;

/** Replaces the newest runs of other apps with trimmed copies, which leaves their originals. */
export async function fixRecentRuns(
  store: InMemoryHealthStore,
  services: StoreServices,
): Promise<void> {
  const { runner } = createHistoryServices(services);
  const summaries = store
    .listExternally()
    .filter((summary) => summary.activityType === 'running' && !isOwnWorkout(store, summary));
  for (const { id, startMs, endMs } of summaries.slice(0, FIXED_RUN_COUNT)) {
    const original = await readWorkoutRecord(store, id, skipYield);
    const output = completeTask(
      trimWorkout(original.content, { startMs, endMs: endMs - TRIMMED_MS }),
    );
    await runner.runJob({ action: 'save', outputs: [output], originals: [original] });
  }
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
