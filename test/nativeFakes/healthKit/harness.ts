import { ROUTE_TYPE, WORKOUT_TYPE } from '@/healthStore/healthKit/authorization';
import { HealthKitStore } from '@/healthStore/healthKit/HealthKitStore';
import { METRIC_TYPES } from '@/healthStore/healthKit/quantityTypes';
import { skipYield } from '@/utils/task';
import type { WorkoutContent, WorkoutPart } from '@/workout/model/workout';
import { writeWorkoutContent } from '@dev/writeWorkoutContent';
import { GARMIN_SOURCE } from '../../builders/workouts';
import type { StoreHarness } from '../storeHarness';
import { createFakeExtras } from './fakeExtras';
import { ALLOWED, DENIED, FakeHealthKit } from './FakeHealthKit';
import { createFakeWrapper } from './fakeWrapper';

const FOREIGN_SOURCE = {
  name: GARMIN_SOURCE.sourceName,
  bundleIdentifier: GARMIN_SOURCE.sourceBundleId,
};

export function createStoreOnFake(
  healthKit: FakeHealthKit,
  yieldControl = skipYield,
): HealthKitStore {
  const native = {
    wrapper: createFakeWrapper(healthKit),
    extras: createFakeExtras(healthKit),
    iosMajorVersion: healthKit.iosMajorVersion,
  };
  return new HealthKitStore(native, yieldControl);
}

/** Writes to a second fake, so that the permissions and interceptor of `healthKit` do not apply. */
async function seedForeignWorkout(healthKit: FakeHealthKit, content: WorkoutContent) {
  const staging = new FakeHealthKit();
  staging.iosMajorVersion = healthKit.iosMajorVersion;
  const id = await writeWorkoutContent(createStoreOnFake(staging), 'foreign-id', content);
  const source = FOREIGN_SOURCE;
  for (const workout of staging.workouts) healthKit.workouts.add({ ...workout, source });
  for (const sample of staging.samples) healthKit.samples.add({ ...sample, source });
  for (const route of staging.routes) healthKit.routes.add({ ...route, source });
  return id;
}

function setAccess(healthKit: FakeHealthKit, part: WorkoutPart | 'workout', isGranted: boolean) {
  for (const { kind, identifier } of [WORKOUT_TYPE, ROUTE_TYPE, ...METRIC_TYPES]) {
    if (kind === part) healthKit.permissions.set(identifier, isGranted ? ALLOWED : DENIED);
  }
}

export function createHealthKitHarness(healthKit = new FakeHealthKit()): StoreHarness {
  const { workouts, samples, routes } = healthKit;
  return {
    createStore: () => createStoreOnFake(healthKit),
    getNativeSamples: createFakeExtras(healthKit).getSamples,
    seedForeignWorkout: (content) => seedForeignWorkout(healthKit, content),
    deleteExternally: (id) => healthKit.deleteWorkoutAndData(id),
    setAccess: (part, isGranted) => setAccess(healthKit, part, isGranted),
    setQuota: (callCount) => {
      healthKit.unlockedCallCount = callCount;
    },
    setCallInterceptor: (interceptor) => {
      healthKit.interceptor = interceptor;
    },
    countNativeObjects: () => workouts.size + samples.size + routes.size,
  };
}
