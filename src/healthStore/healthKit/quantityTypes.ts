import type { QuantityTypeIdentifierWriteable } from '@kingstinct/react-native-healthkit';
import { ACTIVITY_DEFINITIONS, ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityGroup, ActivityType } from '@/workout/model/activity';
import type { MetricKind } from '@/workout/model/metric';
import type { SampleGroup } from './nativeTypes';

const IDENTIFIER_PREFIX = 'HKQuantityTypeIdentifier';

type TypeName<Identifier = QuantityTypeIdentifierWriteable> =
  Identifier extends `${typeof IDENTIFIER_PREFIX}${infer Name}` ? Name : never;

export interface MetricType extends Omit<SampleGroup, 'workoutId'> {
  kind: MetricKind;
  identifier: QuantityTypeIdentifierWriteable;
  minIosVersion: number;
  /** Undefined for a type that applies to every activity. */
  activityTypes?: readonly ActivityType[];
}

function defineType(
  kind: MetricKind,
  name: TypeName,
  unit: string,
  minIosVersion: number,
  activityTypes?: readonly ActivityType[],
): MetricType {
  const identifier = `${IDENTIFIER_PREFIX}${name}` as const;
  const relation = kind === 'effortScore' ? 'effort' : 'associated';
  return { kind, identifier, unit, relation, minIosVersion, activityTypes };
}

function listActivities(groups: readonly ActivityGroup[]): ActivityType[] {
  return ACTIVITY_TYPES.filter((type) => groups.includes(ACTIVITY_DEFINITIONS[type].group));
}

function listActivitiesExcept(excludedTypes: readonly ActivityType[]): ActivityType[] {
  return ACTIVITY_TYPES.filter((type) => !excludedTypes.includes(type));
}

const RUNS: ActivityType[] = ['running', 'treadmillRunning'];
const WALKS: ActivityType[] = ['walking', 'hiking', 'snowshoeing'];
const RIDES: ActivityType[] = ['cycling', 'indoorCycling'];
const ROWS: ActivityType[] = ['rowing', 'indoorRowing'];
export const SWIMS: readonly ActivityType[] = ['poolSwimming', 'openWaterSwimming'];
const FIELD_SPORTS: ActivityType[] = ['soccer', 'americanFootball', 'rugby', 'discSports', 'golf'];
/** A triathlon, a dive and every other unlisted type is read as `other`. */
const UNLISTED: ActivityType[] = ['other'];
const WATER_SPORTS = listActivities(['water']);
/** These have no distance type of their own, and an app can still add walking samples to them. */
const INDOOR_SPORTS = listActivities(['gym', 'studio', 'racket', 'team']).filter(
  (type) => !FIELD_SPORTS.includes(type),
);

/**
 * Each unit is that of `METRIC_DEFINITIONS`, for both writing and reading, so the adapter converts
 * no value. The app needs iOS 16, which stands here for any earlier version too.
 */
