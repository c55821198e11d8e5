import type { Task } from '@/utils/task';
import { SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { listInactiveRanges } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeSeriesStats } from '@/workout/series/seriesStats';
import type { DraftWorkout } from './draft';

/** Returns the statistics of each series. Those that `previous` has for the same series are reused. */
export function* computeRecordedStats(
  content: WorkoutContent,
  previous?: DraftWorkout,
): Task<DraftWorkout['recordedStats']> {
  const { series, startMs, endMs, pauses } = content;
  const hasSameTimeline =
    pauses === previous?.content.pauses &&
    startMs === previous.content.startMs &&
    endMs === previous.content.endMs;
  const stats: DraftWorkout['recordedStats'] = {};
  for (const kind of SERIES_METRIC_KINDS) {
    if (!series[kind]) continue;
    const isUnchanged = hasSameTimeline && series[kind] === previous.content.series[kind];
    stats[kind] = isUnchanged
      ? previous.recordedStats[kind]
      : yield* computeSeriesStats(series[kind], listInactiveRanges(content));
  }
  return stats;
}
