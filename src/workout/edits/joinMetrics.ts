import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { forEachIndex } from '@/utils/batches';
import { interpolateValue } from '@/utils/math';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '../model/activities';
import type {
  MetricSample,
  MetricSeries,
  PrimarySeriesKind,
  SampledMetricKind,
  SeriesByKind,
  SeriesMetricKind,
  SummaryStats,
  SummaryStatsByKind,
  TotalMetricKind,
} from '../model/metric';
import { SAMPLED_METRIC_KINDS, TOTAL_METRIC_KINDS } from '../model/metrics';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { isSeriesKind } from '../model/workoutParts';
import {
  computeRouteLength,
  listRouteSteps,
  MAX_STATIONARY_DISTANCE_M,
} from '../route/routeLength';
import { listAmounts } from '../series/amountPatches';
import { getSamples, setSamples } from '../series/contentSeries';
import { createMixedSeries } from '../series/sampleOrigins';
import { sumSamples } from '../series/samples';
import { getUsualIntervalMs, integrateRates } from '../series/sampleSpans';
import { listRateSeries } from '../series/sportRates';
import { generateSeries } from '../store/generateSeries';

type Parts = readonly [first: WorkoutContent, second: WorkoutContent];

const RATES_BY_TOTAL: Partial<
  Record<TotalMetricKind, { kind: PrimarySeriesKind; unitMs: number }>
> = {
  distance: { kind: 'speed', unitMs: millisecondsInSecond },
  steps: { kind: 'cadence', unitMs: millisecondsInMinute },
};

const DISTANCES_BY_SPORT_SPEED: Partial<Record<SampledMetricKind, TotalMetricKind>> = {
  runSpeed: 'footDistance',
  rideSpeed: 'rideDistance',
};

function* setAmounts(
  content: WorkoutContent,
  kind: TotalMetricKind,
  samples: readonly MetricSample[],
): Task<WorkoutContent> {
  const totals = { ...content.totals, [kind]: yield* sumSamples(samples) };
  return setSamples({ ...content, totals }, kind, samples);
}

/** True when `part` has the total of `kind`, or recorded the route or the rate that gives it. */
export function hasTotalOrRate(part: WorkoutContent, kind: TotalMetricKind): boolean {
  if (kind === 'distance' && part.route.length > 1) return true;
  const rate = RATES_BY_TOTAL[kind];
  const isOtherCadence =
    kind === 'steps' && ACTIVITY_DEFINITIONS[part.activityType].cadenceBasis !== 'steps';
  return Boolean(
    part.totals[kind] || (rate && listRateSeries(part, rate.kind).length > 0 && !isOtherCadence),
  );
}

/** Gives `part` the total of `kind`, if it has only the rate or a route. */
export function* addTotalFromRate(
  part: WorkoutContent,
  kind: TotalMetricKind,
): Task<WorkoutContent> {
  const rate = RATES_BY_TOTAL[kind];
  if (!rate || part.totals[kind] || !hasTotalOrRate(part, kind)) return part;
  let completed = part;
  let samples: readonly MetricSample[] = [];
  for (const rates of listRateSeries(part, rate.kind)) {
    const amounts = yield* integrateRates(rates.samples, part, rate.unitMs);
    samples = yield* mergeSorted(samples, amounts, compareRanges);
    const sportKind = DISTANCES_BY_SPORT_SPEED[rates.kind];
    if (sportKind && !part.series[sportKind])
      completed = yield* setAmounts(completed, sportKind, amounts);
  }
  const isRouteNeeded = kind === 'distance' && samples.length === 0;
  if (isRouteNeeded && (yield* computeRouteLength(part)) > MAX_STATIONARY_DISTANCE_M)
    samples = yield* listRouteSteps(part, 'distance');
  return yield* setAmounts(completed, kind, samples);
}

/** Applies `addTotalFromRate` for each total that `otherPart` has. */
export function* addTotalsFromRates(
  part: WorkoutContent,
  otherPart: WorkoutContent,
): Task<WorkoutContent> {
  let completed = part;
  for (const kind of TOTAL_METRIC_KINDS) {
    if (otherPart.totals[kind]) completed = yield* addTotalFromRate(completed, kind);
  }
  return completed;
}

/** Returns the mean of the values that `parts` have, weighted by active time. */
export function averageParts(
  parts: Parts,
  getValue: (part: WorkoutContent) => number | null | undefined,
): number | null {
  const [first, second] = parts.map((part) => getValue(part) ?? null);
  if (first === null || second === null) return first ?? second;
  const [firstMs, secondMs] = parts.map(getActiveMs);
  return interpolateValue(first, second, secondMs / (firstMs + secondMs || 1));
}

function joinSummaryStats(parts: Parts, kind: SeriesMetricKind): SummaryStats | null {
  const summaries = parts.flatMap((part) => part.summaryStats[kind] ?? []);
  if (summaries.length === 0) return null;
  const hasMax = summaries.some(({ max }) => max !== null);
  return {
    avg: averageParts(parts, (part) => part.summaryStats[kind]?.avg),
    max: hasMax ? Math.max(...summaries.map(({ avg, max }) => max ?? avg ?? 0)) : null,
  };
}

/**
 * Returns the samples of `kind` in `part`. An average without any becomes entered ones, at the
 * interval of `recording` so that they count for their whole time.
 */
function* listRates(
  part: WorkoutContent,
  kind: SeriesMetricKind,
  recording: MetricSeries,
): Task<readonly MetricSample[]> {
  const { avg = null, max = null } = part.summaryStats[kind] ?? {};
  // The distance gives the average speed.
  if (avg === null || kind === 'speed' || getActiveMs(part) === 0) return getSamples(part, kind);
  const intervalMs = Math.max(getUsualIntervalMs(recording.samples), millisecondsInSecond);
  const samples: MetricSample[] = [];
  for (const { startMs, endMs, value } of generateSeries(kind, { avg, max }, part, 'intervals')
    .samples) {
    yield* forEachIndex(Math.ceil((endMs - startMs) / intervalMs), (index) => {
      const timeMs = Math.round(startMs + index * intervalMs);
      samples.push({ startMs: timeMs, endMs: timeMs, value });
    });
  }
  return samples;
}

/** Returns the metrics of two consecutive workouts. */
export function* joinMetrics(
  parts: Parts,
): Task<Pick<WorkoutContent, 'series' | 'summaryStats' | 'totals'>> {
  const [first, second] = parts;
  const series: SeriesByKind = {};
  const summaryStats: SummaryStatsByKind = {};
  const totals = { ...first.totals };
  for (const kind of SAMPLED_METRIC_KINDS) {
    const recording = first.series[kind] ?? second.series[kind];
    if (recording) {
      const [earlier, later] = isSeriesKind(kind)
        ? [yield* listRates(first, kind, recording), yield* listRates(second, kind, recording)]
        : parts.map((part) => listAmounts(part, kind));
      series[kind] = yield* createMixedSeries(
        { kind, samples: earlier.concat(later) },
        (_sample, index) => (index < earlier.length ? first : second).series[kind],
      );
    }
    if (isSeriesKind(kind)) {
      const stats = series[kind] ? null : joinSummaryStats(parts, kind);
      if (stats) summaryStats[kind] = stats;
    } else if (second.totals[kind] !== undefined) {
      totals[kind] = (totals[kind] ?? 0) + second.totals[kind];
    }
  }
  return { series, summaryStats, totals };
}
