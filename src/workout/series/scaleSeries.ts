import type { YieldControl } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { MetricSeries, SampledMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';

export async function mapSeriesValues(
  series: MetricSeries,
  mapValue: (value: number) => number,
  yieldControl: YieldControl,
): Promise<MetricSeries> {
  const samples = await mapInBatches(
    series.samples,
    ({ startMs, endMs, value }) => ({ startMs, endMs, value: mapValue(value) }),
    yieldControl,
  );
  return { ...series, samples };
}

/** Multiplies the samples of `kind`, if `content` has any, by `factor`. */
export async function scaleSeries(
  content: WorkoutContent,
  kind: SampledMetricKind,
  factor: number,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  const source = content.series[kind];
  if (!source || factor === 1) return content;
  const scaled = await mapSeriesValues(source, (value) => value * factor, yieldControl);
  return { ...content, series: { ...content.series, [kind]: scaled } };
}
