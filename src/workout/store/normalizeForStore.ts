import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { formatUtcOffset, getUtcOffsetMs } from '@/utils/timeZone';
import { METRIC_KINDS } from '../model/metrics';
import type { DeviceInfo, WorkoutContent } from '../model/workout';
import { hasWorkoutPart, isRecordedSeries } from '../model/workoutParts';
import type { StoreCapabilities } from './healthStore';
import { normalizeLapsAndPauses } from './normalizeIntervals';
import { normalizeMetrics } from './normalizeMetrics';
import { normalizeRoute } from './normalizeRoute';
import type { NormalizedWorkout, StoreLoss } from './storeLoss';

export function normalizeTimeZone(
  { startMs, timeZone }: WorkoutContent,
  { hasZoneNames }: StoreCapabilities,
): TimeZoneId {
  return hasZoneNames ? timeZone : formatUtcOffset(getUtcOffsetMs(startMs, timeZone));
}

function removeDeviceName(device: DeviceInfo | null): DeviceInfo | null {
  return device?.model || device?.manufacturer ? { ...device, name: null } : null;
}

function hasRecordedDistance({ series }: WorkoutContent): boolean {
  return isRecordedSeries(series.distance);
}

/** A lap without a stored distance gets it from the distance samples. An only lap has the total. */
function hasLapDistances(content: WorkoutContent): boolean {
  const { laps } = content;
  return laps.length > 1 && (hasRecordedDistance(content) || laps.some((lap) => lap.distanceM));
}

function findLosses(requested: WorkoutContent, stored: WorkoutContent): StoreLoss[] {
  const losses: StoreLoss[] = METRIC_KINDS.filter(
    (kind) => hasWorkoutPart(requested, kind) && !hasWorkoutPart(stored, kind),
  ).map((kind) => ({ type: 'metric', kind }));

  if (stored.activityType !== requested.activityType) {
    losses.push({
      type: 'activityType',
      requestedType: requested.activityType,
      storedType: stored.activityType,
    });
  }
  if (stored.route.length < requested.route.length) {
    losses.push({
      type: 'routePoints',
      requestedCount: requested.route.length,
      storedCount: stored.route.length,
    });
  }
  if (hasRecordedDistance(requested) && stored.totals.distance && !stored.series.distance) {
    losses.push({ type: 'distanceSamples' });
  } else if (hasLapDistances(requested) && !hasLapDistances(stored)) {
    losses.push({ type: 'lapDistances' });
  }
  return losses;
}

/**
 * Applies the limits of a store. The result is what `readWorkoutRecord` reads back after
 * `writeWorkoutContent`, and normalizing it again changes nothing.
 */
export function* normalizeForStore(
  requested: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<NormalizedWorkout> {
  const { effortScore, device } = requested;
  const activityType =
    capabilities.activityFallbacks[requested.activityType] ?? requested.activityType;
  const content: WorkoutContent = {
    ...requested,
    ...(yield* normalizeMetrics({ ...requested, activityType }, capabilities)),
    ...normalizeLapsAndPauses(requested, capabilities),
    route: yield* normalizeRoute(requested, capabilities),
    activityType,
    timeZone: normalizeTimeZone(requested, capabilities),
    effortScore: capabilities.getMetricStorage(activityType, 'effortScore') ? effortScore : null,
    device: capabilities.hasDeviceNames ? device : removeDeviceName(device),
  };
  return { content, losses: findLosses(requested, content) };
}
