import { METRIC_DEFINITIONS, SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/constants/metrics';
import type { MetricKind, SeriesMetricKind, StatsByKind } from '@/types/metric';
import type { DisplayFormat } from '@/types/settings';
import type { WorkoutAttributes } from '@/types/workout';
import { formatMetric, type Measurement } from '@/utils/metricFormat';
import { getActiveMs } from '@/utils/timeline';
import { createTimeFigure, getKnownMaximum, type WorkoutFigure } from './workoutFigures';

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
  return SERIES_METRIC_KINDS.flatMap((kind) => {
    if (!stats[kind]) return [];
    const max = getKnownMaximum(stats[kind]);
    return {
      kind,
      label: METRIC_DEFINITIONS[kind].label,
      avg: formatMetric(kind, stats[kind].avg, activityType, format),
      max: max === null ? null : formatMetric(kind, max, activityType, format),
    };
  });
}

/** Returns the active time, the elapsed time if it differs, and each total that the workout has. */
export function listTotalRows(workout: WorkoutAttributes, format: DisplayFormat): WorkoutFigure[] {
  const { activityType, startMs, endMs, totals, effortScore } = workout;
  const activeTime = createTimeFigure('Active time', getActiveMs(workout));
  const elapsedTime = createTimeFigure('Elapsed time', endMs - startMs);
  const rows = [activeTime];
  if (elapsedTime.measurement.value !== activeTime.measurement.value) rows.push(elapsedTime);

  const addRow = (kind: MetricKind, value: number | null): void => {
    if (value === null) return;
    const measurement = formatMetric(kind, value, activityType, format);
    rows.push({ kind, label: METRIC_DEFINITIONS[kind].label, measurement });
  };
  for (const kind of TOTAL_METRIC_KINDS) addRow(kind, totals[kind] ?? null);
  addRow('effortScore', effortScore);
  return rows;
}
