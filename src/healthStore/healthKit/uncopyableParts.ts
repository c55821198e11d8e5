import type { UncopyablePart } from '@/workout/model/workout';
import {
  BOOKKEEPING_KEY_PATTERN,
  CUSTOM_KEY_PREFIX,
  parseCustomMetadata,
  WORKOUT_METADATA,
} from './metadataRules';
import type { NativeWorkout } from './nativeTypes';
import type { MetricType } from './quantityTypes';

/** Keys that `WorkoutAttributes` has a field for. */
const MODELED_KEYS = ['HKTimeZone', 'HKElevationAscended', 'HKElevationDescended', 'HKLapLength'];

/** Types that the system computes, or that follow from the distance samples which a copy has. */
const DERIVED_TYPE_PATTERN = /^HKQuantityTypeIdentifier(Apple.+|PhysicalEffort|.+Speed)$/;

/** `copiedTypes` are the sample types that a copy has, and `recordedIdentifiers` the original's. */
export function listUncopyableParts(
  { activities = [], metadata }: NativeWorkout,
  recordedIdentifiers: readonly string[],
  copiedTypes: readonly MetricType[],
): UncopyablePart[] {
  const isUncopiedType = (identifier: string): boolean =>
    !copiedTypes.some((type) => type.identifier === identifier) &&
    !DERIVED_TYPE_PATTERN.test(identifier);
  const customFields = parseCustomMetadata(metadata);
  const isUncopiedKey = (key: string): boolean =>
    !(CUSTOM_KEY_PREFIX + key in customFields) &&
    !WORKOUT_METADATA[key] &&
    !MODELED_KEYS.includes(key) &&
    !BOOKKEEPING_KEY_PATTERN.test(key);

  const parts: UncopyablePart[] = [];
  if (new Set(activities.map((leg) => leg.activityType)).size > 1) parts.push('multisportLegs');
  if (recordedIdentifiers.some(isUncopiedType)) parts.push('otherSamples');
  if (Object.keys(metadata).some(isUncopiedKey)) parts.push('sourceDetails');
  return parts;
}
