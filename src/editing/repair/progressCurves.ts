import type { TotalMetricKind } from '@/types/metric';
import type { RoutePoint } from '@/types/route';
import type { TimeRange, YieldControl } from '@/types/time';
import type { WorkoutContent, WorkoutTimeline } from '@/types/workout';
import { mapInBatches } from '@/utils/batches';
import { computeCumulativeDistances } from '@/utils/geo';
import { clampValue, interpolateTable } from '@/utils/math';
import { getActiveMs } from '@/utils/timeline';

/** Returns the amount gained before `timeMs`. It never decreases. */
export type ProgressCurve = (timeMs: number) => number;

export function getCurveGain(curve: ProgressCurve, { startMs, endMs }: TimeRange): number {
  return curve(endMs) - curve(startMs);
}

/**
 * Returns the share of `whole` that lies in `part`, by the first of `curves` that rises during
 * `whole`, or by elapsed time if none does. `whole` must have a duration.
 */
export function getRangeShare(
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

function computeCumulativeRises(
  route: readonly RoutePoint[],
  _pauses: readonly TimeRange[],
  yieldControl: YieldControl,
): Promise<number[]> {
  let gainM = 0;
  let previousAltM = Infinity;
  const addRise = ({ altM }: RoutePoint): number => {
    if (altM !== null) [gainM, previousAltM] = [gainM + Math.max(altM - previousAltM, 0), altM];
    return gainM;
  };
  return mapInBatches(route, addRise, yieldControl);
}

/**
 * Returns the distance or the climb along the route, or null if the route shows none. When the
 * route starts late or ends early, the part of the total that it lacks is assigned to that time,
 * at no more than the route's average rate.
 */
export async function createRouteCurve(
  content: WorkoutContent,
  kind: 'distance' | 'elevation',
  yieldControl: YieldControl,
): Promise<ProgressCurve | null> {
  const { route, pauses, totals } = content;
  const computeAmounts = kind === 'distance' ? computeCumulativeDistances : computeCumulativeRises;
  const amounts = await computeAmounts(route, pauses, yieldControl);
  const timesMs = await mapInBatches(route, (point) => point.timeMs, yieldControl);
  const routeAmount = amounts.at(-1);
  if (!routeAmount) return null;

  const [firstMs, lastMs] = [timesMs[0], timesMs[timesMs.length - 1]];
  const getActiveMsBefore = createActiveTimeCurve(content);
  const getCoveredMsBefore = (timeMs: number): number =>
    getActiveMs({ startMs: firstMs, endMs: clampValue(timeMs, firstMs, lastMs), pauses });
  const coveredMs = getCoveredMsBefore(lastMs);
  const uncoveredMs = getActiveMs(content) - coveredMs;
  const missingAmount = Math.max((totals[kind] ?? 0) - routeAmount, 0);
  const uncoveredRate =
    uncoveredMs > 0 ? Math.min(missingAmount / uncoveredMs, routeAmount / coveredMs) : 0;
  return (timeMs) =>
    interpolateTable(timesMs, amounts, timeMs) +
    uncoveredRate * (getActiveMsBefore(timeMs) - getCoveredMsBefore(timeMs));
}

/** Returns the curves that divide an amount of `kind` where samples do not, the best one first. */
export async function createFallbackCurves(
  content: WorkoutContent,
  kind: TotalMetricKind,
  yieldControl: YieldControl,
): Promise<ProgressCurve[]> {
  const activeTimeCurve = createActiveTimeCurve(content);
  if (kind !== 'distance' && kind !== 'elevation') return [activeTimeCurve];
  const routeCurve = await createRouteCurve(content, kind, yieldControl);
  return routeCurve ? [routeCurve, activeTimeCurve] : [activeTimeCurve];
}