export const METRIC_TYPES: readonly MetricType[] = [
  defineType('heartRate', 'HeartRate', 'count/min', 16),
  defineType('energy', 'ActiveEnergyBurned', 'kcal', 16),
  defineType('restingEnergy', 'BasalEnergyBurned', 'kcal', 16),
  defineType('steps', 'StepCount', 'count', 16),
  defineType('flightsClimbed', 'FlightsClimbed', 'count', 16),
  defineType('swimStrokes', 'SwimmingStrokeCount', 'count', 16, [...SWIMS, ...UNLISTED]),
  defineType('wheelchairPushes', 'PushCount', 'count', 16),
  defineType('cadence', 'CyclingCadence', 'count/min', 17, RIDES),
  defineType('power', 'RunningPower', 'W', 16, RUNS),
  defineType('power', 'CyclingPower', 'W', 17, RIDES),
  defineType('speed', 'RunningSpeed', 'm/s', 16, RUNS),
  defineType('speed', 'CyclingSpeed', 'm/s', 17, RIDES),
  defineType('speed', 'RowingSpeed', 'm/s', 18, ROWS),
  defineType('speed', 'PaddleSportsSpeed', 'm/s', 18, ['paddling']),
  defineType('speed', 'CrossCountrySkiingSpeed', 'm/s', 18, ['crossCountrySkiing']),
  defineType('strideLength', 'RunningStrideLength', 'm', 16, [...RUNS, ...UNLISTED]),
  defineType('verticalOscillation', 'RunningVerticalOscillation', 'm', 16, [...RUNS, ...UNLISTED]),
  defineType('groundContactTime', 'RunningGroundContactTime', 's', 16, [...RUNS, ...UNLISTED]),
  defineType('distance', 'DistanceWalkingRunning', 'm', 16, [...RUNS, ...WALKS, ...FIELD_SPORTS]),
  defineType('distance', 'DistanceCycling', 'm', 16, RIDES),
  defineType('distance', 'DistanceSwimming', 'm', 16, SWIMS),
  defineType('distance', 'DistanceWheelchair', 'm', 16, ['wheelchair']),
  defineType('distance', 'DistanceDownhillSnowSports', 'm', 16, ['skiing', 'snowboarding']),
  defineType('distance', 'DistanceRowing', 'm', 18, ROWS),
  defineType('distance', 'DistancePaddleSports', 'm', 18, ['paddling']),
  defineType('distance', 'DistanceCrossCountrySkiing', 'm', 18, ['crossCountrySkiing']),
  defineType('distance', 'DistanceSkatingSports', 'm', 18, ['skating']),
  defineType('waterTemperature', 'WaterTemperature', 'degC', 16, [...WATER_SPORTS, ...UNLISTED]),
  defineType('underwaterDepth', 'UnderwaterDepth', 'm', 16, [...SWIMS, ...UNLISTED]),
  defineType('footDistance', 'DistanceWalkingRunning', 'm', 16, [...INDOOR_SPORTS, ...UNLISTED]),
  defineType('rideDistance', 'DistanceCycling', 'm', 16, UNLISTED),
  defineType('swimDistance', 'DistanceSwimming', 'm', 16, UNLISTED),
  defineType('runSpeed', 'RunningSpeed', 'm/s', 16, UNLISTED),
  defineType('rideSpeed', 'CyclingSpeed', 'm/s', 17, UNLISTED),
  defineType('runPower', 'RunningPower', 'W', 16, listActivitiesExcept(RUNS)),
  defineType('ridePower', 'CyclingPower', 'W', 17, listActivitiesExcept(RIDES)),
  defineType('rideCadence', 'CyclingCadence', 'count/min', 17, listActivitiesExcept(RIDES)),
  defineType('effortScore', 'WorkoutEffortScore', 'appleEffortScore', 18),
];

/** The score that Apple Watch estimates. It is read and never written. */
export const ESTIMATED_EFFORT_TYPE = defineType(
  'effortScore',
  'EstimatedWorkoutEffortScore',
  'appleEffortScore',
  18,
);

function isApplicable(
  { minIosVersion, activityTypes }: MetricType,
  iosMajorVersion: number,
  activityType?: ActivityType,
): boolean {
  const isOfActivity = !activityType || !activityTypes || activityTypes.includes(activityType);
  return minIosVersion <= iosMajorVersion && isOfActivity;
}

/** Returns the types that `iosMajorVersion` has, for `activityType` or else for any activity. */
export function listMetricTypes(
  iosMajorVersion: number,
  activityType?: ActivityType,
): MetricType[] {
  return METRIC_TYPES.filter((type) => isApplicable(type, iosMajorVersion, activityType));
}

export function findMetricType(
  iosMajorVersion: number,
  activityType: ActivityType,
  kind: MetricKind,
): MetricType | undefined {
  return METRIC_TYPES.find(
    (type) => type.kind === kind && isApplicable(type, iosMajorVersion, activityType),
  );
}
