import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type {
  SeriesByKind,
  SeriesMetricKind,
  SummaryStats,
  SummaryStatsByKind,
} from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { RawLap, RawTrack } from '../rawTrack';

const SUMMARY_KINDS: readonly SeriesMetricKind[] = ['heartRate', 'cadence', 'power'];

/** Devices write 0 for a sensor that is absent. */
function selectValidStats(stats: SummaryStatsByKind, kind: SeriesMetricKind): SummaryStats {
  const range = METRIC_DEFINITIONS[kind];
  const selectValue = (value: number | null = null): number | null =>
    value && value >= range.min && value <= range.max ? value : null;
  return { avg: selectValue(stats[kind]?.avg), max: selectValue(stats[kind]?.max) };
}

/** Weights the averages of `laps` by their times. */
function* combineLapStats(laps: readonly RawLap[], kind: SeriesMetricKind): Task<SummaryStats> {
  let weightedSum = 0;
  let totalMs = 0;
  let highestValue = 0;
  yield* forEachInBatches(laps, ({ stats, timerMs }) => {
    const { avg, max } = selectValidStats(stats, kind);
    highestValue = Math.max(highestValue, max ?? 0);
    if (avg === null) return;
    weightedSum += avg * timerMs;
    totalMs += timerMs;
  });
  return selectValidStats({ [kind]: { avg: weightedSum / totalMs, max: highestValue } }, kind);
}

/** Returns the averages and maxima that the file states for the kinds that `series` lacks. */
export function* buildSummaryStats(
  rawTrack: RawTrack,
  series: SeriesByKind,
): Task<SummaryStatsByKind> {
  const summaryStats: SummaryStatsByKind = {};
  for (const kind of SUMMARY_KINDS) {
    if (series[kind]) continue;
    const stated = selectValidStats(rawTrack.stats, kind);
    const combined = yield* combineLapStats(rawTrack.laps, kind);
    const avg = stated.avg ?? combined.avg;
    const max = stated.max ?? combined.max;
    if (avg === null && max === null) continue;
    summaryStats[kind] = { avg, max: (max ?? 0) < (avg ?? 0) ? null : max };
  }
  return summaryStats;
}
