import type { YieldControl } from '@/types/time';
import type { WorkoutRecord, WorkoutSummary } from '../model/workout';
import type { GroupCalls, GroupWrites, HealthStore } from './healthStore';
import { readStoredRecord } from './readStoredRecord';

// Each function uses the `groupCalls` of a store that has them, and else one call for each workout.

async function mapInSequence<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}

function selectGroupCalls(
  { groupCalls }: HealthStore,
  workouts: readonly WorkoutSummary[],
): GroupCalls | undefined {
  return workouts.length > 1 && workouts.every(({ saveId }) => saveId) ? groupCalls : undefined;
}

export function getGroupWrites(store: HealthStore): GroupWrites {
  return (
    store.groupCalls ?? {
      writeWorkouts: (workouts) =>
        mapInSequence(workouts, ({ saveId, attributes }) => store.writeWorkout(saveId, attributes)),
      async writeSamples(parts) {
        for (const { id, series } of parts) await store.writeSamples(id, series);
      },
      writeRoutes: (parts) => mapInSequence(parts, ({ id, route }) => store.writeRoute(id, route)),
    }
  );
}

export async function* iterateStoredRecords(
  store: HealthStore,
  workouts: readonly WorkoutSummary[],
  yieldControl: YieldControl,
): AsyncGenerator<WorkoutRecord> {
  const groupCalls = selectGroupCalls(store, workouts);
  if (groupCalls) yield* groupCalls.readRecords(workouts);
  else for (const { id } of workouts) yield await readStoredRecord(store, id, yieldControl);
}

export async function readStoredRecords(
  store: HealthStore,
  workouts: readonly WorkoutSummary[],
  yieldControl: YieldControl,
): Promise<WorkoutRecord[]> {
  const records: WorkoutRecord[] = [];
  for await (const record of iterateStoredRecords(store, workouts, yieldControl)) {
    records.push(record);
  }
  return records;
}

export async function deleteWorkouts(
  store: HealthStore,
  workouts: readonly WorkoutSummary[],
): Promise<void> {
  await (selectGroupCalls(store, workouts)?.deleteWorkouts(workouts) ??
    mapInSequence(workouts, ({ id }) => store.deleteWorkout(id)));
}
