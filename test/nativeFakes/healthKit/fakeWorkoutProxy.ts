import type { LocationForSaving, Quantity, WorkoutRoute } from '@kingstinct/react-native-healthkit';
import type {
  MetadataInput,
  NativeWorkout,
  WorkoutProxy,
} from '@/healthStore/healthKit/nativeTypes';
import type { TimeRange } from '@/types/time';
import { divideRange } from '@/utils/timeRanges';
import { APP_SOURCE, createUuid, type FakeHealthKit, type WorkoutObject } from './FakeHealthKit';
import { parseUnit, ROUTE_IDENTIFIER } from './typeCatalog';
import { validateLocations } from './validation';

const PAUSE_EVENT = 1;
const RESUME_EVENT = 2;

function computeDurationSec({ startMs, endMs, events }: WorkoutObject): number {
  let activeMs = 0;
  let activeSinceMs: number | null = startMs;
  for (const event of [...events, { type: PAUSE_EVENT, startMs: endMs }]) {
    if (event.type === RESUME_EVENT) activeSinceMs ??= event.startMs;
    if (event.type === PAUSE_EVENT && activeSinceMs !== null) {
      activeMs += event.startMs - activeSinceMs;
      activeSinceMs = null;
    }
  }
  return activeMs / 1000;
}

/** Like the wrapper, `Date` truncates fractions of a millisecond. */
function serializeRange({ startMs, endMs }: TimeRange) {
  return { startDate: new Date(startMs), endDate: new Date(endMs) };
}

function serializeQuantity(quantity: number | undefined, unit: string): Quantity | undefined {
  return quantity === undefined ? undefined : { unit, quantity };
}

function serializeMetadata({ strings, booleans, numbers, quantities }: MetadataInput) {
  const metadata: NativeWorkout['metadata'] = { ...strings, ...booleans, ...numbers };
  for (const [key, { unit, value }] of Object.entries(quantities)) {
    const { baseUnit, size } = parseUnit(unit);
    metadata[key] = { unit: baseUnit, quantity: value * size };
  }
  return metadata;
}

function serializeWorkout(workout: WorkoutObject): NativeWorkout {
  const { uuid, identifier, activityType, segmentActivityTypes = [activityType] } = workout;
  const duration = workout.durationSec ?? computeDurationSec(workout);
  const activityRanges = divideRange(
    workout,
    (workout.endMs - workout.startMs) / segmentActivityTypes.length,
  );
  return {
    ...serializeRange(workout),
    uuid,
    workoutActivityType: activityType,
    duration: { unit: 's', quantity: duration },
    totalDistance: serializeQuantity(workout.distanceM, 'meters'),
    totalEnergyBurned: serializeQuantity(workout.energyKcal, 'kcal'),
    totalSwimmingStrokeCount: serializeQuantity(workout.strokeCount, 'count'),
    totalFlightsClimbed: serializeQuantity(workout.flightCount, 'count'),
    events: workout.events.map((event) => ({
      ...serializeRange(event),
      type: event.type,
      metadata: serializeMetadata(event.metadata),
    })),
    activities: segmentActivityTypes.map((segmentType, index) => ({
      ...serializeRange(activityRanges[index]),
      uuid,
      duration,
      activityType: segmentType,
    })),
    metadata: serializeMetadata(workout.metadata),
    device: Object.keys(workout.device).length > 0 ? workout.device : undefined,
    sourceRevision: { source: workout.source, operatingSystemVersion: '18.0.0' },
    hasUndeterminedDuration: false,
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
  };
}

function getRoutes(healthKit: FakeHealthKit, workoutId: string): WorkoutRoute[] {
  const routes = healthKit
    .queryObjects(healthKit.routes, ROUTE_IDENTIFIER)
    .filter((route) => route.workoutId === workoutId);
  // The query has no sort order.
  return routes.reverse().map(({ locations }) => ({
    locations: locations.map((location) => ({ ...location, speedAccuracy: -1 })),
  }));
}

function saveRoute(
  healthKit: FakeHealthKit,
  workoutId: string,
  locations: readonly LocationForSaving[],
): boolean {
  healthKit.assertSharing(ROUTE_IDENTIFIER);
  validateLocations(locations, healthKit.getWorkout(workoutId));
  const identity = { uuid: createUuid(), identifier: ROUTE_IDENTIFIER };
  healthKit.routes.add({ ...identity, source: APP_SOURCE, workoutId, locations });
  return true;
}

/** Returns the members of the wrapper's proxy that the app uses. After `dispose`, each throws. */
export function createWorkoutProxy(healthKit: FakeHealthKit, workout: WorkoutObject): WorkoutProxy {
  const { uuid } = workout;
  const members: Partial<WorkoutProxy> = {
    uuid,
    toJSON: () => serializeWorkout(workout),
    getWorkoutRoutes: () => healthKit.runCall('getWorkoutRoutes', () => getRoutes(healthKit, uuid)),
    saveWorkoutRoute: (locations) =>
      healthKit.runCall('saveWorkoutRoute', () => saveRoute(healthKit, uuid, locations)),
    dispose: () => {
      healthKit.undisposedProxyCount -= 1;
      revoke();
    },
  };
  const { proxy, revoke } = Proxy.revocable(members as WorkoutProxy, {});
  healthKit.undisposedProxyCount += 1;
  return proxy;
}
