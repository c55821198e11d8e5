import type {
  DateFilter,
  FilterForSamples,
  WorkoutQueryOptions,
} from '@kingstinct/react-native-healthkit';
import type { HealthKitWrapper, WorkoutProxy } from '@/healthStore/healthKit/nativeTypes';
import type { TimeRange } from '@/types/time';
import { APP_SOURCE, type FakeHealthKit, type StoredObject } from './FakeHealthKit';
import { createWorkoutProxy } from './fakeWorkoutProxy';
import { assertArgument, createNativeError } from './nativeErrors';
import { isEffortType, WORKOUT_IDENTIFIER } from './typeCatalog';

type AuthorizationRequest = Parameters<HealthKitWrapper['requestAuthorization']>[0];

function assertClauses(filter: object, supportedClauses: string[]): void {
  for (const clause of Object.keys(filter)) {
    assertArgument(supportedClauses.includes(clause), `The fake has no ${clause} filter`);
  }
}

function matchesDates({ startMs, endMs }: TimeRange, filter: DateFilter = {}): boolean {
  const fromMs = filter.startDate?.getTime() ?? -Infinity;
  const toMs = filter.endDate?.getTime() ?? Infinity;
  return (
    (filter.strictStartDate ? startMs : endMs) >= fromMs &&
    (filter.strictEndDate ? endMs : startMs) < toMs
  );
}

function queryWorkouts(
  healthKit: FakeHealthKit,
  { filter = {}, limit, ascending }: WorkoutQueryOptions,
): WorkoutProxy[] {
  assertClauses(filter, ['uuids', 'date']);
  // The wrapper drops malformed UUIDs. What an empty set matches is undocumented.
  const uuids = filter.uuids?.filter((uuid) => /^[\dA-F-]{36}$/.test(uuid)) ?? [];
  return healthKit
    .queryObjects(healthKit.workouts, WORKOUT_IDENTIFIER)
    .filter((workout) => uuids.length === 0 || uuids.includes(workout.uuid))
    .filter((workout) => matchesDates(workout, filter.date))
    .filter((workout) => workout.startMs >= (healthKit.historyStartMs ?? -Infinity))
    .sort((first, second) => (ascending ? 1 : -1) * (first.startMs - second.startMs))
    .slice(0, limit > 0 ? limit : undefined)
    .map((workout) => createWorkoutProxy(healthKit, workout));
}

/** Leaves the samples and routes of a deleted workout, and skips another app's objects silently. */
function deleteObjects(healthKit: FakeHealthKit, identifier: string, filter: FilterForSamples) {
  const { uuids = [], workout } = filter;
  assertClauses(filter, ['uuids', 'workout']);
  assertArgument(uuids.length > 0 || workout, 'Unable to create predicate for deleting objects');
  healthKit.assertSharing(identifier);
  healthKit.assertUnlocked();
  const isMatch = (object: StoredObject) =>
    object.identifier === identifier &&
    (uuids.length === 0 || uuids.includes(object.uuid)) &&
    (!workout || (object.workoutId === workout.uuid && !isEffortType(identifier)));

  const collections: Set<StoredObject>[] = [
    healthKit.workouts,
    healthKit.samples,
    healthKit.routes,
  ];
  const matches = collections.flatMap((objects) => [...objects].filter(isMatch));
  if (matches.length === 0) throw createNativeError('noData', 'No data for the predicate');
  const ownMatches = matches.filter((object) => object.source === APP_SOURCE);
  for (const objects of collections) ownMatches.forEach((object) => objects.delete(object));
  return ownMatches.length;
}

/** Resolves true after a denial too, and changes no earlier decision. */
function requestAuthorization(healthKit: FakeHealthKit, request: AuthorizationRequest): boolean {
  const toShare: readonly string[] = request.toShare ?? [];
  const toRead: readonly string[] = request.toRead ?? [];
  const { canRead, canShare } = healthKit.promptAnswer;
  for (const identifier of [...toShare, ...toRead]) {
    if (healthKit.getPermission(identifier)) continue;
    healthKit.permissions.set(identifier, {
      canRead: canRead && toRead.includes(identifier),
      canShare: canShare && toShare.includes(identifier),
    });
  }
  return true;
}

/** Returns a fake of `@kingstinct/react-native-healthkit`. */
export function createFakeWrapper(healthKit: FakeHealthKit): HealthKitWrapper {
  return {
    isHealthDataAvailable: () => healthKit.isAvailable,
    currentAppSource: () => APP_SOURCE as ReturnType<HealthKitWrapper['currentAppSource']>,

    authorizationStatusFor: (identifier) => {
      const permission = healthKit.getPermission(identifier);
      if (!permission) return 0;
      return permission.canShare ? 2 : 1;
    },

    requestAuthorization: (request) =>
      healthKit.runCall('requestAuthorization', () => requestAuthorization(healthKit, request)),

    getEarliestAuthorizedSampleDates: (identifiers) =>
      healthKit.runCall('getEarliestAuthorizedSampleDates', () => {
        const { historyStartMs } = healthKit;
        if (historyStartMs === null) return {};
        return Object.fromEntries(identifiers.map((key) => [key, new Date(historyStartMs)]));
      }),

    queryWorkoutSamples: (options) =>
      healthKit.runCall('queryWorkoutSamples', () => queryWorkouts(healthKit, options)),

    deleteObjects: (identifier, filter) =>
      healthKit.runCall('deleteObjects', () => deleteObjects(healthKit, identifier, filter)),
  };
}
