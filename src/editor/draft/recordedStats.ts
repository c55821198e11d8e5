import type { Task } from '@/utils/task';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeSeriesStats } from '@/workout/series/seriesStats';
import type { DraftWorkout } from './draft';

/** Returns the statistics of each series. Those that `previous` has for the same series are reused. */
export function* computeRecordedStats(
  { series, pauses }: WorkoutContent,
  previous?: DraftWorkout,
): Task<DraftWorkout['recordedStats']> {
  const stats: DraftWorkout['recordedStats'] = {};
  for (const kind of SERIES_METRIC_KINDS) {
    if (!series[kind]) continue;
    const isUnchanged =
      series[kind] === previous?.content.series[kind] && pauses === previous.content.pauses;
    stats[kind] = isUnchanged
      ? previous.recordedStats[kind]
      : yield* computeSeriesStats(series[kind], pauses);
  }
  return stats;
}
