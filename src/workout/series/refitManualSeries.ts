import type { Task } from '@/utils/task';
import type { MetricSeries, SeriesMetricKind } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { generateManualSeries } from './generateManualSeries';
import { computeSeriesStats } from './seriesStats';

/**
 * Generates samples on `timeline` for the typed average and maximum of `sources`. Several averages
 * are weighted by active time. Returns null if no source has a series of `kind`.
 */
export function* refitManualSeries(
  kind: SeriesMetricKind,
  sources: readonly WorkoutContent[],
  timeline: WorkoutTimeline,
): Task<MetricSeries | null> {
  let weightedSum = 0;
  let activeMs = 0;
  let max = 0;
  let hasIntervals = false;
  for (const source of sources) {
    const series = source.series[kind];
    if (!series) continue;
    const stats = yield* computeSeriesStats(series, source.pauses);
    weightedSum += stats.avg * getActiveMs(source);
    activeMs += getActiveMs(source);
    max = Math.max(max, stats.max);
    hasIntervals ||= series.samples[0].endMs > series.samples[0].startMs;
  }
  if (activeMs === 0 || getActiveMs(timeline) === 0) return null;
  const stats = { avg: weightedSum / activeMs, max };
  return generateManualSeries(kind, stats, timeline, hasIntervals ? 'intervals' : 'instants');
}
