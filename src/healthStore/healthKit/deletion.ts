import type {
  FilterForSamples,
  SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import type { WorkoutSummary } from '@/workout/model/workout';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { getAccessState, ROUTE_TYPE, WORKOUT_TYPE } from './authorization';
import { isNoDataError } from './errors';
import type { NativeHealthKit, WorkoutProxy } from './nativeTypes';
import { listMetricTypes, type MetricType } from './quantityTypes';

type PartType = MetricType | typeof ROUTE_TYPE;

/** Resolves the deleted count. HealthKit deletes only this app's objects, and reports no others. */
async function deleteObjects(
  { wrapper }: NativeHealthKit,
  identifier: SampleTypeIdentifierWriteable,
  filter: FilterForSamples,
): Promise<number> {
  try {
    return await wrapper.deleteObjects(identifier, filter);
  } catch (error) {
    if (isNoDataError(error)) return 0;
    throw error;
  }
}

async function hasStoredPart(
  { extras }: NativeHealthKit,
  proxy: WorkoutProxy,
  type: PartType,
): Promise<boolean> {
  if (type.kind === 'route') return (await proxy.getWorkoutRoutes()).length > 0;
  return (await extras.getSamples({ ...type, workoutId: proxy.uuid })).values.length > 0;
}

async function deletePart(
  native: NativeHealthKit,
  proxy: WorkoutProxy,
  type: PartType,
): Promise<void> {
  if (type.kind !== 'effortScore') {
    await deleteObjects(native, type.identifier, { workout: proxy });
    return;
  }
  // The workout filter does not match effort samples.
  const { uuids } = await native.extras.getSamples({ ...type, workoutId: proxy.uuid });
  if (uuids.length > 0) await deleteObjects(native, type.identifier, { uuids });
}

/**
 * Samples and routes outlive their workout and can be found only through it, so it is deleted
 * last. Nothing is deleted if the workout has a part whose write access was revoked.
 */
export async function deleteOwnWorkout(
  native: NativeHealthKit,
  proxy: WorkoutProxy,
  { id, activityType }: WorkoutSummary,
): Promise<void> {
  const partTypes = [...listMetricTypes(native.iosMajorVersion, activityType), ROUTE_TYPE];
  for (const type of partTypes) {
    if (getAccessState(native, type) === 'denied' && (await hasStoredPart(native, proxy, type))) {
      throw new HealthStoreError('accessDenied', `Access to ${type.identifier} is denied`);
    }
  }
  for (const type of partTypes) {
    if (getAccessState(native, type) === 'granted') await deletePart(native, proxy, type);
  }
  const deletedCount = await deleteObjects(native, WORKOUT_TYPE.identifier, { uuids: [id] });
  if (deletedCount === 0) throw new HealthStoreError('failed', `Workout ${id} was not deleted`);
}
