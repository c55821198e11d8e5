import type {
  AuthorizationStatus,
  SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind } from '@/workout/model/metric';
import type { WorkoutPart } from '@/workout/model/workout';
import type { AccessState, AccessStatus } from '@/workout/store/healthStore';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import type { NativeHealthKit } from './nativeTypes';
import {
  ESTIMATED_EFFORT_TYPE,
  findMetricType,
  listMetricTypes,
  type MetricType,
} from './quantityTypes';

interface ObjectType {
  kind: WorkoutPart | 'workout';
  identifier: SampleTypeIdentifierWriteable;
}

export const WORKOUT_TYPE = { kind: 'workout', identifier: 'HKWorkoutTypeIdentifier' } as const;
export const ROUTE_TYPE = { kind: 'route', identifier: 'HKWorkoutRouteTypeIdentifier' } as const;

const ACCESS_STATES: Record<AuthorizationStatus, AccessState> = {
  0: 'notDetermined',
  1: 'denied',
  2: 'granted',
};

function listObjectTypes(iosMajorVersion: number, activityType?: ActivityType): ObjectType[] {
  return [WORKOUT_TYPE, ROUTE_TYPE, ...listMetricTypes(iosMajorVersion, activityType)];
}

/** Returns write access. HealthKit does not report read access. */
export function getAccessState({ wrapper }: NativeHealthKit, type: ObjectType): AccessState {
  if (!wrapper.isHealthDataAvailable()) return 'unavailable';
  return ACCESS_STATES[wrapper.authorizationStatusFor(type.identifier)];
}

export function assertAccess(native: NativeHealthKit, type: ObjectType): void {
  const state = getAccessState(native, type);
  if (state === 'granted') return;
  const code = state === 'unavailable' ? 'unavailable' : 'accessDenied';
  throw new HealthStoreError(code, `Access to ${type.identifier} is ${state}`);
}

/** From iOS 27 on, the user can share only recent history. Resolves undefined for no limit. */
async function getHistoryStart({ wrapper }: NativeHealthKit): Promise<Date | undefined> {
  const earliestDates = await wrapper.getEarliestAuthorizedSampleDates([WORKOUT_TYPE.identifier]);
  return earliestDates[WORKOUT_TYPE.identifier];
}

/** A workout that no query returns could be neither completed nor rolled back. */
export async function assertHistoryAccess(native: NativeHealthKit, startMs: number): Promise<void> {
  const historyStart = await getHistoryStart(native);
  if (historyStart && startMs < historyStart.getTime()) {
    const message = `startMs is before the earliest authorized date (${historyStart.toISOString()})`;
    throw new HealthStoreError('accessDenied', message);
  }
}

export async function readAccessStatus(
  native: NativeHealthKit,
  activityType?: ActivityType,
): Promise<AccessStatus> {
  const state = getAccessState(native, WORKOUT_TYPE);
  const deniedKinds = listObjectTypes(native.iosMajorVersion, activityType)
    .filter((type) => getAccessState(native, type) !== 'granted')
    .map((type) => type.kind);
  return {
    state,
    deniedReads: [],
    deniedWrites: [...new Set(deniedKinds)],
    isHistoryLimited: state === 'granted' && (await getHistoryStart(native)) !== undefined,
  };
}

/** HealthKit prompts only for the types that the user has not decided on yet. */
export async function promptForAccess({
  wrapper,
  iosMajorVersion,
}: NativeHealthKit): Promise<void> {
  if (!wrapper.isHealthDataAvailable()) return;
  const toShare = listObjectTypes(iosMajorVersion).map((type) => type.identifier);
  const hasEstimates = iosMajorVersion >= ESTIMATED_EFFORT_TYPE.minIosVersion;
  const toRead = hasEstimates ? [...toShare, ESTIMATED_EFFORT_TYPE.identifier] : toShare;
  await wrapper.requestAuthorization({ toShare, toRead });
}

/**
 * An update of the app or of iOS adds types. Until they are requested, reading them rejects, and
 * the Health app has no switch for them.
 */
export async function promptForNewTypes(native: NativeHealthKit): Promise<void> {
  const isNew = (type: ObjectType): boolean => getAccessState(native, type) === 'notDetermined';
  if (listMetricTypes(native.iosMajorVersion).some(isNew)) await promptForAccess(native);
}

/** Omits a type that this app never requested from its own workout, which cannot have it. */
export function findReadableType(
  native: NativeHealthKit,
  activityType: ActivityType,
  kind: MetricKind,
  isOwnWorkout: boolean,
): MetricType | undefined {
  const type = findMetricType(native.iosMajorVersion, activityType, kind);
  return type && isOwnWorkout && getAccessState(native, type) === 'notDetermined'
    ? undefined
    : type;
}
