import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityProfile, ActivityType } from '@/workout/model/activity';
import type { MetricKind, SampledMetricKind } from '@/workout/model/metric';
import { toLengthInput } from './conversions';
import type { SampleRecordType, ValueFields } from './library';

interface RecordFormat {
  kind: SampledMetricKind;
  /** Limits the record type to the activities whose cadence counts this. */
  cadenceBasis?: ActivityProfile['cadenceBasis'];
  /** Limits the record type to one activity. */
  activityType?: ActivityType;
  encodeValue(value: number): Partial<Record<keyof ValueFields, unknown>>;
  decodeValue(fields: ValueFields): number;
}

const ENERGY_FORMAT: RecordFormat = {
  kind: 'energy',
  encodeValue: (value) => ({ energy: { value, unit: 'kilocalories' } }),
  decodeValue: (fields) => fields.energy.inKilocalories,
};

/** The Kotlin replaces a unit name that it does not know with another unit, without an error. */
export const RECORD_FORMATS: Record<SampleRecordType, RecordFormat> = {
  HeartRate: {
    kind: 'heartRate',
    encodeValue: (value) => ({ beatsPerMinute: value }),
    decodeValue: (fields) => fields.beatsPerMinute,
  },
  StepsCadence: {
    kind: 'cadence',
    cadenceBasis: 'steps',
    encodeValue: (value) => ({ rate: value }),
    decodeValue: (fields) => fields.rate,
  },
  CyclingPedalingCadence: {
    kind: 'cadence',
    cadenceBasis: 'revolutions',
    encodeValue: (value) => ({ revolutionsPerMinute: value }),
    decodeValue: (fields) => fields.revolutionsPerMinute,
  },
  Power: {
    kind: 'power',
    encodeValue: (value) => ({ power: { value, unit: 'watts' } }),
    decodeValue: (fields) => fields.power.inWatts,
  },
  Speed: {
    kind: 'speed',
    encodeValue: (value) => ({ speed: { value, unit: 'metersPerSecond' } }),
    decodeValue: (fields) => fields.speed.inMetersPerSecond,
  },
  Distance: {
    kind: 'distance',
    encodeValue: (value) => ({ distance: toLengthInput(value) }),
    decodeValue: (fields) => fields.distance.inMeters,
  },
  ActiveCaloriesBurned: ENERGY_FORMAT,
  TotalCaloriesBurned: ENERGY_FORMAT,
  ElevationGained: {
    kind: 'elevation',
    encodeValue: (value) => ({ elevation: toLengthInput(value) }),
    decodeValue: (fields) => fields.elevation.inMeters,
  },
  Steps: {
    kind: 'steps',
    encodeValue: (value) => ({ count: value }),
    decodeValue: (fields) => fields.count,
  },
  WheelchairPushes: {
    kind: 'wheelchairPushes',
    activityType: 'wheelchair',
    encodeValue: (value) => ({ count: value }),
    decodeValue: (fields) => fields.count,
  },
  FloorsClimbed: {
    kind: 'flightsClimbed',
    encodeValue: (value) => ({ floors: value }),
    decodeValue: (fields) => fields.floors,
  },
};

export const SAMPLE_RECORD_TYPES = Object.keys(RECORD_FORMATS) as SampleRecordType[];

/** False for a record type that is limited to another activity. */
export function isActivityAllowed(
  recordType: SampleRecordType,
  activityType: ActivityType,
): boolean {
  return (RECORD_FORMATS[recordType].activityType ?? activityType) === activityType;
}

/** Returns the record types that can hold `kind`, the preferred one first. */
export function getRecordTypes(kind: MetricKind, activityType?: ActivityType): SampleRecordType[] {
  if (kind === 'restingEnergy') return ['TotalCaloriesBurned'];
  // A triathlon is activity `other`, whose own cadence counts steps.
  if (kind === 'rideCadence')
    return (activityType ?? 'other') === 'other' ? ['CyclingPedalingCadence'] : [];
  return SAMPLE_RECORD_TYPES.filter((recordType) => {
    const format = RECORD_FORMATS[recordType];
    if (format.kind !== kind) return false;
    if (activityType && !isActivityAllowed(recordType, activityType)) return false;
    if (!format.cadenceBasis || !activityType) return true;
    return format.cadenceBasis === ACTIVITY_DEFINITIONS[activityType].cadenceBasis;
  });
}
