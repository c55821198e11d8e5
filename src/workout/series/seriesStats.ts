import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import type { MetricSeries, SeriesStats, StatsByKind } from '../model/metric';
import { SERIES_METRIC_KINDS } from '../model/metrics';
import { getActiveMs, getPausedMs, listInactiveRanges } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { sumSamples } from './samples';
import { createSpanEndGetter } from './sampleSpans';

const ALL_TIME: TimeRange = { startMs: -Infinity, endMs: Infinity };

/** Returns the average of the samples that start in `range`, or null if none of them counts. */
export type Averager = (range: TimeRange) => number | null;

/** Returns a function that gives the active milliseconds for which a sample counts in an average. */
export function createWeightGetter(
  { kind, samples }: MetricSeries,
  pauses: readonly TimeRange[],
): (index: number) => number {
  const getSpanEndMs = createSpanEndGetter(samples);
  return (index) => {
    const { startMs, value } = samples[index];
    if (kind === 'cadence' && value === 0) return 0;
    const endMs = getSpanEndMs(index);
    return endMs - startMs - getPausedMs(startMs, endMs, pauses);
  };
}

/** The average is weighted by active time. Each call of the result takes logarithmic time. */
export function* createAverager(
  series: MetricSeries,
  pauses: readonly TimeRange[],
): Task<Averager> {
  const { samples } = series;
  const getWeight = createWeightGetter(series, pauses);
  const weightSums = new Float64Array(samples.length + 1);
  const weightedSums = new Float64Array(samples.length + 1);
  yield* forEachInBatches(samples, ({ value }, index) => {
    const weight = getWeight(index);
    weightSums[index + 1] = weightSums[index] + weight;
    weightedSums[index + 1] = weightedSums[index] + weight * value;
  });
  return (range) => {
    const startIndex = findFirstIndex(samples, ({ startMs }) => startMs >= range.startMs);
    const endIndex = findFirstIndex(samples, ({ startMs }) => startMs >= range.endMs);
    const weight = weightSums[endIndex] - weightSums[startIndex];
    return weight > 0 ? (weightedSums[endIndex] - weightedSums[startIndex]) / weight : null;
  };
}

/** The average is the plain mean if no sample has a weight. */
export function* computeSeriesStats(
  series: MetricSeries,
  pauses: readonly TimeRange[],
): Task<SeriesStats> {
  const { samples } = series;
  const getAverage = yield* createAverager(series, pauses);
  let max = -Infinity;
  yield* forEachInBatches(samples, ({ value }) => {
    if (value > max) max = value;
  });
  return { avg: getAverage(ALL_TIME) ?? (yield* sumSamples(samples)) / samples.length, max };
}

/** Returns the rate per `unitMs` of active time that `total` gives, or null without either. */
export function getMeanRate(
  total: number | undefined,
  timeline: WorkoutTimeline,
  unitMs: number,
): number | null {
  const activeMs = getActiveMs(timeline);
  return total && activeMs > 0 ? (total * unitMs) / activeMs : null;
}

/** The average speed is the distance over the active time, whatever its samples average. */
export function* computeWorkoutStats(content: WorkoutContent): Task<StatsByKind> {
  const { series, summaryStats, totals } = content;
  const meanSpeed = getMeanRate(totals.distance, content, millisecondsInSecond);
  const statsByKind: StatsByKind = {};
  for (const kind of SERIES_METRIC_KINDS) {
    const stats = series[kind]
      ? yield* computeSeriesStats(series[kind], listInactiveRanges(content))
      : summaryStats[kind];
    if (!stats) continue;
    const avg = kind === 'speed' ? (meanSpeed ?? stats.avg) : stats.avg;
    if (avg !== null) statsByKind[kind] = { avg, max: stats.max };
  }
  return statsByKind;
}
