import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample, MetricSeries, SeriesStats, StatsByKind } from '../model/metric';
import { SERIES_METRIC_KINDS } from '../model/metrics';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';

/** Limits the weight of the last sample before a sensor dropout. */
const MAX_INSTANT_SPAN_MS = 60_000;

export function sumSampleValues(samples: readonly MetricSample[]): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index += 1) sum += samples[index].value;
  return sum;
}

/** An instant lasts until the next sample; the last one lasts as long as the one before it. */
function getSampleSpanMs(samples: readonly MetricSample[], index: number): number {
  const { startMs, endMs } = samples[index];
  if (endMs > startMs) return endMs - startMs;
  const neighbor = samples[index + 1] ?? samples[index - 1] ?? samples[index];
  return Math.min(Math.abs(neighbor.startMs - startMs), MAX_INSTANT_SPAN_MS);
}

/** Returns the active milliseconds for which the sample at `index` counts in the average. */
export function getSampleWeight(
  { kind, samples }: MetricSeries,
  index: number,
  pauses: readonly TimeRange[],
): number {
  const { startMs, value } = samples[index];
  if (kind === 'cadence' && value === 0) return 0;
  const spanMs = getSampleSpanMs(samples, index);
  return spanMs - getPausedMs(startMs, startMs + spanMs, pauses);
}

/** The average is time-weighted over active time, or the plain mean if no sample has weight. */
export function* computeSeriesStats(
  series: MetricSeries,
  pauses: readonly TimeRange[],
): Task<SeriesStats> {
  const { samples } = series;
  let weightedSum = 0;
  let totalWeight = 0;
  let max = -Infinity;
  const addSample = ({ value }: MetricSample, index: number): void => {
    const weight = getSampleWeight(series, index, pauses);
    weightedSum += value * weight;
    totalWeight += weight;
    if (value > max) max = value;
  };
  yield* forEachInBatches(samples, addSample);
  const avg =
    totalWeight > 0 ? weightedSum / totalWeight : sumSampleValues(samples) / samples.length;
  return { avg, max };
}

export function* computeWorkoutStats({
  series,
  pauses,
}: Pick<WorkoutContent, 'series' | 'pauses'>): Task<StatsByKind> {
  const stats: StatsByKind = {};
  for (const kind of SERIES_METRIC_KINDS) {
    if (series[kind]) stats[kind] = yield* computeSeriesStats(series[kind], pauses);
  }
  return stats;
}
