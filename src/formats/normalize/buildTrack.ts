import type { Task } from '@/utils/task';
import type { TotalsByKind } from '@/workout/model/metric';
import { computeElevationGain } from '@/workout/route/elevationGain';
import type { Points } from '../points';
import type { RawTrack } from '../rawTrack';
import { resolveTrack } from '../resolveTrack';
import { selectValidTotals } from '../selectValidTotals';
import { MIN_REAL_TIME_MS, type ImportedTrack } from '../track';
import { buildDistance } from './buildDistance';
import { buildLaps, normalizeLapEnergy } from './buildLaps';
import { buildRoute, buildSensorSeries } from './buildSeries';
import { buildSummaryStats } from './buildSummaryStats';
import { buildTimeline } from './buildTimeline';
import { isLikelyPerLeg } from './isLikelyPerLeg';
import { alignLengths, buildStrokeSeries, findPoolLength, insertLengths } from './poolLengths';
import { reconcileLapDistances } from './reconcileLapDistances';
import { selectLabels } from './selectLabels';

/** An elevation gain of 0 is a measurement only in a workout with a route. */
function selectDeviceTotals(totals: TotalsByKind, hasRoute: boolean): TotalsByKind {
  const selectedTotals = selectValidTotals(totals);
  if (hasRoute && totals.elevation === 0) selectedTotals.elevation = 0;
  return selectedTotals;
}

/** Builds one workout from at least two `points` with strictly increasing times. */
export function* buildTrack(rawTrack: RawTrack, points: Points): Task<ImportedTrack> {
  const route = yield* buildRoute(points);
  const timeline = yield* buildTimeline(rawTrack, points);
  const { pauses } = timeline;
  const hasRoute = route.length > 0;
  const { series, droppedSampleCount } = yield* buildSensorSeries(points);
  const summaryStats = yield* buildSummaryStats(rawTrack, series);
  const totals = selectDeviceTotals(rawTrack.totals, hasRoute);

  const laps = yield* buildLaps(rawTrack.laps, timeline);
  const lengths = yield* alignLengths(rawTrack.lengths, laps, timeline);
  const evidence = { ...timeline, laps, lengths, points, route, deviceTotalM: totals.distance };
  const poolLengthM =
    rawTrack.poolLengthM ?? (totals.distance ? null : findPoolLength(laps, lengths));
  const distance = yield* buildDistance(evidence, { ...rawTrack, poolLengthM });
  const samples = yield* reconcileLapDistances(distance, laps, { pauses, hasRoute });
  normalizeLapEnergy(laps, totals);
  if (distance.totalM > 0) totals.distance = distance.totalM;
  else delete totals.distance;
  if (samples.length > 0) series.distance = { kind: 'distance', samples, isManual: false };

  const strokes = yield* buildStrokeSeries(lengths, totals.swimStrokes);
  if (strokes) {
    series.swimStrokes = strokes.series;
    totals.swimStrokes = strokes.total;
  }
  const gainM = totals.elevation ?? (yield* computeElevationGain(route, pauses));
  if (gainM !== null) totals.elevation = gainM;

  const content = { ...timeline, route, series, summaryStats, totals };
  const track: ImportedTrack = {
    ...content,
    ...selectLabels(rawTrack, points, hasRoute),
    timing: timeline.startMs < MIN_REAL_TIME_MS ? 'relative' : 'real',
    timeZone: rawTrack.timeZone,
    device: rawTrack.device,
    poolLengthM: hasRoute ? null : poolLengthM,
    laps: yield* insertLengths(laps, lengths, samples),
    isCadencePerLeg: isLikelyPerLeg(content, points, rawTrack.isOwnExport),
    unpositionedPointCount: hasRoute ? points.timeMs.length - route.length : 0,
    droppedSampleCount,
    isTruncated: rawTrack.isTruncated,
    isRoutePartial: distance.isRoutePartial,
  };
  return track.activityType ? yield* resolveTrack(track, track.activityType) : track;
}
