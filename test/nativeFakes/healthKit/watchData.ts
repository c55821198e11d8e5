import type { LocationForSaving, Source } from '@kingstinct/react-native-healthkit';
import type { EventInput, MetadataInput } from '@/healthStore/healthKit/nativeTypes';
import { EVENT_TYPES } from '@/healthStore/healthKit/workoutEvents';
import type { MetricSample } from '@/workout/model/metric';
import { buildRange, START_MS } from '../../builders/workouts';
import {
  createUuid,
  type FakeHealthKit,
  type SampleObject,
  type WorkoutObject,
} from './FakeHealthKit';
import { QUANTITY_PREFIX, ROUTE_IDENTIFIER, WORKOUT_IDENTIFIER } from './typeCatalog';

// These functions add objects without validation, in forms that this app never writes.

const WATCH_SOURCE: Source = { name: 'Apple Watch', bundleIdentifier: 'com.apple.health.1' };

export type WorkoutOverrides = Partial<Omit<WorkoutObject, 'metadata'> & MetadataInput>;

/** Adds a 50-minute run, and returns its id. */
export function addWatchWorkout(
  healthKit: FakeHealthKit,
  overrides: WorkoutOverrides = {},
): string {
  const { strings = {}, booleans = {}, numbers = {}, quantities = {}, ...fields } = overrides;
  const uuid = createUuid();
  healthKit.workouts.add({
    ...buildRange(0, 3000),
    uuid,
    identifier: WORKOUT_IDENTIFIER,
    source: WATCH_SOURCE,
    activityType: 37,
    events: [],
    device: {},
    metadata: { strings, booleans, numbers, quantities },
    ...fields,
  });
  return uuid;
}

/** Adds one sample, which is a condensed series if it has several `entries`. */
export function addWatchSample(
  healthKit: FakeHealthKit,
  typeName: string,
  entries: MetricSample[],
  overrides: Partial<SampleObject> = {},
): void {
  healthKit.samples.add({
    uuid: createUuid(),
    identifier: QUANTITY_PREFIX + typeName,
    source: WATCH_SOURCE,
    entries,
    wasUserEntered: false,
    device: {},
    enumMetadata: {},
    ...overrides,
  });
}

export function addWatchRoute(
  healthKit: FakeHealthKit,
  workoutId: string,
  locations: LocationForSaving[],
): void {
  const identity = { uuid: createUuid(), identifier: ROUTE_IDENTIFIER, source: WATCH_SOURCE };
  healthKit.routes.add({ ...identity, workoutId, locations });
}

export function buildLocation(
  offsetSec: number,
  overrides: Partial<LocationForSaving> = {},
): LocationForSaving {
  return {
    date: new Date(START_MS + offsetSec * 1000),
    latitude: 47,
    longitude: 8,
    altitude: 400,
    horizontalAccuracy: 3,
    verticalAccuracy: 2,
    course: 0,
    speed: 3,
    ...overrides,
  };
}

export function buildEvent(
  name: keyof typeof EVENT_TYPES,
  fromSec: number,
  toSec = fromSec,
  metadata: Partial<MetadataInput> = {},
): EventInput {
  return {
    type: EVENT_TYPES[name],
    ...buildRange(fromSec, toSec),
    metadata: { strings: {}, booleans: {}, numbers: {}, quantities: {}, ...metadata },
  };
}
