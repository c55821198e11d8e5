import type { DisplayFormat } from '@/types/settings';
import type { MetricKind, SeriesMetricKind, StatsByKind } from '@/workout/model/metric';
import {
  METRIC_DEFINITIONS,
  PRIMARY_SERIES_KINDS,
  TOTAL_METRIC_KINDS,
} from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { isEffortEstimated } from '@/workout/model/workoutParts';
import { formatMetric, type Measurement } from '../format/metricFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { createTimeStat, getKnownMaximum, type WorkoutStat } from './workoutStats';

export interface SeriesRow {
  kind: SeriesMetricKind;
  label: string;
  avg: Measurement;
  max: Measurement | null;
}

/** Returns the average and maximum of each series that the workout has, recorded or typed. */
export function listSeriesRows(
  { activityType }: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): SeriesRow[] {
  return PRIMARY_SERIES_KINDS.flatMap((kind) => {
    if (!stats[kind]) return [];
    const max = getKnownMaximum(stats[kind]);
    return {
      kind,
      label: METRIC_APPEARANCE[kind].label,
      avg: formatMetric(kind, stats[kind].avg, activityType, format),
      max: max === null ? null : formatMetric(kind, max, activityType, format),
    };
  });
}

/** Returns the active time, the elapsed time if it differs, and each total that the workout has. */
export function listTotalRows(workout: WorkoutAttributes, format: DisplayFormat): WorkoutStat[] {
  const { activityType, startMs, endMs, totals, effortScore } = workout;
  const activeTime = createTimeStat('Active time', getActiveMs(workout));
  const elapsedTime = createTimeStat('Elapsed time', endMs - startMs);
  const rows = [activeTime];
  if (elapsedTime.measurement.value !== activeTime.measurement.value) rows.push(elapsedTime);

  const addRow = (kind: MetricKind, value: number | null): void => {
    if (value === null || METRIC_DEFINITIONS[kind].isCarried) return;
    const measurement = formatMetric(kind, value, activityType, format);
    const isEstimate = kind === 'effortScore' && isEffortEstimated(workout);
    const label = isEstimate ? 'Estimated effort' : METRIC_APPEARANCE[kind].label;
    rows.push({ kind, label, measurement });
  };
  for (const kind of TOTAL_METRIC_KINDS) addRow(kind, totals[kind] ?? null);
  addRow('effortScore', effortScore);
  return rows;
}
