import type { LocationForSaving, Source } from '@kingstinct/react-native-healthkit';
import { randomUUID } from 'node:crypto';
import type { WorkoutInput } from '@/healthStore/healthKit/nativeTypes';
import type { MetricSample } from '@/workout/model/metric';
import type { CallInterceptor } from '../storeHarness';
import { assertArgument, createNativeError } from './nativeErrors';
import { isTypeAvailable, WORKOUT_IDENTIFIER } from './typeCatalog';

export const APP_SOURCE: Source = { name: 'Lapwright', bundleIdentifier: 'app.lapwright' };

export interface StoredObject {
  uuid: string;
  identifier: string;
  source: Source;
  /** The model of the device that saved the object. Absent for an iPhone. */
  watchProductType?: string;
  /** The workout that the object was added or related to. It stays set when that is deleted. */
  workoutId?: string;
}

export interface WorkoutObject extends StoredObject, WorkoutInput {
  /** By default, the elapsed time less the time between pause and resume events. */
  durationSec?: number;
  /** The type of each equally long `HKWorkoutActivity`. By default there is one. */
  segmentActivityTypes?: number[];
  activityClimbsM?: number[];
}

export interface SampleObject extends StoredObject {
  /** More than one entry makes a condensed series. Values are in the type's base unit. */
  entries: MetricSample[];
  wasUserEntered: boolean;
  device: Record<string, string>;
  enumMetadata: Record<string, number>;
}

interface RouteObject extends StoredObject {
  locations: readonly LocationForSaving[];
}

interface Permission {
  canRead: boolean;
  canShare: boolean;
}

export const ALLOWED: Permission = { canRead: true, canShare: true };
export const DENIED: Permission = { canRead: false, canShare: false };

export function createUuid(): string {
  return randomUUID().toUpperCase();
}

/** The state of HealthKit on one phone, shared by the fake wrapper and the fake Swift module. */
export class FakeHealthKit {
  iosMajorVersion = 18;
  isAvailable = true;
  isLocked = false;
  /** The phone locks after this many more calls. */
  unlockedCallCount = Infinity;
  /** Set when the user shares only the history from this time on. */
  historyStartMs: number | null = null;
  /** Applies to each type without an entry in `permissions`. Null means not determined. */
  defaultPermission: Permission | null = ALLOWED;
  readonly permissions = new Map<string, Permission | null>();
  /** What the user chooses for each undetermined type in the authorization prompt. */
  promptAnswer = ALLOWED;
  interceptor: CallInterceptor | null = null;
  undisposedProxyCount = 0;

  readonly workouts = new Set<WorkoutObject>();
  readonly samples = new Set<SampleObject>();
  readonly routes = new Set<RouteObject>();

  /** Runs `operation` as one asynchronous native call. */
  runCall<Result>(callName: string, operation: () => Result): Promise<Result> {
    const runOperation = async () => {
      this.unlockedCallCount -= 1;
      return operation();
    };
    if (!this.interceptor) return runOperation();
    return this.interceptor(callName, runOperation) as Promise<Result>;
  }

  getPermission(identifier: string): Permission | null {
    if (!this.isAvailable) throw createNativeError('unavailable', 'Health data is unavailable');
    const isKnownType = isTypeAvailable(identifier, this.iosMajorVersion);
    assertArgument(isKnownType, `iOS ${this.iosMajorVersion} has no type ${identifier}`);
    const permission = this.permissions.get(identifier);
    return permission === undefined ? this.defaultPermission : permission;
  }

  assertSharing(identifier: string): void {
    if (!this.getDeterminedPermission(identifier).canShare) {
      throw createNativeError('denied', 'Not authorized');
    }
  }

  assertUnlocked(): void {
    if (!this.isLocked && this.unlockedCallCount >= 0) return;
    throw createNativeError('locked', 'Protected health data is inaccessible');
  }

  /** Without read access a query succeeds, and returns only what the app itself shares. */
  queryObjects<Stored extends StoredObject>(objects: Set<Stored>, identifier: string): Stored[] {
    const { canRead, canShare } = this.getDeterminedPermission(identifier);
    this.assertUnlocked();
    return [...objects].filter(
      (object) =>
        object.identifier === identifier && (canRead || (canShare && object.source === APP_SOURCE)),
    );
  }

  getWorkout(uuid: string): WorkoutObject {
    const workouts = this.queryObjects(this.workouts, WORKOUT_IDENTIFIER);
    const workout = workouts.find((candidate) => candidate.uuid === uuid);
    assertArgument(workout, `No workout has UUID ${uuid}`);
    return workout;
  }

  /** "Delete Workout & Data" in the Health app. */
  deleteWorkoutAndData(workoutId: string): void {
    const collections: Set<StoredObject>[] = [this.workouts, this.samples, this.routes];
    for (const objects of collections) {
      for (const object of objects) {
        if (object.uuid === workoutId || object.workoutId === workoutId) objects.delete(object);
      }
    }
  }

  private getDeterminedPermission(identifier: string): Permission {
    const permission = this.getPermission(identifier);
    if (!permission) throw createNativeError('notDetermined', 'Authorization not determined');
    return permission;
  }
}
