import type { UncopyablePart } from '@/workout/model/workout';
import { hasSeveralSports } from './legs';
import { WORKOUT_METADATA } from './metadataRules';
import type { NativeWorkout } from './nativeTypes';
import type { MetricType } from './quantityTypes';

/** Keys that `WorkoutAttributes` has a field for. */
const MODELED_KEYS = ['HKTimeZone', 'HKElevationAscended', 'HKElevationDescended', 'HKLapLength'];

/** Keys that Apple keeps private, or that only identify the original or the app that wrote it. */
const BOOKKEEPING_KEY_PATTERN = /^_HK|(Id|ID|[._]id|[Uu]uid|[Ii]dentifier|[Vv]ersion)$/;

/** Types that the system computes, or that follow from the distance samples which a copy has. */
const DERIVED_TYPE_PATTERN = /^HKQuantityTypeIdentifier(Apple.+|PhysicalEffort|.+Speed)$/;

/** `copiedTypes` are the sample types that a copy has, and `recordedIdentifiers` the original's. */
export function listUncopyableParts(
  workout: NativeWorkout,
  recordedIdentifiers: readonly string[],
  copiedTypes: readonly MetricType[],
): UncopyablePart[] {
  const isUncopiedType = (identifier: string): boolean =>
    !copiedTypes.some((type) => type.identifier === identifier) &&
    !DERIVED_TYPE_PATTERN.test(identifier);
  const isUncopiedKey = (key: string): boolean =>
    !WORKOUT_METADATA[key] && !MODELED_KEYS.includes(key) && !BOOKKEEPING_KEY_PATTERN.test(key);

  const parts: UncopyablePart[] = [];
  if (hasSeveralSports(workout)) parts.push('multisportLegs');
  if (recordedIdentifiers.some(isUncopiedType)) parts.push('otherSamples');
  if (Object.keys(workout.metadata).some(isUncopiedKey)) parts.push('sourceDetails');
  return parts;
}
