import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample, SeriesByKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';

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
  const mapSample = ({ startMs, endMs, value }: MetricSample): MetricSample => ({
    startMs: mapTime(startMs),
    endMs: mapTime(endMs),
    value,
  });

  const series: SeriesByKind = {};
  for (const given of Object.values(content.series)) {
    const mapped = { ...given, samples: yield* mapInBatches(given.samples, mapSample) };
    mapped.otherOrigins &&= mapped.otherOrigins.map((origin) => ({
      ...origin,
      ranges: origin.ranges.map(mapRange),
    }));
    series[given.kind] = mapped;
  }
  return {
    ...mapRange(content),
    series,
    // Rounding to milliseconds can collapse a short pause or lap, which the stores reject.
    pauses: content.pauses.map(mapRange).filter(hasDuration),
    laps: content.laps.map(mapRange).filter((lap) => hasDuration(lap) || lap.kind === 'marker'),
    route: yield* mapInBatches(content.route, (point) => ({
      ...point,
      timeMs: mapTime(point.timeMs),
    })),
  };
}
