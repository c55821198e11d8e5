import { getDistanceM } from '@/utils/geo';
import { getMedian } from '@/utils/math';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';

const PROBE_COUNT = 24;
const MIN_STEP_COUNT = 2;
/** Generated times are rounded to milliseconds, and a store can move the last by one more. */
const ROUNDING_TOLERANCE_MS = 3;
/** Devices record at multiples of this interval. */
const CLOCK_TICK_MS = 100;

/** A recording's consecutive steps differ by less than this fraction, and a planned course's by more. */
const MIN_PLANNED_STEP_CHANGE = 0.25;
/** Shorter steps differ by GPS noise. */
const MIN_PLANNED_STEP_M = 10;

/** True when the route was spread evenly over the workout, by distance or by point count. */
export function hasGeneratedTimes({
  route,
  pauses,
}: Pick<WorkoutContent, 'route' | 'pauses'>): boolean {
  const stride = Math.ceil(route.length / PROBE_COUNT);
  const steps: { durationMs: number; distanceM: number }[] = [];
  const stepChanges: number[] = [];
  for (let index = 1; index < route.length; index += stride) {
    const [from, to] = [route[index - 1], route[index]];
    if (getPausedMs(from.timeMs, to.timeMs, pauses) > 0) continue;
    const distanceM = getDistanceM(from, to);
    const nextM = getDistanceM(to, route[index + 1] ?? from);
    steps.push({ durationMs: to.timeMs - from.timeMs, distanceM });
    stepChanges.push(Math.abs(nextM - distanceM) / Math.max(nextM, distanceM, MIN_PLANNED_STEP_M));
  }
  const isOnClockTick = (durationMs: number): boolean => (durationMs + 1) % CLOCK_TICK_MS <= 1;
  if (steps.length < MIN_STEP_COUNT || steps.every(({ durationMs }) => isOnClockTick(durationMs)))
    return false;

  const longest = steps.reduce((first, second) =>
    second.distanceM > first.distanceM ? second : first,
  );
  const hasDurations = (getExpectedMs: (distanceM: number) => number): boolean =>
    steps.every(
      ({ durationMs, distanceM }) =>
        Math.abs(durationMs - getExpectedMs(distanceM)) <= ROUNDING_TOLERANCE_MS,
    );
  // A stretched recording is evenly spaced off the clock's ticks too.
  const isPlanned = (getMedian(stepChanges) ?? 0) > MIN_PLANNED_STEP_CHANGE;
  return (
    hasDurations((distanceM) => (distanceM * longest.durationMs) / longest.distanceM) ||
    (isPlanned && hasDurations(() => longest.durationMs))
  );
}
