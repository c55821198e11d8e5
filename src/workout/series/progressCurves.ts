import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { clampValue, interpolateTable } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { TotalMetricKind } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { computeCumulativeClimbs } from '../route/elevationGain';
import { computeCumulativeDistances } from '../route/routeLength';

/** Returns the amount gained before `timeMs`. It never decreases. */
export type ProgressCurve = (timeMs: number) => number;

export function getCurveGain(curve: ProgressCurve, { startMs, endMs }: TimeRange): number {
  return curve(endMs) - curve(startMs);
}

/**
 * Returns the fraction of `whole` that lies in `part`, by the first of `curves` that rises during
 * `whole`, or by elapsed time if none does. `whole` must have a duration.
 */
export function getRangeFraction(
  whole: TimeRange,
  part: TimeRange,
  curves: readonly ProgressCurve[],
): number {
  const curve = curves.find((candidate) => getCurveGain(candidate, whole) > 0);
  const startMs = clampValue(part.startMs, whole.startMs, whole.endMs);
  const endMs = clampValue(part.endMs, whole.startMs, whole.endMs);
  if (!curve) return (endMs - startMs) / (whole.endMs - whole.startMs);
  return getCurveGain(curve, { startMs, endMs }) / getCurveGain(curve, whole);
}

function createActiveTimeCurve({ startMs, pauses }: WorkoutTimeline): ProgressCurve {
  return (timeMs) => getActiveMs({ startMs, endMs: timeMs, pauses });
}

/** Returns the distance or the climb along the route. It stays at 0 without a route. */
export function* createRouteCurve(
  { route, pauses }: WorkoutContent,
  kind: 'distance' | 'elevation',
): Task<ProgressCurve> {
  if (route.length === 0) return () => 0;
  const computeAmounts = kind === 'distance' ? computeCumulativeDistances : computeCumulativeClimbs;
  const amounts = yield* computeAmounts(route, pauses);
  const timesMs = yield* mapInBatches(route, (point) => point.timeMs);
  return (timeMs) => interpolateTable(timesMs, amounts, timeMs);
}

/**
 * For a route that starts late or ends early: assigns the part of `total` that the route lacks to
 * the time without a route, at no more than the route's average rate.
 */
function extendRouteCurve(
  routeCurve: ProgressCurve,
  total: number,
  content: WorkoutContent,
): ProgressCurve {
  const { route, pauses } = content;
  const routeAmount = getCurveGain(routeCurve, content);
  if (routeAmount === 0 || total <= routeAmount) return routeCurve;

  const [firstMs, lastMs] = [route[0].timeMs, route[route.length - 1].timeMs];
  const getUncoveredMs = (timeMs: number): number =>
    getActiveMs({ startMs: content.startMs, endMs: Math.min(timeMs, firstMs), pauses }) +
    getActiveMs({ startMs: lastMs, endMs: Math.max(timeMs, lastMs), pauses });
  const uncoveredMs = getUncoveredMs(content.endMs);
  if (uncoveredMs <= 0) return routeCurve;
  const routeRate = routeAmount / (getActiveMs(content) - uncoveredMs);
  const uncoveredRate = Math.min((total - routeAmount) / uncoveredMs, routeRate);
  return (timeMs) => routeCurve(timeMs) + uncoveredRate * getUncoveredMs(timeMs);
}

/** Returns the curves that divide an amount of `kind` where samples do not, the best one first. */
export function* createFallbackCurves(
  content: WorkoutContent,
  kind: TotalMetricKind,
): Task<ProgressCurve[]> {
  const activeTimeCurve = createActiveTimeCurve(content);
  if (kind !== 'distance' && kind !== 'elevation') return [activeTimeCurve];
  const routeCurve = yield* createRouteCurve(content, kind);
  return [extendRouteCurve(routeCurve, content.totals[kind] ?? 0, content), activeTimeCurve];
}
