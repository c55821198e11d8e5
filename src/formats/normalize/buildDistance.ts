import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { MetricSample } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import { getPausedMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import type { TimedPoint } from '../rawTrack';

/** Keeps splits exact to about a second, with a tenth of the samples of a 1 Hz recording. */
const MIN_SAMPLE_SPAN_MS = 10_000;
/** Points that cover less than this share of a device total are a partial recording. */
const MIN_COVERED_FRACTION = 0.8;

interface OdometerReading {
  timeMs: number;
  distanceM: number;
}

interface MeasuredDistance {
  samples: MetricSample[];
  totalM: number;
}

/** Sums the steps between `points` into samples. A step that overlaps a pause adds nothing. */
function* measureSteps<Point extends { timeMs: number }>(
  points: readonly Point[],
  getStepM: (from: Point, to: Point) => number,
  pauses: readonly TimeRange[],
): Task<MeasuredDistance> {
  const samples: MetricSample[] = [];
  let totalM = 0;
  const addStep = (to: Point, index: number): void => {
    if (index === 0) return;
    const from = points[index - 1];
    if (getPausedMs(from.timeMs, to.timeMs, pauses) > 0) return;
    const stepM = getStepM(from, to);
    totalM += stepM;
    const sample = samples.at(-1);
    if (sample?.endMs === from.timeMs && sample.endMs - sample.startMs < MIN_SAMPLE_SPAN_MS) {
      sample.endMs = to.timeMs;
      sample.value += stepM;
    } else {
      samples.push({ startMs: from.timeMs, endMs: to.timeMs, value: stepM });
    }
  };
  yield* forEachInBatches(points, addStep);
  return { samples, totalM };
}

function* measureOdometer(
  points: readonly TimedPoint[],
  pauses: readonly TimeRange[],
): Task<MeasuredDistance> {
  const readings: OdometerReading[] = [];
  const addReading = ({ timeMs, distanceM }: TimedPoint): void => {
    if (distanceM === null || distanceM < 0 || distanceM > METRIC_DEFINITIONS.distance.max) return;
    const isDropout = distanceM === 0 && (readings.at(-1)?.distanceM ?? 0) > 0;
    if (!isDropout) readings.push({ timeMs, distanceM });
  };
  yield* forEachInBatches(points, addReading);
  // Some devices restart the count at each lap.
  const getStepM = (from: OdometerReading, to: OdometerReading): number =>
    Math.max(to.distanceM - from.distanceM, 0);
  return yield* measureSteps(readings, getStepM, pauses);
}

function coversRange({ samples, totalM }: MeasuredDistance, range: TimeRange): boolean {
  if (totalM === 0) return false;
  const coveredMs = samples[samples.length - 1].endMs - samples[0].startMs;
  return coveredMs >= (range.endMs - range.startMs) * MIN_COVERED_FRACTION;
}

/**
 * Prefers `deviceTotalM`, then the device's distance at each point, then the length of `route`. The
 * samples sum to the total. A partial recording gets none, since scaling them would invent a pace.
 */
export function* buildDistance(
  { points, route }: { points: readonly TimedPoint[]; route: readonly RoutePoint[] },
  timeline: WorkoutTimeline,
  deviceTotalM: number | undefined,
): Task<MeasuredDistance & { isRoutePartial: boolean }> {
  const byRoute = yield* measureSteps(route, getDistanceM, timeline.pauses);
  const byOdometer = yield* measureOdometer(points, timeline.pauses);
  // A speed sensor that fails leaves the odometer far behind the route.
  const measured = byOdometer.totalM > byRoute.totalM / 2 ? byOdometer : byRoute;
  const totalM = deviceTotalM ?? measured.totalM;
  const isRoutePartial = route.length > 0 && byRoute.totalM < totalM * MIN_COVERED_FRACTION;

  const isComplete =
    measured.totalM > totalM * MIN_COVERED_FRACTION || coversRange(measured, timeline);
  const samples = isComplete ? measured.samples : [];
  const scale = totalM / measured.totalM;
  yield* forEachInBatches(samples, (sample) => (sample.value *= scale));
  return { samples, totalM, isRoutePartial };
}
