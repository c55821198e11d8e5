import type { WorkoutSummary } from '@/workout/model/workout';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import type { AdapterContext } from './adapterContext';
import { parseSaveId } from './clientRecordIds';
import type { SampleRecordType } from './library';
import type { GrantedPermissions } from './permissions';
import { readOwnRecords } from './readOwnRecords';
import { isActivityAllowed, SAMPLE_RECORD_TYPES } from './recordTypes';
import { parseSummary } from './sessionMapping';

type OwnWorkout = Pick<WorkoutSummary, 'saveId' | 'startMs' | 'endMs' | 'activityType'>;

async function findRecordIds(
  context: AdapterContext,
  workouts: readonly OwnWorkout[],
  recordType: SampleRecordType,
): Promise<string[]> {
  const saveIds = new Set(workouts.map((workout) => workout.saveId));
  const ids: string[] = [];
  for await (const records of readOwnRecords(context, recordType, workouts)) {
    for (const { metadata } of records) {
      if (saveIds.has(parseSaveId(metadata.clientRecordId))) ids.push(metadata.id);
    }
  }
  return ids;
}

/** Deletes by record id, because a time range would also delete the workout's replacement. */
export async function deleteSamples(
  context: AdapterContext,
  permissions: GrantedPermissions,
  workouts: readonly OwnWorkout[],
): Promise<void> {
  // Every id is collected first, so that a failed read or a denied type leaves the workout whole.
  const idsByType = new Map<SampleRecordType, string[]>();
  for (const type of SAMPLE_RECORD_TYPES) {
    if (!workouts.some(({ activityType }) => isActivityAllowed(type, activityType))) continue;
    // A type that the athlete does not share at all must not block every delete.
    if (!permissions.hasAccess('read', type) && !permissions.hasAccess('write', type)) continue;
    const ids = await findRecordIds(context, workouts, type);
    if (ids.length > 0) permissions.requireAccess('write', type);
    idsByType.set(type, ids);
  }
  for (const [type, ids] of idsByType) await context.client.deleteRecords(type, ids);
}

async function requireSessionAccess({ client }: AdapterContext): Promise<GrantedPermissions> {
  const permissions = await client.getPermissions();
  permissions.requireAccess('read', 'ExerciseSession');
  permissions.requireAccess('write', 'ExerciseSession');
  return permissions;
}

/** A session goes last: it holds the save id that a second call needs to find the other records. */
async function deleteAllRecords(
  context: AdapterContext,
  permissions: GrantedPermissions,
  workouts: readonly WorkoutSummary[],
): Promise<void> {
  await deleteSamples(context, permissions, workouts);
  const sessionIds = workouts.map((workout) => workout.id);
  await context.client.deleteRecords('ExerciseSession', sessionIds);
}

/** `workouts` must be this app's. */
export async function deleteWorkoutGroup(
  context: AdapterContext,
  workouts: readonly WorkoutSummary[],
): Promise<void> {
  await deleteAllRecords(context, await requireSessionAccess(context), workouts);
}

/** Resolves the workout's save id, or null if there was no session. */
export async function deleteWorkout(context: AdapterContext, id: string): Promise<string | null> {
  const { client, packageName } = context;
  const permissions = await requireSessionAccess(context);
  const session = await client.findSession(id);
  if (!session) return null;
  const workout = parseSummary(session, packageName);
  if (workout.saveId === null) {
    throw new HealthStoreError('notOwner', `Workout ${id} belongs to ${workout.sourceBundleId}`);
  }
  await deleteAllRecords(context, permissions, [workout]);
  return workout.saveId;
}
