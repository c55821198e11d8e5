import { ACTIVITY_DEFINITIONS } from './activities';
import type { ActivityFamily, ActivityType } from './activity';
import type { SampledMetricKind } from './metric';

// HealthKit has a sample type for each sport. Within another activity, such as a triathlon, those
// samples have a kind of their own.

/** The speed of a workout, and of each sport in a triathlon. */
export const SPEED_KINDS = ['speed', 'runSpeed', 'rideSpeed'] as const;

export type SpeedKind = (typeof SPEED_KINDS)[number];

export const SPORT_POWER_KINDS = ['runPower', 'ridePower'] as const;
/** The rates of a triathlon's sports that its distance does not imply. */
export const SPORT_SENSOR_KINDS = [...SPORT_POWER_KINDS, 'rideCadence'] as const;

export const SPORT_DISTANCE_KINDS = ['footDistance', 'rideDistance', 'swimDistance'] as const;

export type SportDistanceKind = (typeof SPORT_DISTANCE_KINDS)[number];

/** A kind that a sport has within another activity, and the kind that it is in its own. */
export type SportKindPair = readonly [sportKind: SampledMetricKind, kind: SampledMetricKind];

const SPORT_KIND_PAIRS: Partial<Record<ActivityFamily, readonly SportKindPair[]>> = {
  run: [
    ['footDistance', 'distance'],
    ['runSpeed', 'speed'],
    ['runPower', 'power'],
  ],
  walk: [['footDistance', 'distance']],
  hike: [['footDistance', 'distance']],
  ride: [
    ['rideDistance', 'distance'],
    ['rideSpeed', 'speed'],
    ['ridePower', 'power'],
    ['rideCadence', 'cadence'],
  ],
  swim: [['swimDistance', 'distance']],
};

export function listSportKindPairs(activityType: ActivityType): readonly SportKindPair[] {
  const { family } = ACTIVITY_DEFINITIONS[activityType];
  return (family && SPORT_KIND_PAIRS[family]) ?? [];
}

export function isSportDistanceKind(kind: string): kind is SportDistanceKind {
  return SPORT_DISTANCE_KINDS.some((sportKind) => sportKind === kind);
}
