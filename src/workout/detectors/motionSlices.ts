import type { Coordinate } from '@/types/coordinate';
import type { TimeRange } from '@/types/time';
import { forEachIndex, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '../model/activities';
import { getActiveMs, getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { getPositionAtTime } from '../route/routeSlices';
import { getSamples } from '../series/contentSeries';
import { getAmountAtTime } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';
import { createValueReader } from '../series/valueAtTime';
import { applyHeartRates } from './applyHeartRates';
import { createLimitReader, getSpeedLimits } from './speedLimits';

/** `active` is certainly part of the workout. `easy` is movement that need not be, such as a walk. */
export type MotionState = 'active' | 'easy' | 'still' | 'paused' | 'driving' | 'unknown';

export interface MotionSlice extends TimeRange {
  state: MotionState;
  speed: number | null;
  heartRate: number | null;
}

/** The start or end of a slice. A value is null where nothing recorded it. */
interface Boundary {
  timeMs: number;
  position: Coordinate | null;
  distanceM: number | null;
  heartRate: number | null;
}

export const SLICE_DURATION_MS = 10_000;
const BOUNDARY_BATCH_SIZE = 100;
const MAX_STILL_SPEED = 0.25;
/** GPS drift can reach this speed within one slice, but not over a longer window. */
const MAX_DRIFT_SPEED = 1.5;
const DRIFT_WINDOW_RADIUS = 30_000 / SLICE_DURATION_MS;
/** At this cadence the athlete is moving, even where the distance or the position has frozen. */
const MIN_MOVING_CADENCES = { steps: 120, revolutions: 60, strokes: 20 };
const MAX_DETAILED_SAMPLE_INTERVAL_MS = 90_000;

/** False for one distance sample per workout or per lap, which cannot show a change of speed. */
export function hasDetailedDistance(content: WorkoutContent): boolean {
  const series = content.series.distance;
  if (!series) return false;
  const endMs = series.samples[series.samples.length - 1].endMs;
  const sampledMs = getActiveMs({ ...content, startMs: series.samples[0].startMs, endMs });
  return sampledMs > 0 && sampledMs / series.samples.length <= MAX_DETAILED_SAMPLE_INTERVAL_MS;
}

/** In an activity without a pace, effort needs no movement, so only the heart rate is read. */
function* listBoundaries(content: WorkoutContent): Task<Boundary[]> {
  const { startMs, endMs, activityType } = content;
  const hasPace = ACTIVITY_DEFINITIONS[activityType].paceStyle !== 'none';
  const route = hasPace ? content.route : [];
  const curve =
    hasPace && hasDetailedDistance(content) ? yield* createTotalCurve(content, 'distance') : null;
  const getHeartRate = createValueReader(getSamples(content, 'heartRate'));
  const routeStartMs = (route.at(0)?.timeMs ?? Infinity) - SLICE_DURATION_MS;
  const routeEndMs = (route.at(-1)?.timeMs ?? -Infinity) + SLICE_DURATION_MS;

  const boundaries: Boundary[] = [];
  const addBoundary = (index: number): void => {
    const timeMs = Math.min(startMs + index * SLICE_DURATION_MS, endMs);
    const isOnRoute = timeMs >= routeStartMs && timeMs <= routeEndMs;
    boundaries.push({
      timeMs,
      position: isOnRoute ? getPositionAtTime(route, timeMs) : null,
      distanceM: curve && getAmountAtTime(curve, timeMs),
      heartRate: getHeartRate(timeMs),
    });
  };
  const sliceCount = Math.ceil((endMs - startMs) / SLICE_DURATION_MS);
  yield* forEachIndex(sliceCount + 1, addBoundary, BOUNDARY_BATCH_SIZE);
  return boundaries;
}

function getSpeed(from: Boundary, to: Boundary, gpsSpikes: readonly TimeRange[]): number | null {
  const durationSec = (to.timeMs - from.timeMs) / 1000;
  const sampleSpeed =
    from.distanceM === null || to.distanceM === null
      ? null
      : (to.distanceM - from.distanceM) / durationSec;
  if (!from.position || !to.position) return sampleSpeed;
  // The straight line leaves out the distance that drift and spikes add to the samples.
  const straightSpeed = getDistanceM(from.position, to.position) / durationSec;
  if (sampleSpeed === null || sampleSpeed <= MAX_DRIFT_SPEED) return straightSpeed;
  const spike = gpsSpikes[findFirstIndex(gpsSpikes, ({ endMs }) => endMs > from.timeMs)];
  return spike?.startMs < to.timeMs ? straightSpeed : Math.max(straightSpeed, sampleSpeed);
}

/**
 * Divides the workout into slices of equal length. `gpsSpikes` are those that the route no longer
 * has, but that the distance samples may still hold.
 */
export function* computeMotionSlices(
  content: WorkoutContent,
  gpsSpikes: readonly TimeRange[] = [],
): Task<MotionSlice[]> {
  const { walkingSpeed } = getSpeedLimits(content.activityType);
  const getLimits = createLimitReader(content);
  const boundaries = yield* listBoundaries(content);
  const getCadence = createValueReader(getSamples(content, 'cadence'), 0);
  const minMovingCadence =
    MIN_MOVING_CADENCES[ACTIVITY_DEFINITIONS[content.activityType].cadenceBasis];

  const hasMovingCadence = ({ timeMs }: Boundary): boolean =>
    (getCadence(timeMs) ?? 0) >= minMovingCadence;

  const getState = (speed: number | null, index: number): MotionState => {
    if (speed === null) return 'unknown';
    const { vehicleSpeed } = getLimits(boundaries[index].timeMs, boundaries[index + 1].timeMs);
    if (speed > vehicleSpeed) return 'driving';
    const movingState = speed > walkingSpeed ? 'active' : 'easy';
    if (speed > MAX_DRIFT_SPEED) return movingState;
    if (boundaries.slice(index, index + 2).every(hasMovingCadence)) return movingState;
    const windowSpeed = getSpeed(
      boundaries[Math.max(index - DRIFT_WINDOW_RADIUS, 0)],
      boundaries[Math.min(index + 1 + DRIFT_WINDOW_RADIUS, boundaries.length - 1)],
      gpsSpikes,
    );
    return Math.min(speed, windowSpeed ?? speed) < MAX_STILL_SPEED ? 'still' : movingState;
  };

  const slices = yield* mapInBatches(boundaries.slice(1), (to, index): MotionSlice => {
    const from = boundaries[index];
    const speed = getSpeed(from, to, gpsSpikes);
    const isPaused = getPausedMs(from.timeMs, to.timeMs, content.pauses) > 0;
    const state = isPaused ? 'paused' : getState(speed, index);
    return { startMs: from.timeMs, endMs: to.timeMs, state, speed, heartRate: from.heartRate };
  });
  return yield* applyHeartRates(slices, walkingSpeed);
}

export function isStationary({ state }: MotionSlice): boolean {
  return state === 'still' || state === 'paused';
}

export function isAthleteMoving(slice: MotionSlice): boolean {
  return !isStationary(slice) && slice.state !== 'driving';
}
