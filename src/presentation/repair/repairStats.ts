import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type {
  MetricKind,
  SeriesMetricKind,
  SummaryStats,
  TotalsByKind,
} from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { formatTimeMeasurement } from '../format/durationFormat';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  joinMeasurement,
  type Measurement,
} from '../format/metricFormat';
import { compareMeasurements, type StatChange } from '../format/statChange';

/** The stats by which a repair tool shows its effect. */
export interface RepairStats {
  activityType: ActivityType;
  activeSec: number;
  totals: TotalsByKind;
  stats: Partial<Record<SeriesMetricKind, Partial<SummaryStats>>>;
}

export interface StatRow {
  label: string;
  measurement: Measurement | null;
  /** Shown only when a repair changes it. */
  isMinor?: boolean;
}

const MISSING_MEASUREMENT: Measurement = { value: 'None', unit: '' };

export function* computeRepairStats(content: WorkoutContent): Task<RepairStats> {
  const { activityType, totals } = content;
  const stats = yield* computeWorkoutStats(content);
  return { activityType, totals, stats, activeSec: getActiveMs(content) / 1000 };
}

function listStatRows(repairStats: RepairStats, format: DisplayFormat): StatRow[] {
  const { activityType, activeSec, totals, stats } = repairStats;
  const formatValue = (kind: MetricKind, value?: number | null): Measurement | null =>
    typeof value !== 'number' ? null : formatMetric(kind, value, activityType, format);
  return [
    { label: 'Time', measurement: formatTimeMeasurement(activeSec) },
    { label: 'Distance', measurement: formatValue('distance', totals.distance) },
    {
      label: getPaceOrSpeedLabel(activityType),
      measurement: formatPaceOrSpeed(totals.distance, activeSec, activityType, format),
    },
    { label: 'Max speed', measurement: formatValue('speed', stats.speed?.max), isMinor: true },
    { label: 'Avg heart rate', measurement: formatValue('heartRate', stats.heartRate?.avg) },
    {
      label: 'Max heart rate',
      measurement: formatValue('heartRate', stats.heartRate?.max),
      isMinor: true,
    },
    { label: 'Avg power', measurement: formatValue('power', stats.power?.avg), isMinor: true },
    { label: 'Max power', measurement: formatValue('power', stats.power?.max), isMinor: true },
    { label: 'Elevation gain', measurement: formatValue('elevation', totals.elevation) },
    { label: 'Energy', measurement: formatValue('energy', totals.energy) },
  ];
}

/** Returns one entry for each stat that either side has, except an unchanged minor one. */
export function compareStatRows(
  beforeRows: readonly StatRow[],
  afterRows: readonly StatRow[],
): StatChange[] {
  return afterRows.flatMap(({ label, measurement, isMinor }, index) => {
    const from = beforeRows[index].measurement ?? MISSING_MEASUREMENT;
    const to = measurement ?? MISSING_MEASUREMENT;
    const change = compareMeasurements(label, from, to);
    if (change) return change;
    const text = joinMeasurement(to);
    return measurement && !isMinor ? { label, before: text, after: text } : [];
  });
}

export function listStatChanges(
  before: RepairStats,
  after: RepairStats,
  format: DisplayFormat,
): StatChange[] {
  return compareStatRows(listStatRows(before, format), listStatRows(after, format));
}
