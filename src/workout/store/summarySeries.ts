import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries, SeriesMetricKind, SummaryStats } from '../model/metric';
import { SERIES_METRIC_KINDS } from '../model/metrics';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import { isSameTotal } from '../series/isSameTotal';
import { computeSeriesStats, getMeanRate } from '../series/seriesStats';
import { isCadenceStepRate } from '../series/stepCadence';
import { generateSeries } from './generateSeries';
import type { StoreCapabilities } from './healthStore';
import { isCadenceStoredAsSteps } from './metricAvailability';

/** A store that holds integers rounds each value, and carries the remainder to the next. */
const ROUNDING_TOLERANCE = 1;

/** Returns the average that a total fixes: speed by the distance, and cadence by stored steps. */
export function getImpliedAverage(
  content: WorkoutContent,
  kind: SeriesMetricKind,
  capabilities: StoreCapabilities,
): number | null {
  if (kind === 'speed') return getMeanRate(content.totals.distance, content, millisecondsInSecond);
  const isStepRate =
    kind === 'cadence' && isCadenceStoredAsSteps(content.activityType, capabilities);
  return isStepRate ? getMeanRate(content.totals.steps, content, millisecondsInMinute) : null;
}

/** Stores have no field for an average or a maximum, so each summary becomes generated samples. */
export function addSummarySeries(
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): WorkoutContent {
  let result: WorkoutContent = { ...content, summaryStats: {} };
  for (const kind of SERIES_METRIC_KINDS) {
    const stats = content.summaryStats[kind];
    const impliedAvg = getImpliedAverage(content, kind, capabilities);
    const avg = impliedAvg ?? stats?.avg ?? null;
    if (!stats || avg === null || getActiveMs(content) === 0) continue;
    const isStepRate = capabilities.getMetricStorage(content.activityType, kind) === 'steps';
    if (isStepRate && impliedAvg !== null && stats.max === null) continue;
    const { samples } = generateSeries(
      kind,
      { avg, max: stats.max },
      content,
      isStepRate ? 'intervals' : 'instants',
    );
    result = setSamples(isStepRate ? setSamples(result, 'steps', []) : result, kind, samples, true);
  }
  return result;
}

/** Compares the values in order of size, because the position of the maximum has no meaning. */
function isSameSeries(
  stored: readonly MetricSample[],
  generated: readonly MetricSample[],
): boolean {
  if (stored.length !== generated.length) return false;
  const [values, expectedValues] = [stored, generated].map((samples) =>
    Float64Array.from(samples, ({ value }) => value).sort(),
  );
  const isRounded = values.every(Number.isInteger);
  return stored.every(
    ({ startMs }, index) =>
      Math.abs(startMs - generated[index].startMs) <= 1 &&
      Math.abs(values[index] - expectedValues[index]) <=
        (isRounded ? ROUNDING_TOLERANCE : 0) + expectedValues[index] * 1e-3,
  );
}

/** Returns the statistics from which `generateSeries` gives `series`, or null if it is a recording. */
function* findGeneratingStats(
  kind: SeriesMetricKind,
  series: MetricSeries,
  timeline: WorkoutTimeline,
): Task<SummaryStats | null> {
  if (!series.isManual || getActiveMs(timeline) === 0) return null;
  const { avg, max } = yield* computeSeriesStats(series, timeline.pauses);
  const sampleShape = hasDuration(series.samples[0]) ? 'intervals' : 'instants';
  const isGenerating = (stats: { avg: number; max: number | null }): boolean =>
    isSameSeries(series.samples, generateSeries(kind, stats, timeline, sampleShape).samples);
  const candidates = isSameTotal(avg, max)
    ? [
        { avg: max, max: null },
        { avg: max, max },
      ]
    : [{ avg, max }];
  return candidates.find(isGenerating) ?? null;
}

/** A cadence from one step sample, or from the typed totals of two joined workouts, is only an average. */
function findCoarseCadence(
  { samples, isManual }: MetricSeries,
  content: WorkoutContent,
): SummaryStats | null {
  const isCoarse = samples.length <= (isManual ? 2 : 1);
  return isCoarse
    ? { avg: getMeanRate(content.totals.steps, content, millisecondsInMinute), max: null }
    : null;
}

/** The inverse of `addSummarySeries`. */
export function* extractSummaryStats(content: WorkoutContent): Task<WorkoutContent> {
  let result = content;
  for (const kind of SERIES_METRIC_KINDS) {
    const series = content.series[kind];
    if (!series) continue;
    const isStepRate =
      kind === 'cadence' && isCadenceStepRate(content) && hasDuration(series.samples[0]);
    const typedStats = yield* findGeneratingStats(kind, series, content);
    const stats = typedStats ?? (isStepRate ? findCoarseCadence(series, content) : null);
    if (!stats) continue;
    result = {
      ...setSamples(result, kind, []),
      summaryStats: { ...result.summaryStats, [kind]: stats },
    };
    if (typedStats && isStepRate) {
      const { startMs, endMs, totals } = content;
      result = setSamples(result, 'steps', [{ startMs, endMs, value: totals.steps ?? 0 }]);
    }
  }
  return result;
}
