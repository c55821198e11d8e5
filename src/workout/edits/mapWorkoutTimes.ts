import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSeries, SeriesByKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';

export function* mapSeriesTimes(
  series: MetricSeries,
  mapTime: (timeMs: number) => number,
): Task<MetricSeries> {
  const samples = yield* mapInBatches(series.samples, ({ startMs, endMs, value }) => ({
    startMs: mapTime(startMs),
    endMs: mapTime(endMs),
    value,
  }));
  return { ...series, samples };
}

/** Applies `mapTime`, which must not decrease, to every instant of `content`. */
export function* mapWorkoutTimes(
  content: WorkoutContent,
  mapTime: (timeMs: number) => number,
): Task<WorkoutContent> {
  const mapRange = <Range extends TimeRange>(range: Range): Range => ({
    ...range,
    startMs: mapTime(range.startMs),
    endMs: mapTime(range.endMs),
  });

  const series: SeriesByKind = {};
  for (const source of Object.values(content.series)) {
    series[source.kind] = yield* mapSeriesTimes(source, mapTime);
  }
  const route = yield* mapInBatches(content.route, (point) => ({
    ...point,
    timeMs: mapTime(point.timeMs),
  }));
  return {
    ...mapRange(content),
    pauses: content.pauses.map(mapRange),
    laps: content.laps.map(mapRange),
    series,
    route,
  };
}
