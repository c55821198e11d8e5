import type { Task } from '@/utils/task';
import type { TotalsByKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { computeElevationGain } from '@/workout/route/elevationGain';
import type { RawTrack, TimedPoint } from '../rawTrack';
import { resolveTrack } from '../resolveTrack';
import type { ImportedTrack } from '../track';
import { buildDistance } from './buildDistance';
import { buildRoute, buildSensorSeries, isLikelyPerLeg } from './buildSeries';
import { buildLaps, buildTimeline } from './buildTimeline';
import { computeStepStats } from './stepStats';

/** FIT timestamp 0x10000000. An earlier time counts from when the device was switched on. */
const MIN_REAL_TIME_MS = Date.parse('1998-07-03T21:24:16Z');

/** Devices write 0 for a total that they did not measure. Only a route can be truly flat. */
function selectDeviceTotals(totals: TotalsByKind, hasRoute: boolean): TotalsByKind {
  const selectedTotals: TotalsByKind = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    const total = totals[kind] ?? 0;
    if (total > 0 && total <= METRIC_DEFINITIONS[kind].max) selectedTotals[kind] = total;
  }
  if (hasRoute && totals.elevation === 0) selectedTotals.elevation = 0;
  return selectedTotals;
}

/** Builds one workout from at least two `points` with strictly increasing times. */
export function* buildTrack(
  rawTrack: RawTrack,
  points: readonly TimedPoint[],
): Task<ImportedTrack> {
  const stats = computeStepStats(points);
  const timeline = yield* buildTimeline(rawTrack, points, stats);
  const route = yield* buildRoute(points);
  const { series, droppedSampleCount } = yield* buildSensorSeries(points);

  const totals = selectDeviceTotals(rawTrack.totals, route.length > 0);
  const { totalM, samples, isRoutePartial } = yield* buildDistance(
    { points, route },
    timeline,
    totals.distance,
  );
  if (totalM > 0) totals.distance = totalM;
  if (samples.length > 0) series.distance = { kind: 'distance', samples, isManual: false };
  const gainM = totals.elevation ?? (yield* computeElevationGain(route, timeline.pauses));
  if (gainM !== null) totals.elevation = gainM;

  const meanSpeed = totalM > 0 ? (totalM * 1000) / (timeline.endMs - timeline.startMs) : null;
  const isCadencePerLeg =
    series.cadence !== undefined &&
    (rawTrack.isOwnExport ||
      isLikelyPerLeg(series.cadence.samples, stats.medianSpeed ?? meanSpeed));

  const track: ImportedTrack = {
    ...timeline,
    activityType: rawTrack.segmentActivityTypes[points[0].segmentIndex] ?? rawTrack.activityType,
    timing: timeline.startMs < MIN_REAL_TIME_MS ? 'relative' : 'real',
    timeZone: rawTrack.timeZone,
    device: rawTrack.device,
    title: null,
    notes: null,
    poolLengthM: null,
    summaryStats: {},
    laps: yield* buildLaps(rawTrack.laps, timeline),
    route,
    series,
    totals,
    isCadencePerLeg,
    unpositionedPointCount: route.length > 0 ? points.length - route.length : 0,
    droppedSampleCount,
    isTruncated: rawTrack.isTruncated,
    isRoutePartial,
  };
  return track.activityType ? yield* resolveTrack(track, track.activityType) : track;
}
