import { forEachInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type {
  MetricSample,
  MetricSeries,
  SeriesByKind,
  TotalMetricKind,
  TotalsByKind,
} from '../model/metric';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { isSameTotal } from '../series/isSameTotal';
import { createMixedSeries } from '../series/sampleOrigins';
import { scaleSamples, sumSamples } from '../series/samples';
import { convertStepsToCadence } from '../series/stepCadence';
import type { StoreCapabilities } from './healthStore';
import { isCadenceStoredAsSteps } from './metricAvailability';
import { normalizeIntervalSamples } from './normalizeIntervals';
import { storeCadenceAsSteps } from './storeCadenceAsSteps';
import { storeLapTotals } from './storeLapTotals';
import { addSummarySeries } from './summarySeries';

type WorkoutMetrics = Pick<WorkoutContent, 'series' | 'summaryStats' | 'totals' | 'laps'>;

/** Carries each rounding remainder to the next sample, so that the sum and the mean hold. */
function* roundSeries(
  series: MetricSeries,
  { integerKinds }: StoreCapabilities,
): Task<MetricSeries | null> {
  if (!integerKinds.includes(series.kind)) return series;
  const samples: MetricSample[] = [];
  let remainder = 0;
  const addRoundedSample = (sample: MetricSample): void => {
    const value = Math.round(sample.value + remainder);
    remainder += sample.value - value;
    if (value > 0) samples.push(value === sample.value ? sample : { ...sample, value });
  };
  yield* forEachInBatches(series.samples, addRoundedSample);
  return samples.length > 0 ? { ...series, samples } : null;
}

function* normalizeRateSeries(
  series: MetricSeries,
  capabilities: StoreCapabilities,
): Task<MetricSeries | null> {
  const convertToInstant = (sample: MetricSample): MetricSample =>
    sample.endMs === sample.startMs ? sample : { ...sample, endMs: sample.startMs };
  const samples = capabilities.hasSeriesIntervals
    ? series.samples
    : yield* mapInBatches(series.samples, convertToInstant);
  return yield* roundSeries({ ...series, samples }, capabilities);
}

/** Returns samples whose sum is the total of `kind`, or null if there is nothing to store. */
function* fitSamplesToTotal(
  { series: seriesByKind, totals, startMs, endMs }: WorkoutContent,
  kind: TotalMetricKind,
): Task<MetricSeries | null> {
  const series = seriesByKind[kind] ?? null;
  const sum = series ? yield* sumSamples(series.samples) : 0;
  const total = totals[kind];
  if (total === undefined || (series && isSameTotal(total, sum))) return series;
  if (!series || sum === 0) {
    return { kind, samples: [{ startMs, endMs, value: total }], isManual: true };
  }
  return { ...series, samples: yield* scaleSamples(series.samples, total / sum) };
}

function* normalizeTotal(
  content: WorkoutContent,
  kind: TotalMetricKind,
  capabilities: StoreCapabilities,
): Task<{ total?: number; series?: MetricSeries | null }> {
  const storage = capabilities.getMetricStorage(content.activityType, kind);
  if (storage === null) return {};
  const givenSeries = content.series[kind];
  const total = content.totals[kind] ?? (givenSeries && (yield* sumSamples(givenSeries.samples)));
  if (storage === 'attribute') return { total };

  const isTotalStored = capabilities.listWorkoutTotalKinds(content.activityType).includes(kind);
  // A total that its source stored without samples did not count in daily totals, nor may its copy.
  const fittedSeries = isTotalStored ? givenSeries : yield* fitSamplesToTotal(content, kind);
  const intervalSeries =
    fittedSeries && (yield* normalizeIntervalSamples(fittedSeries, content.endMs, capabilities));
  const series = intervalSeries && (yield* roundSeries(intervalSeries, capabilities));
  if (isTotalStored) return { total, series };
  return series ? { total: yield* sumSamples(series.samples), series } : {};
}

/** Returns the series, totals and lap amounts that the store will hold for `givenContent`. */
export function* normalizeMetrics(
  givenContent: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<WorkoutMetrics> {
  const { activityType } = givenContent;
  const isCadenceDerived = isCadenceStoredAsSteps(activityType, capabilities);
  const withSummaries = addSummarySeries(givenContent, capabilities);
  const withSteps = isCadenceDerived ? yield* storeCadenceAsSteps(withSummaries) : withSummaries;
  const content = yield* storeLapTotals(withSteps, capabilities);
  const series: SeriesByKind = {};
  const totals: TotalsByKind = {};
  function* addSeries(stored: MetricSeries | null | undefined): Task<void> {
    if (!stored) return;
    // An edit can remove all samples of an origin, or make another one the most frequent.
    series[stored.kind] = stored.otherOrigins
      ? yield* createMixedSeries(stored, () => stored)
      : stored;
  }

  for (const kind of SERIES_METRIC_KINDS) {
    if (content.series[kind] && capabilities.getMetricStorage(activityType, kind) === 'samples') {
      yield* addSeries(yield* normalizeRateSeries(content.series[kind], capabilities));
    }
  }
  for (const kind of TOTAL_METRIC_KINDS) {
    const stored = yield* normalizeTotal(content, kind, capabilities);
    if (stored.total !== undefined) totals[kind] = stored.total;
    yield* addSeries(stored.series);
    yield;
  }
  if (isCadenceDerived && series.steps) {
    yield* addSeries(yield* convertStepsToCadence(series.steps));
  }
  return { series, summaryStats: {}, totals, laps: content.laps };
}
