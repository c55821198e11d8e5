import { getDistanceM } from '@/utils/geo';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';

const PROBE_COUNT = 24;
const MIN_STEP_COUNT = 2;
/** Generated times are rounded to milliseconds, and a store can move the last by one more. */
const ROUNDING_TOLERANCE_MS = 3;
/** Devices record at multiples of this interval. */
const CLOCK_TICK_MS = 100;

/** True when the route was spread evenly over the workout, by distance or by point count. */
export function hasGeneratedTimes({
  route,
  pauses,
}: Pick<WorkoutContent, 'route' | 'pauses'>): boolean {
  const stride = Math.ceil(route.length / PROBE_COUNT);
  const steps: { durationMs: number; distanceM: number }[] = [];
  for (let index = 1; index < route.length; index += stride) {
    const [from, to] = [route[index - 1], route[index]];
    if (getPausedMs(from.timeMs, to.timeMs, pauses) > 0) continue;
    steps.push({ durationMs: to.timeMs - from.timeMs, distanceM: getDistanceM(from, to) });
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
  return (
    hasDurations((distanceM) => (distanceM * longest.durationMs) / longest.distanceM) ||
    hasDurations(() => longest.durationMs)
  );
}
