import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { SeriesMetricKind, SummaryStats } from '../model/metric';
import { listInactiveRanges } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from '../series/contentSeries';
import { rescaleSeries } from '../series/rescaleSeries';
import { computeSeriesStats } from '../series/seriesStats';
import { updateDependents } from './dependents/updateDependents';

/** Sets an average, a maximum or both. Returns null if the recording cannot be rescaled to them. */
export function* setStats(
  content: WorkoutContent,
  kind: SeriesMetricKind,
  stats: Partial<SummaryStats>,
): Task<WorkoutContent | null> {
  const recording = content.series[kind];
  if (!recording) {
    const { avg = null, max = null } = { ...content.summaryStats[kind], ...stats };
    const summary = avg === null && max === null ? null : { avg, max };
    return { ...content, summaryStats: setEntry(content.summaryStats, kind, summary) };
  }

  const inactiveRanges = listInactiveRanges(content);
  const recorded = yield* computeSeriesStats(recording, inactiveRanges);
  const target = { avg: stats.avg ?? recorded.avg, max: stats.max ?? recorded.max };
  const rescaled = yield* rescaleSeries(recording, inactiveRanges, target);
  if (!rescaled) return null;
  const edited = setSamples(content, kind, rescaled.samples);
  return yield* updateDependents(content, edited, {
    isCadenceReplaced: kind === 'cadence',
    givenParts: kind === 'speed' ? ['speed'] : [],
  });
}
