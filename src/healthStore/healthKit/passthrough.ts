import type { ActivityType } from '@/workout/model/activity';
import type { PassthroughFields } from '@/workout/model/passthrough';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { ACTIVITY_FIELDS, getActivityType } from './activityMapping';
import { isFieldValue, parseMetadata, WORKOUT_METADATA } from './metadataRules';
import type { NativeWorkout } from './nativeTypes';
import { SWIMS } from './quantityTypes';

/** The `HKDevice` properties that `DeviceInfo` lacks. */
const DEVICE_DETAIL_KEYS = [
  'hardwareVersion',
  'firmwareVersion',
  'softwareVersion',
  'localIdentifier',
  'udiDeviceIdentifier',
] as const;

const UNKNOWN_SWIMMING_LOCATION = 0;

/** Returns the `values` that `activityType` does not imply. */
export function omitImpliedFields(
  values: Record<string, unknown>,
  activityType: ActivityType,
): PassthroughFields {
  const fields: Record<string, PassthroughFields[string]> = {};
  for (const [key, value] of Object.entries(values)) {
    if (isFieldValue(value) && value !== ACTIVITY_FIELDS[activityType][key]) fields[key] = value;
  }
  return fields;
}

export function parsePassthrough(
  { workoutActivityType, metadata, device }: NativeWorkout,
  activityType: ActivityType,
): PassthroughFields {
  const values: Record<string, unknown> = {
    ...parseMetadata(metadata, WORKOUT_METADATA),
    workoutActivityType,
  };
  for (const key of DEVICE_DETAIL_KEYS) values[key] = device?.[key];
  // A swim without a location is shown as a pool swim, but its copy must not claim a pool.
  if (SWIMS.includes(activityType)) values.HKSwimmingLocationType ??= UNKNOWN_SWIMMING_LOCATION;
  return omitImpliedFields(values, activityType);
}

/** Returns the fields of `activityType`, with each passthrough entry that does not contradict it. */
export function resolveFields({ activityType, passthrough }: WorkoutAttributes): PassthroughFields {
  const activityFields = ACTIVITY_FIELDS[activityType];
  const consistentEntries = Object.entries(passthrough).filter(
    ([key, value]) =>
      (WORKOUT_METADATA[key]?.activityTypes?.includes(activityType) ?? true) &&
      getActivityType({ ...activityFields, [key]: value }) === getActivityType(activityFields),
  );
  return { ...activityFields, ...Object.fromEntries(consistentEntries) };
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
