import type { TimeRange } from '@/types/time';
import { forEachBatch } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { clipRange } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '../model/activities';
import { getActiveMs, getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { getPositionAtTime } from '../route/routeSlices';
import { getAmountInRange } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';
import { getSpeedLimits } from './speedLimits';

export interface MotionSlice extends TimeRange {
  /** `active` is also the state of a slice whose speed is unknown. */
  state: 'active' | 'still' | 'paused' | 'driving';
}

export const SLICE_DURATION_MS = 10_000;
const SLICE_BATCH_SIZE = 50;
const MAX_STILL_SPEED = 0.25;
/** GPS drift can reach this speed within one slice, but over a longer window it goes nowhere. */
const MAX_DRIFT_SPEED = 1.5;
const DRIFT_WINDOW_RADIUS_MS = 30_000;
const MAX_DETAILED_SAMPLE_INTERVAL_MS = 90_000;

/** False for one distance sample per workout or per lap, which cannot show a change of speed. */
export function hasDetailedDistance(content: WorkoutContent): boolean {
  const series = content.series.distance;
  if (!series) return false;
  const endMs = series.samples[series.samples.length - 1].endMs;
  const sampledMs = getActiveMs({ ...content, startMs: series.samples[0].startMs, endMs });
  return sampledMs > 0 && sampledMs / series.samples.length <= MAX_DETAILED_SAMPLE_INTERVAL_MS;
}

/** Returns a function that gives the speed in a range, or null where nothing recorded one. */
function* createSpeedReader(content: WorkoutContent): Task<(range: TimeRange) => number | null> {
  const { route } = content;
  const curve = hasDetailedDistance(content) ? yield* createTotalCurve(content, 'distance') : null;

  return (range) => {
    const durationSec = (range.endMs - range.startMs) / 1000;
    const sampleSpeed = curve && getAmountInRange(curve, range) / durationSec;
    const isOnRoute =
      route.length > 0 &&
      range.startMs >= route[0].timeMs - SLICE_DURATION_MS &&
      range.endMs <= route[route.length - 1].timeMs + SLICE_DURATION_MS;
    if (!isOnRoute) return sampleSpeed;
    // The straight line leaves out the distance that drift adds to the path and to its samples.
    const straightM = getDistanceM(
      getPositionAtTime(route, range.startMs),
      getPositionAtTime(route, range.endMs),
    );
    const isBeyondDrift = sampleSpeed !== null && sampleSpeed > MAX_DRIFT_SPEED;
    return Math.max(straightM / durationSec, isBeyondDrift ? sampleSpeed : 0);
  };
}

/** Divides the workout into slices of equal length. Returns none for an activity without a pace. */
export function* computeMotionSlices(content: WorkoutContent): Task<MotionSlice[]> {
  if (ACTIVITY_DEFINITIONS[content.activityType].paceStyle === 'none') return [];
  const { vehicleSpeed } = getSpeedLimits(content.activityType);
  const getSpeed = yield* createSpeedReader(content);

  const getState = ({ startMs, endMs }: TimeRange): MotionSlice['state'] => {
    if (getPausedMs(startMs, endMs, content.pauses) > 0) return 'paused';
    const speed = getSpeed({ startMs, endMs });
    if (speed === null) return 'active';
    if (speed > MAX_DRIFT_SPEED) return speed > vehicleSpeed ? 'driving' : 'active';
    const driftWindow = {
      startMs: startMs - DRIFT_WINDOW_RADIUS_MS,
      endMs: endMs + DRIFT_WINDOW_RADIUS_MS,
    };
    const windowSpeed = getSpeed(clipRange(driftWindow, content)) ?? speed;
    return Math.min(speed, windowSpeed) < MAX_STILL_SPEED ? 'still' : 'active';
  };

  const slices: MotionSlice[] = [];
  const addSlices = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const startMs = content.startMs + index * SLICE_DURATION_MS;
      const range = clipRange({ startMs, endMs: startMs + SLICE_DURATION_MS }, content);
      slices.push({ ...range, state: getState(range) });
    }
  };
  const sliceCount = Math.ceil((content.endMs - content.startMs) / SLICE_DURATION_MS);
  yield* forEachBatch(sliceCount, addSlices, SLICE_BATCH_SIZE);
  return slices;
}

export function isStationary({ state }: MotionSlice): boolean {
  return state === 'still' || state === 'paused';
}
