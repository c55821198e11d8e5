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

const RUN_TYPES: ActivityType[] = ['running', 'treadmillRunning'];
const WALK_TYPES: ActivityType[] = ['walking', 'hiking', 'snowshoeing'];
const RIDE_TYPES: ActivityType[] = ['cycling', 'indoorCycling'];
const ROWING_TYPES: ActivityType[] = ['rowing', 'indoorRowing'];
export const SWIM_TYPES: readonly ActivityType[] = ['poolSwimming', 'openWaterSwimming'];
const FIELD_SPORTS: ActivityType[] = ['soccer', 'americanFootball', 'rugby', 'discSports', 'golf'];
/** A triathlon, a dive and every other unlisted type is read as `other`. */
const UNLISTED_TYPES: ActivityType[] = ['other'];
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
  defineType('swimStrokes', 'SwimmingStrokeCount', 'count', 16, [...SWIM_TYPES, ...UNLISTED_TYPES]),
  defineType('wheelchairPushes', 'PushCount', 'count', 16, ['wheelchair']),
  defineType('cadence', 'CyclingCadence', 'count/min', 17, RIDE_TYPES),
  defineType('power', 'RunningPower', 'W', 16, RUN_TYPES),
  defineType('power', 'CyclingPower', 'W', 17, RIDE_TYPES),
  defineType('speed', 'RunningSpeed', 'm/s', 16, RUN_TYPES),
  defineType('speed', 'CyclingSpeed', 'm/s', 17, RIDE_TYPES),
  defineType('speed', 'RowingSpeed', 'm/s', 18, ROWING_TYPES),
  defineType('speed', 'PaddleSportsSpeed', 'm/s', 18, ['paddling']),
  defineType('speed', 'CrossCountrySkiingSpeed', 'm/s', 18, ['crossCountrySkiing']),
  defineType('strideLength', 'RunningStrideLength', 'm', 16, [...RUN_TYPES, ...UNLISTED_TYPES]),
  defineType('verticalOscillation', 'RunningVerticalOscillation', 'm', 16, [
    ...RUN_TYPES,
    ...UNLISTED_TYPES,
  ]),
  defineType('groundContactTime', 'RunningGroundContactTime', 's', 16, [
    ...RUN_TYPES,
    ...UNLISTED_TYPES,
  ]),
  defineType('distance', 'DistanceWalkingRunning', 'm', 16, [
    ...RUN_TYPES,
    ...WALK_TYPES,
    ...FIELD_SPORTS,
  ]),
  defineType('distance', 'DistanceCycling', 'm', 16, RIDE_TYPES),
  defineType('distance', 'DistanceSwimming', 'm', 16, SWIM_TYPES),
  defineType('distance', 'DistanceWheelchair', 'm', 16, ['wheelchair']),
  defineType('distance', 'DistanceDownhillSnowSports', 'm', 16, ['skiing', 'snowboarding']),
  defineType('distance', 'DistanceRowing', 'm', 18, ROWING_TYPES),
  defineType('distance', 'DistancePaddleSports', 'm', 18, ['paddling']),
  defineType('distance', 'DistanceCrossCountrySkiing', 'm', 18, ['crossCountrySkiing']),
  defineType('distance', 'DistanceSkatingSports', 'm', 18, ['skating']),
  defineType('waterTemperature', 'WaterTemperature', 'degC', 16, [
    ...WATER_SPORTS,
    ...UNLISTED_TYPES,
  ]),
  defineType('underwaterDepth', 'UnderwaterDepth', 'm', 16, [...SWIM_TYPES, ...UNLISTED_TYPES]),
  defineType('footDistance', 'DistanceWalkingRunning', 'm', 16, [
    ...INDOOR_SPORTS,
    ...UNLISTED_TYPES,
  ]),
  defineType('rideDistance', 'DistanceCycling', 'm', 16, UNLISTED_TYPES),
  defineType('swimDistance', 'DistanceSwimming', 'm', 16, UNLISTED_TYPES),
  defineType('runPower', 'RunningPower', 'W', 16, UNLISTED_TYPES),
  defineType('ridePower', 'CyclingPower', 'W', 17, UNLISTED_TYPES),
  defineType('rideCadence', 'CyclingCadence', 'count/min', 17, UNLISTED_TYPES),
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
