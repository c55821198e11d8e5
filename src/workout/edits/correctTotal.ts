import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import {
  compareRanges,
  containsRange,
  getDurationMs,
  getEnclosingRange,
  getOverlapMs,
  subtractRanges,
} from '@/utils/timeRanges';
import { isPoolLength } from '../model/laps';
import type { MetricSample, TotalMetricKind } from '../model/metric';
import { SERIES_METRIC_KINDS } from '../model/metrics';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { isSamePoolLength } from '../pool/poolUnits';
import { getRouteRange } from '../route/routeSlices';
import { listAmounts } from '../series/amountPatches';
import { getSampledRange, scaleSeries } from '../series/contentSeries';
import { createMixedSeries } from '../series/sampleOrigins';
import { sumSamples } from '../series/samples';
import { updateDependents } from './dependents/updateDependents';
import { setTotal } from './setTotal';

/** A device starts and stops its sensors within this time of the workout's edges. */
const MIN_UNRECORDED_MS = millisecondsInMinute;
/** A swim's average includes its rests, so a part of it can be this much faster. */
const MAX_SWIM_SPEED_RATIO = 2;

/** Returns the active times at the edges of `content` in which neither `kind` nor a sensor has data. */
function listUnrecordedRanges(content: WorkoutContent, kind: TotalMetricKind): TimeRange[] {
  const { pauses, route, series } = content;
  const ranges = SERIES_METRIC_KINDS.flatMap((sensor) => series[sensor] ?? []).map(getSampledRange);
  // One sample over the whole workout only restates the total.
  const amounts = series[kind];
  if (amounts && !containsRange(amounts.samples[0], content)) ranges.push(getSampledRange(amounts));
  // Finish the route adds points, a distance and a climb, and no other total.
  if ((kind === 'distance' || kind === 'elevation') && route.length > 0)
    ranges.push(getRouteRange(route));
  if (ranges.length === 0) return [];
  return subtractRanges(content, [ranges.reduce(getEnclosingRange)])
    .filter((range) => getActiveMs({ ...range, pauses }) > MIN_UNRECORDED_MS)
    .flatMap((range) => subtractRanges(range, pauses));
}

/**
 * Returns the part of `increase` for the unrecorded time, in which the average rate gives
 * `usualAmount`. A remainder would change a pool's length, so there it is whole lengths or nothing.
 */
function getUnrecordedAmount(
  { laps, poolLengthM }: WorkoutContent,
  kind: TotalMetricKind,
  increase: number,
  usualAmount: number,
): number {
  if (kind !== 'distance' || !poolLengthM || !laps.some(isPoolLength))
    return Math.min(increase, usualAmount);
  const isWholeLengths = isSamePoolLength(
    increase / Math.round(increase / poolLengthM),
    poolLengthM,
  );
  return isWholeLengths && increase <= usualAmount * MAX_SWIM_SPEED_RATIO ? increase : 0;
}

/** Adds `amounts`, which lie outside the recording, to the total of `kind` and to its samples. */
function* addUnrecordedAmounts(
  content: WorkoutContent,
  kind: TotalMetricKind,
  amounts: readonly MetricSample[],
): Task<WorkoutContent> {
  const previousTotal = content.totals[kind] ?? 0;
  const total = previousTotal + (yield* sumSamples(amounts));
  const edited = { ...content, totals: { ...content.totals, [kind]: total } };
  const samples = listAmounts(content, kind);
  // A total that spans the whole workout covers the time of `amounts` already.
  if (getOverlapMs(samples[0], amounts[0]) > 0)
    return yield* scaleSeries(edited, kind, total / previousTotal);

  const series = yield* createMixedSeries(
    { kind, samples: yield* mergeSorted(samples, amounts, compareRanges) },
    (sample) => (amounts.includes(sample) ? undefined : content.series[kind]),
  );
  return { ...edited, series: { ...content.series, [kind]: series } };
}

/**
 * Sets a typed total. An increase goes first to the time in which the device was not recording, at
 * up to the average rate, so that the recorded part keeps its pace and cadence.
 */
export function* correctTotal(
  content: WorkoutContent,
  kind: TotalMetricKind,
  total: number | null,
): Task<WorkoutContent> {
  const previousTotal = content.totals[kind];
  const ranges = listUnrecordedRanges(content, kind);
  if (!total || !previousTotal || total <= previousTotal || ranges.length === 0)
    return yield* setTotal(content, kind, total);

  const unrecordedMs = sumBy(ranges, getDurationMs);
  const usualAmount = (previousTotal * unrecordedMs) / (getActiveMs(content) - unrecordedMs);
  const addedAmount = getUnrecordedAmount(content, kind, total - previousTotal, usualAmount);
  const amounts = ranges.map((range) => ({
    ...range,
    value: (addedAmount * getDurationMs(range)) / unrecordedMs,
  }));
  const filled = addedAmount > 0 ? yield* addUnrecordedAmounts(content, kind, amounts) : content;
  return yield* setTotal(yield* updateDependents(content, filled), kind, total);
}
