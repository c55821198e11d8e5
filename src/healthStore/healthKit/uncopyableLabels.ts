import { getPartName } from '@/presentation/format/textFormat';
import type { WorkoutAttributes } from '@/workout/model/workout';
import type { NativeWorkout } from './nativeTypes';
import { resolveFields } from './passthrough';
import { METRIC_TYPES, type MetricType } from './quantityTypes';
import { EVENT_TYPES } from './workoutEvents';

/** Keys that `WorkoutAttributes` models, that identify the original, or that Apple keeps private. */
const UNLISTED_KEY_PATTERN =
  /^(HKTimeZone|HKElevationAscended|HKExternalUUID|HK(MetadataKey)?Sync(Identifier|Version)|_HK.*)$/;

/** An edit can falsify these figures, so they are not passed through. */
const METADATA_LABELS: Partial<Record<string, string>> = {
  HKElevationDescended: 'total descent',
  HKAverageSpeed: 'the speed summary',
  HKMaximumSpeed: 'the speed summary',
  HKAlpineSlopeGrade: 'slope grade',
  HKSWOLFScore: 'SWOLF score',
};

function listActivityLabels({ activities = [] }: NativeWorkout): string[] {
  if (activities.length <= 1) return [];
  const typeCount = new Set(activities.map((activity) => activity.activityType)).size;
  return [typeCount > 1 ? 'multisport segments' : 'intervals'];
}

function listEventLabels({ events = [] }: NativeWorkout, { pauses }: WorkoutAttributes): string[] {
  const isPaused = (timeMs: number): boolean =>
    pauses.some(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs);
  return events.flatMap(({ type, startDate, metadata = {} }) => {
    switch (type) {
      case EVENT_TYPES.segment:
        return 'segments';
      case EVENT_TYPES.marker:
        return 'markers';
      case EVENT_TYPES.motionPaused:
        return isPaused(startDate.getTime()) ? [] : 'auto-pause markers';
      case EVENT_TYPES.lap:
        if ('HKSwimmingStrokeStyle' in metadata) return 'stroke styles';
        return Object.keys(metadata).length > 0 ? 'lap details' : [];
      default:
        return [];
    }
  });
}

function listMetadataLabels({ metadata }: NativeWorkout, attributes: WorkoutAttributes): string[] {
  const copiedFields = resolveFields(attributes);
  return Object.keys(metadata)
    .filter((key) => !(key in copiedFields) && !UNLISTED_KEY_PATTERN.test(key))
    .sort()
    .map((key) => METADATA_LABELS[key] ?? 'extra details from the source app');
}

function getSampleLabel(identifier: string): string {
  const kind = METRIC_TYPES.find((type) => type.identifier === identifier)?.kind;
  return `${kind ? getPartName(kind) : 'other sensor'} readings`;
}

/** `copiedTypes` are the sample types that a copy has, and `recordedIdentifiers` the original's. */
export function listUncopyableLabels(
  workout: NativeWorkout,
  attributes: WorkoutAttributes,
  recordedIdentifiers: readonly string[],
  copiedTypes: readonly MetricType[],
): string[] {
  const sampleLabels = recordedIdentifiers
    .filter((identifier) => !copiedTypes.some((type) => type.identifier === identifier))
    .sort()
    .map(getSampleLabel);
  const labels = new Set([
    ...listActivityLabels(workout),
    ...listEventLabels(workout, attributes),
    ...sampleLabels,
    ...listMetadataLabels(workout, attributes),
  ]);
  return [...labels];
}
