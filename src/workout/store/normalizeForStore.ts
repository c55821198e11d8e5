import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { formatUtcOffset, getUtcOffsetMs } from '@/utils/timeZone';
import { clipOutsideData } from '../edits/outsideData';
import { listLegs } from '../model/legs';
import type { MetricKind, SampledMetricKind } from '../model/metric';
import { METRIC_KINDS } from '../model/metrics';
import { SPEED_KINDS, SPORT_DISTANCE_KINDS } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { hasWorkoutPart, isEffortEstimated } from '../model/workoutParts';
import { getSamples } from '../series/contentSeries';
import { isNearTotal } from '../series/isSameTotal';
import { sumSamples } from '../series/samples';
import { sumSportDistances } from '../series/sportDistances';
import type { StoreCapabilities } from './healthStore';
import { mergeSportRates } from './mergeSportRates';
import { normalizeMetrics } from './normalizeMetrics';
import { normalizeRoute } from './normalizeRoute';
import type { NormalizedWorkout, StoreLoss } from './storeLoss';

const KINDS_IMPLIED_BY_DISTANCE: readonly MetricKind[] = [...SPEED_KINDS, ...SPORT_DISTANCE_KINDS];

export function normalizeTimeZone(
  { startMs, timeZone }: Pick<WorkoutContent, 'startMs' | 'timeZone'>,
  { hasZoneNames }: StoreCapabilities,
): TimeZoneId {
  return hasZoneNames ? timeZone : formatUtcOffset(getUtcOffsetMs(startMs, timeZone));
}

/** Where only an offset is stored, the device's own stands for its zone, with its summer time. */
export function resolveStoredZone(
  { startMs, timeZone }: Pick<WorkoutContent, 'startMs' | 'timeZone'>,
  { hasZoneNames }: StoreCapabilities,
): TimeZoneId {
  const isDeviceOffset = getUtcOffsetMs(startMs, timeZone) === getUtcOffsetMs(startMs, null);
  return !hasZoneNames && isDeviceOffset ? null : timeZone;
}

/** False for an absent series, and for one that is marked as entered manually. */
function hasMeasuredSeries({ series }: WorkoutContent, kind: SampledMetricKind): boolean {
  return series[kind]?.isManual === false;
}

/** False for a kind that has a loss type of its own, or that the stored distance or strokes imply. */
function isReportedLoss(kind: MetricKind, stored: WorkoutContent): boolean {
  if (hasWorkoutPart(stored, kind) || kind === 'restingEnergy') return false;
  if (KINDS_IMPLIED_BY_DISTANCE.includes(kind)) return !hasMeasuredSeries(stored, 'distance');
  return kind !== 'cadence' || !hasMeasuredSeries(stored, 'swimStrokes');
}

function* areDistanceSamplesLost(requested: WorkoutContent, stored: WorkoutContent): Task<boolean> {
  if (
    !hasMeasuredSeries(requested, 'distance') ||
    !stored.totals.distance ||
    stored.series.distance
  )
    return false;
  return !isNearTotal(
    sumSportDistances(stored),
    yield* sumSamples(getSamples(requested, 'distance')),
  );
}

/** No store has a field for a lap's energy, so only samples can hold it. */
function isLapEnergyLost({ laps }: WorkoutContent, stored: WorkoutContent): boolean {
  const isDivided = laps.filter(({ energyKcal }) => energyKcal).length > 1;
  return isDivided && Boolean(stored.totals.energy) && !stored.series.energy;
}

function* findLosses(requested: WorkoutContent, stored: WorkoutContent): Task<StoreLoss[]> {
  const losses: StoreLoss[] = METRIC_KINDS.filter(
    (kind) => hasWorkoutPart(requested, kind) && isReportedLoss(kind, stored),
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
  if (yield* areDistanceSamplesLost(requested, stored)) {
    losses.push({ type: 'distanceSamples' });
  }
  if (hasWorkoutPart(requested, 'restingEnergy') && !hasWorkoutPart(stored, 'restingEnergy')) {
    losses.push({ type: 'restingEnergy' });
  }
  if (isLapEnergyLost(requested, stored)) losses.push({ type: 'lapEnergy' });
  if (listLegs(stored).length < listLegs(requested).length) losses.push({ type: 'legs' });
  if (stored.activityType === 'poolSwimming' && requested.poolLengthM && !stored.poolLengthM) {
    losses.push({ type: 'poolLength' });
  }
  if (isEffortEstimated(requested) && stored.effortScore !== null) {
    losses.push({ type: 'effortEstimate' });
  }
  return losses;
}

/**
 * Applies the limits of a store. The result is what `readStoredRecord` reads back after
 * `writeWorkoutGroup`, and normalizing it again changes nothing. Only `title` and `notes` stay
 * where the store drops them, because the app keeps them itself.
 */
export function* normalizeForStore(
  given: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<NormalizedWorkout> {
  const requested = yield* mergeSportRates(yield* clipOutsideData(given), capabilities);
  // No app can write an estimate, so the effort score is saved as the athlete's own.
  const { effortScore, estimatedEffortScore, ...otherFields } = requested;
  const activityType =
    capabilities.activityFallbacks[requested.activityType] ?? requested.activityType;
  const { content, losses } = yield* capabilities.normalizeFields({
    ...otherFields,
    ...(yield* normalizeMetrics({ ...requested, activityType }, capabilities)),
    route: yield* normalizeRoute(requested, capabilities),
    activityType,
    pauses: requested.pauses.filter(hasDuration),
    timeZone: normalizeTimeZone(requested, capabilities),
    effortScore: capabilities.getMetricStorage(activityType, 'effortScore') ? effortScore : null,
  });
  return { content, losses: [...(yield* findLosses(requested, content)), ...losses] };
}
