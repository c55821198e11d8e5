import type { WorkoutSummary } from '@/workout/model/workout';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import type { AdapterContext } from './adapterContext';
import { parseSaveId } from './clientRecordIds';
import type { SampleRecordType } from './library';
import type { GrantedPermissions } from './permissions';
import { RECORD_FORMATS, SAMPLE_RECORD_TYPES } from './recordTypes';
import { getSearchRange } from './sampleSelection';
import { parseSummary } from './sessionMapping';

async function findRecordIds(
  { client, packageName }: AdapterContext,
  workout: WorkoutSummary,
  recordType: SampleRecordType,
): Promise<string[]> {
  const range = getSearchRange(workout, RECORD_FORMATS[recordType].kind);
  const ids: string[] = [];
  for await (const { records } of client.readPages(recordType, range, packageName)) {
    for (const { metadata } of records) {
      if (parseSaveId(metadata.clientRecordId) === workout.saveId) ids.push(metadata.id);
    }
  }
  return ids;
}

/** Deletes by record id, because a time range would also delete the workout's replacement. */
export async function deleteSamples(
  context: AdapterContext,
  permissions: GrantedPermissions,
  workout: WorkoutSummary,
): Promise<void> {
  // Every id is collected first, so that a failed read or a denied type leaves the workout whole.
  const idsByType = new Map<SampleRecordType, string[]>();
  for (const type of SAMPLE_RECORD_TYPES) {
    // A type that the athlete does not share at all must not block every delete.
    if (!permissions.hasAccess('read', type) && !permissions.hasAccess('write', type)) continue;
    const ids = await findRecordIds(context, workout, type);
    if (ids.length > 0) permissions.requireAccess('write', type);
    idsByType.set(type, ids);
  }
  for (const [type, ids] of idsByType) await context.client.deleteRecords(type, ids);
}

/**
 * The session goes last: it holds the save id that a second call needs to find the remaining
 * records. Resolves that id, or null if there was no session.
 */
export async function deleteWorkout(context: AdapterContext, id: string): Promise<string | null> {
  const { client, packageName } = context;
  const permissions = await client.getPermissions();
  permissions.requireAccess('read', 'ExerciseSession');
  permissions.requireAccess('write', 'ExerciseSession');
  const session = await client.findSession(id);
  if (!session) return null;
  const workout = parseSummary(session, packageName);
  if (workout.saveId === null) {
    throw new HealthStoreError('notOwner', `Workout ${id} belongs to ${workout.sourceBundleId}`);
  }
  await deleteSamples(context, permissions, workout);
  await client.deleteRecords('ExerciseSession', [id]);
  return workout.saveId;
}
