import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSeries, SampledMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';

export function* mapSeriesValues(
  series: MetricSeries,
  mapValue: (value: number) => number,
): Task<MetricSeries> {
  const samples = yield* mapInBatches(series.samples, ({ startMs, endMs, value }) => ({
    startMs,
    endMs,
    value: mapValue(value),
  }));
  return { ...series, samples };
}

/** Multiplies the samples of `kind`, if `content` has any, by `factor`. */
export function* scaleSeries(
  content: WorkoutContent,
  kind: SampledMetricKind,
  factor: number,
): Task<WorkoutContent> {
  const source = content.series[kind];
  if (!source || factor === 1) return content;
  const scaled = yield* mapSeriesValues(source, (value) => value * factor);
  return { ...content, series: { ...content.series, [kind]: scaled } };
}
