import type { Quantity } from '@kingstinct/react-native-healthkit';
import type { ActivityType } from '@/workout/model/activity';
import type { TotalMetricKind } from '@/workout/model/metric';
import type { PassthroughFields } from '@/workout/model/passthrough';
import type { MetadataInput } from './nativeTypes';
import { SWIMS } from './quantityTypes';

export interface MetadataRule {
  /** Set for an `HKQuantity`: the unit in which the wrapper reads it. */
  unit?: string;
  /** Set for a key that would contradict any other activity. */
  activityTypes?: readonly ActivityType[];
  /** Set for a summary: a value that is true only for one duration and one total of each kind. */
  totalKinds?: readonly TotalMetricKind[];
  /** Set for a summary that is proportional to its only total per time, plus this constant. */
  rateOffset?: number;
}

export type MetadataRules = Partial<Record<string, MetadataRule>>;

const SUMMARY_METADATA: MetadataRules = {
  HKAverageSpeed: { unit: 'm/s', totalKinds: ['distance'] },
  HKMaximumSpeed: { unit: 'm/s', totalKinds: ['distance'] },
  HKAlpineSlopeGrade: { unit: '%', totalKinds: ['distance', 'elevation'] },
  HKSWOLFScore: { totalKinds: ['swimStrokes', 'distance'] },
};

/**
 * The metadata that a copy keeps. It is an allowlist because HealthKit raises an exception for a
 * value of the wrong class, and replaces the original when a copy has its sync identifier.
 */
export const WORKOUT_METADATA: MetadataRules = {
  ...SUMMARY_METADATA,
  HKAverageSpeed: { unit: 'm/s', totalKinds: ['distance'], rateOffset: 0 },
  // One MET is the resting rate, which active energy excludes.
  HKAverageMETs: { unit: 'kcal/hr·kg', totalKinds: ['energy'], rateOffset: 1 },
  HKIndoorBikeDistance: { unit: 'm', totalKinds: ['distance'] },
  HKCrossTrainerDistance: { unit: 'm', totalKinds: ['distance'] },
  HKFitnessMachineDuration: { unit: 's', totalKinds: ['distance'] },
  HKIndoorWorkout: {},
  HKSwimmingLocationType: { activityTypes: SWIMS },
  HKWaterSalinity: {},
  HKWeatherCondition: {},
  HKWeatherTemperature: { unit: 'degC' },
  HKWeatherHumidity: { unit: '%' },
  // This is the raw key; the wrapper's types shorten it, as they do the sync keys.
  HKMetadataKeyBarometricPressure: { unit: 'atm' },
  HKCoachedWorkout: {},
  HKGroupFitness: {},
  HKWorkoutBrandName: {},
  HKWasUserEntered: {},
  HKDeviceName: {},
  HKDeviceManufacturerName: {},
  HKDeviceSerialNumber: {},
};

/** The same for a lap or a segment, such as a pool length or a ski run. */
export const EVENT_METADATA: MetadataRules = {
  ...SUMMARY_METADATA,
  HKElevationAscended: { unit: 'm', totalKinds: ['distance', 'elevation'] },
  HKElevationDescended: { unit: 'm', totalKinds: ['distance', 'elevation'] },
  HKLapLength: { unit: 'm', totalKinds: ['distance'] },
  HKActivityType: {},
};

export function isFieldValue(value: unknown): value is PassthroughFields[string] {
  // JSON has no NaN, so a snapshot with one could not be read.
  return ['string', 'boolean'].includes(typeof value) || Number.isFinite(value);
}

/** Returns the entries of `metadata` that `rules` lists, with each quantity as a number. */
export function parseMetadata(metadata: object, rules: MetadataRules): PassthroughFields {
  const fields: Record<string, PassthroughFields[string]> = {};
  for (const [key, entry] of Object.entries(metadata)) {
    const value: unknown = rules[key]?.unit ? (entry as Quantity | undefined)?.quantity : entry;
    if (rules[key] && isFieldValue(value)) fields[key] = value;
  }
  return fields;
}

export function buildMetadataInput(fields: PassthroughFields, rules: MetadataRules): MetadataInput {
  const input: MetadataInput = { strings: {}, booleans: {}, numbers: {}, quantities: {} };
  for (const [key, value] of Object.entries(fields)) {
    const rule = rules[key];
    if (!rule) continue;
    if (typeof value === 'string') input.strings[key] = value;
    else if (typeof value === 'boolean') input.booleans[key] = value;
    else if (rule.unit) input.quantities[key] = { unit: rule.unit, value };
    else input.numbers[key] = value;
  }
  return input;
}
