import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { selectEvenly } from '@/utils/math';
import type { Task } from '@/utils/task';
import { getDurationMs } from '@/utils/timeRanges';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import { sumSampleValues } from '@/workout/series/samples';
import type { Points } from '../points';
import type { RawTrack } from '../rawTrack';
import { measureOdometer, measureRoute, type MeasuredDistance } from './measureDistance';
import { addUnrecordedDistance, getMeasuredRange, type LappedTimeline } from './unrecordedDistance';

/** Points that cover less than this fraction of a device total are a partial recording. */
const MIN_COVERED_FRACTION = 0.8;
/** A device's distance that differs from the route's by more than this factor is discarded. */
const MAX_ROUTE_RATIO = 2;
const CHECKED_POINT_COUNT = 300;

/** The lost end of a truncated file can be this much faster than the average of the rest. */
const MAX_LOST_SPEED_RATIO = 2;
/** An odometer that gains more of its total than this at an impossible speed shows no pace. */
const MAX_JUMP_FRACTION = 0.1;

interface DistanceEvidence extends LappedTimeline {
  points: Points;
  route: readonly RoutePoint[];
  lengths: readonly TimeRange[];
  deviceTotalM: number | undefined;
}

function* measureLengths(lengths: readonly TimeRange[], lengthM: number): Task<MeasuredDistance> {
  const samples = yield* mapInBatches(lengths, ({ startMs, endMs }) => ({
    startMs,
    endMs,
    value: lengthM,
  }));
  return { samples, totalM: lengths.length * lengthM };
}

/**
 * Measures the route. A few of its points are enough where their length is near each of the device's
 * `distancesM`, since the route is then only a check of those.
 */
function* measureRouteAgainst(
  evidence: DistanceEvidence,
  distancesM: readonly number[],
): Task<MeasuredDistance> {
  const { route } = evidence;
  if (route.length > CHECKED_POINT_COUNT && !distancesM.includes(0)) {
    const estimate = yield* measureRoute(selectEvenly(route, CHECKED_POINT_COUNT), evidence);
    const isNear = (distanceM: number): boolean =>
      Math.min(estimate.totalM / distanceM, distanceM / estimate.totalM) >= MIN_COVERED_FRACTION;
    if (distancesM.every(isNear)) return estimate;
  }
  return yield* measureRoute(route, evidence);
}

function isComplete(
  measured: MeasuredDistance,
  timeline: WorkoutTimeline,
  totalM: number,
): boolean {
  if (measured.totalM > totalM * MIN_COVERED_FRACTION) return true;
  const coveredMs = getActiveMs({ ...getMeasuredRange(measured), pauses: timeline.pauses });
  return coveredMs >= getActiveMs(timeline) * MIN_COVERED_FRACTION;
}

function* isErratic({ samples, totalM }: MeasuredDistance): Task<boolean> {
  const maxMetersPerMs = METRIC_DEFINITIONS.speed.max / millisecondsInSecond;
  const jumps = yield* filterInBatches(
    samples,
    (sample) => sample.value > getDurationMs(sample) * maxMetersPerMs,
  );
  return sumSampleValues(jumps) > totalM * MAX_JUMP_FRACTION;
}

/**
 * Prefers the device's total, then pool lengths, then the device's distance at each point, then the
 * route. The samples sum to the total. A partial recording in an intact file gets none: they would
 * invent a pace.
 */
export function* buildDistance(
  evidence: DistanceEvidence,
  { hasStandardDistance, poolLengthM, isTruncated }: RawTrack,
): Task<MeasuredDistance & { isRoutePartial: boolean }> {
  const { points, route, lengths, deviceTotalM = 0 } = evidence;
  const byDevice =
    lengths.length > 0
      ? yield* measureLengths(lengths, poolLengthM ?? deviceTotalM / lengths.length)
      : yield* measureOdometer(points, evidence);
  const byRoute = yield* measureRouteAgainst(evidence, [
    byDevice.totalM,
    deviceTotalM || byDevice.totalM,
  ]);
  const minM = byRoute.totalM / MAX_ROUTE_RATIO;
  const maxM =
    hasStandardDistance || route.length === 0 ? Infinity : byRoute.totalM * MAX_ROUTE_RATIO;
  const isNearRoute = (distanceM: number): boolean =>
    distanceM > 0 && distanceM >= minM && distanceM <= maxM;

  // A speed sensor that fails leaves the odometer far behind the route.
  const measured = isNearRoute(byDevice.totalM) ? byDevice : byRoute;
  const isTotalUsable = hasStandardDistance ? deviceTotalM > 0 : isNearRoute(deviceTotalM);
  const totalM = isTotalUsable ? deviceTotalM : measured.totalM;
  const isRoutePartial = route.length > 0 && byRoute.totalM < totalM * MIN_COVERED_FRACTION;

  const hasSamples = measured.totalM > 0 && (isTruncated || isComplete(measured, evidence, totalM));
  // Beside a route, a jump is a GPS error that Clean up removes along with its distance.
  if (!hasSamples || (route.length === 0 && (yield* isErratic(measured))))
    return { samples: [], totalM, isRoutePartial };

  // A swimmer rests outside the lengths.
  const intactSpeedRatio = lengths.length > 0 ? 0 : 1;
  const speedRatio = isTruncated ? MAX_LOST_SPEED_RATIO : intactSpeedRatio;
  const { samples, totalM: sumM } = yield* addUnrecordedDistance(
    measured,
    evidence,
    totalM,
    speedRatio,
  );
  const scale = totalM / sumM;
  yield* forEachInBatches(samples, (sample) => (sample.value *= scale));
  return { samples, totalM, isRoutePartial };
}
