import type { TimeRange, YieldControl } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { MetricSeries, SeriesByKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';

export async function mapSeriesTimes(
  series: MetricSeries,
  mapTime: (timeMs: number) => number,
  yieldControl: YieldControl,
): Promise<MetricSeries> {
  const samples = await mapInBatches(
    series.samples,
    ({ startMs, endMs, value }) => ({ startMs: mapTime(startMs), endMs: mapTime(endMs), value }),
    yieldControl,
  );
  return { ...series, samples };
}

/** Applies `mapTime`, which must not decrease, to every instant of `content`. */
export async function mapWorkoutTimes(
  content: WorkoutContent,
  mapTime: (timeMs: number) => number,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  const mapRange = <Range extends TimeRange>(range: Range): Range => ({
    ...range,
    startMs: mapTime(range.startMs),
    endMs: mapTime(range.endMs),
  });

  const series: SeriesByKind = {};
  for (const source of Object.values(content.series)) {
    series[source.kind] = await mapSeriesTimes(source, mapTime, yieldControl);
  }
  const route = await mapInBatches(
    content.route,
    (point) => ({ ...point, timeMs: mapTime(point.timeMs) }),
    yieldControl,
  );
  return {
    ...mapRange(content),
    pauses: content.pauses.map(mapRange),
    laps: content.laps.map(mapRange),
    series,
    route,
  };
}
