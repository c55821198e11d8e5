import type { Quantity } from '@kingstinct/react-native-healthkit';
import type { ActivityType } from '@/workout/model/activity';
import type { PassthroughFields, WorkoutAttributes } from '@/workout/model/workout';
import { ACTIVITY_FIELDS, getActivityType } from './activityMapping';
import type { MetadataInput, NativeWorkout } from './nativeTypes';
import { SWIMS } from './quantityTypes';

interface MetadataRule {
  /** Set for an `HKQuantity`: the unit in which the wrapper reads it. */
  unit?: string;
  /** Set for a key that would contradict any other activity. */
  activityTypes?: readonly ActivityType[];
}

/**
 * The metadata that a copy keeps. It is an allowlist because HealthKit raises an exception for a
 * value of the wrong class, and replaces the original when a copy has its sync identifier.
 */
const COPIED_METADATA: Partial<Record<string, MetadataRule>> = {
  HKIndoorWorkout: {},
  HKSwimmingLocationType: { activityTypes: SWIMS },
  HKLapLength: { unit: 'm', activityTypes: ['poolSwimming'] },
  HKWaterSalinity: {},
  HKWeatherCondition: {},
  HKWeatherTemperature: { unit: 'degC' },
  HKWeatherHumidity: { unit: '%' },
  // This is the raw key; the wrapper's types shorten it, as they do the sync keys.
  HKMetadataKeyBarometricPressure: { unit: 'atm' },
  HKAverageMETs: { unit: 'kcal/hr·kg' },
  HKCoachedWorkout: {},
  HKGroupFitness: {},
  HKWorkoutBrandName: {},
  HKWasUserEntered: {},
  HKDeviceName: {},
  HKDeviceManufacturerName: {},
};

/** The `HKDevice` properties that `DeviceInfo` lacks. */
const DEVICE_DETAIL_KEYS = [
  'hardwareVersion',
  'firmwareVersion',
  'softwareVersion',
  'localIdentifier',
  'udiDeviceIdentifier',
] as const;

const UNKNOWN_SWIMMING_LOCATION = 0;

function isFieldValue(value: unknown): value is PassthroughFields[string] {
  return ['string', 'number', 'boolean'].includes(typeof value);
}

/** Returns the fields of `workout` that a copy keeps and that `activityType` does not imply. */
export function parsePassthrough(
  { workoutActivityType, metadata, device }: NativeWorkout,
  activityType: ActivityType,
): PassthroughFields {
  const values: Record<string, unknown> = { workoutActivityType };
  for (const [key, rule] of Object.entries(COPIED_METADATA)) {
    const value: unknown = metadata[key];
    values[key] = rule?.unit ? (value as Quantity | undefined)?.quantity : value;
  }
  for (const key of DEVICE_DETAIL_KEYS) values[key] = device?.[key];
  // A swim without a location is shown as a pool swim, but its copy must not claim a pool.
  if (SWIMS.includes(activityType)) values.HKSwimmingLocationType ??= UNKNOWN_SWIMMING_LOCATION;

  const fields: Record<string, PassthroughFields[string]> = {};
  for (const [key, value] of Object.entries(values)) {
    if (isFieldValue(value) && value !== ACTIVITY_FIELDS[activityType][key]) fields[key] = value;
  }
  return fields;
}

/** Returns the fields of `activityType`, with each passthrough entry that does not contradict it. */
export function resolveFields({ activityType, passthrough }: WorkoutAttributes): PassthroughFields {
  const activityFields = ACTIVITY_FIELDS[activityType];
  const consistentEntries = Object.entries(passthrough).filter(
    ([key, value]) =>
      (COPIED_METADATA[key]?.activityTypes?.includes(activityType) ?? true) &&
      getActivityType({ ...activityFields, [key]: value }) === getActivityType(activityFields),
  );
  return { ...activityFields, ...Object.fromEntries(consistentEntries) };
}

export function buildMetadataInput(fields: PassthroughFields): MetadataInput {
  const input: MetadataInput = { strings: {}, booleans: {}, integers: {}, quantities: {} };
  for (const [key, value] of Object.entries(fields)) {
    const rule = COPIED_METADATA[key];
    if (!rule) continue;
    if (typeof value === 'string') input.strings[key] = value;
    else if (typeof value === 'boolean') input.booleans[key] = value;
    else if (rule.unit) input.quantities[key] = { unit: rule.unit, value };
    else input.integers[key] = value;
  }
  return input;
}

export function buildDeviceInput({
  device,
  passthrough,
}: WorkoutAttributes): Record<string, string> {
  if (!device) return {};
  const detailEntries = DEVICE_DETAIL_KEYS.map((key) => [key, passthrough[key]]);
  const entries = [...Object.entries(device), ...detailEntries];
  return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string'));
}
