import { ACTIVITY_DEFINITIONS, ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityFamily, ActivityType } from '@/workout/model/activity';
import type { MetricKind, SampledMetricKind } from '@/workout/model/metric';

interface RecordType {
  /** What follows "HKQuantityTypeIdentifier". */
  name: string;
  kind: MetricKind;
  activityTypes: readonly ActivityType[];
}

function listActivitiesWith(kind: SampledMetricKind): ActivityType[] {
  return ACTIVITY_TYPES.filter((type) => ACTIVITY_DEFINITIONS[type].metricKinds.includes(kind));
}

function listFamily(family: ActivityFamily): ActivityType[] {
  return ACTIVITY_TYPES.filter((type) => ACTIVITY_DEFINITIONS[type].family === family);
}

function defineType(
  name: string,
  kind: SampledMetricKind,
  activityTypes = listActivitiesWith(kind),
): RecordType {
  return { name, kind, activityTypes };
}

const WATER_ACTIVITIES = ACTIVITY_TYPES.filter(
  (type) => ACTIVITY_DEFINITIONS[type].group === 'water',
);

/**
 * An activity has at most one type of each kind. The record file of an unfinished import holds
 * indexes of this list, so a new type goes at its end.
 */
export const RECORD_TYPES: readonly RecordType[] = [
  defineType('HeartRate', 'heartRate'),
  defineType('ActiveEnergyBurned', 'energy'),
  defineType('StepCount', 'steps'),
  defineType('FlightsClimbed', 'flightsClimbed'),
  defineType('SwimmingStrokeCount', 'swimStrokes'),
  defineType('PushCount', 'wheelchairPushes', ['wheelchair']),
  defineType('RunningStrideLength', 'strideLength'),
  defineType('RunningVerticalOscillation', 'verticalOscillation'),
  defineType('RunningGroundContactTime', 'groundContactTime'),
  defineType('CyclingCadence', 'cadence', listFamily('ride')),
  defineType('RunningPower', 'power', listFamily('run')),
  defineType('CyclingPower', 'power', listFamily('ride')),
  defineType('RunningSpeed', 'speed', listFamily('run')),
  defineType('CyclingSpeed', 'speed', listFamily('ride')),
  defineType('RowingSpeed', 'speed', listFamily('row')),
  defineType('PaddleSportsSpeed', 'speed', ['paddling']),
  defineType('CrossCountrySkiingSpeed', 'speed', ['crossCountrySkiing']),
  defineType('DistanceWalkingRunning', 'distance', listActivitiesWith('steps')),
  defineType('DistanceCycling', 'distance', listFamily('ride')),
  defineType('DistanceSwimming', 'distance', listFamily('swim')),
  defineType('DistanceRowing', 'distance', listFamily('row')),
  defineType('DistanceWheelchair', 'distance', ['wheelchair']),
  defineType('DistanceDownhillSnowSports', 'distance', ['skiing', 'snowboarding']),
  defineType('DistancePaddleSports', 'distance', ['paddling']),
  defineType('DistanceCrossCountrySkiing', 'distance', ['crossCountrySkiing']),
  defineType('DistanceSkatingSports', 'distance', ['skating']),
  defineType('WaterTemperature', 'waterTemperature', WATER_ACTIVITIES),
  defineType('UnderwaterDepth', 'underwaterDepth', WATER_ACTIVITIES),
  { name: 'WorkoutEffortScore', kind: 'effortScore', activityTypes: ACTIVITY_TYPES },
  defineType('BasalEnergyBurned', 'restingEnergy', ACTIVITY_TYPES),
];

/** Each sport has its own type of these kinds. */
const PER_SPORT_KINDS: readonly MetricKind[] = ['distance', 'speed', 'power', 'cadence'];

/** The kinds of each sport's records within a workout of activity `other`, such as a triathlon. */
const SPORT_KINDS_BY_NAME: Partial<Record<string, SampledMetricKind>> = {
  DistanceWalkingRunning: 'footDistance',
  DistanceCycling: 'rideDistance',
  DistanceSwimming: 'swimDistance',
  RunningPower: 'runPower',
  CyclingPower: 'ridePower',
  RunningSpeed: 'runSpeed',
  CyclingSpeed: 'rideSpeed',
  CyclingCadence: 'rideCadence',
};

/**
 * Returns the kind that each of `RECORD_TYPES` has in a workout, or null if it does not apply.
 * Activity `other` can be any sport or several, such as a dive or a triathlon.
 */
export function listRecordKinds(activityType: ActivityType): (MetricKind | null)[] {
  return RECORD_TYPES.map(({ name, kind, activityTypes }) => {
    if (activityType !== 'other') return activityTypes.includes(activityType) ? kind : null;
    return PER_SPORT_KINDS.includes(kind) ? (SPORT_KINDS_BY_NAME[name] ?? null) : kind;
  });
}
