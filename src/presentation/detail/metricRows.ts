import type { DisplayFormat } from '@/types/settings';
import type { SeriesMetricKind, StatsByKind } from '@/workout/model/metric';
import {
  METRIC_DEFINITIONS,
  PRIMARY_SERIES_KINDS,
  TOTAL_METRIC_KINDS,
} from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes, WorkoutContent } from '@/workout/model/workout';
import { formatMetric, type Measurement } from '../format/metricFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { createTimeStat, getKnownMaximum, listHeaderKinds, type WorkoutStat } from './workoutStats';

export interface SeriesRow {
  kind: SeriesMetricKind;
  label: string;
  avg: Measurement;
  max: Measurement | null;
}

/** Returns the average and maximum of each series that the workout has, recorded or typed. */
export function listSeriesRows(
  { activityType, summaryStats }: WorkoutContent,
  stats: StatsByKind,
  format: DisplayFormat,
): SeriesRow[] {
  return PRIMARY_SERIES_KINDS.flatMap((kind) => {
    if (!stats[kind]) return [];
    const max = summaryStats[kind]?.max ?? getKnownMaximum(stats[kind]);
    return {
      kind,
      label: METRIC_APPEARANCE[kind].label,
      avg: formatMetric(kind, stats[kind].avg, activityType, format),
      max: max === null ? null : formatMetric(kind, max, activityType, format),
    };
  });
}

/** Returns the elapsed time if it differs from the active time, and each total that the header lacks. */
export function listTotalRows(
  workout: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): WorkoutStat[] {
  const { activityType, startMs, endMs, totals } = workout;
  const headerKinds = listHeaderKinds(workout, stats, format);
  const activeTime = createTimeStat('Time', getActiveMs(workout));
  const elapsedTime = createTimeStat('Elapsed time', endMs - startMs);
  const rows = elapsedTime.measurement.value === activeTime.measurement.value ? [] : [elapsedTime];

  for (const kind of TOTAL_METRIC_KINDS) {
    const total = totals[kind];
    if (total === undefined || METRIC_DEFINITIONS[kind].isCarried || headerKinds.includes(kind))
      continue;
    const measurement = formatMetric(kind, total, activityType, format);
    rows.push({ kind, label: METRIC_APPEARANCE[kind].label, measurement });
  }
  return rows;
}
