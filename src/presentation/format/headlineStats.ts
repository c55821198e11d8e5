import type { DisplayFormat } from '@/types/settings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { formatTimeMeasurement } from './durationFormat';
import { formatMetric, formatPaceOrSpeed, joinMeasurement, type Measurement } from './metricFormat';

type HeadlineValues = Pick<
  WorkoutSummary,
  'activityType' | 'distanceM' | 'durationSec' | 'energyKcal'
>;

interface HeadlineStat {
  kind: 'distance' | 'time' | 'pace' | 'energy';
  measurement: Measurement;
}

/** Returns the stats that a workout has, the most important first. Time is always among them. */
export function getHeadlineStats(summary: HeadlineValues, format: DisplayFormat): HeadlineStat[] {
  const { activityType, distanceM, durationSec, energyKcal } = summary;
  const pace = formatPaceOrSpeed(distanceM, durationSec, activityType, format);
  const stats: HeadlineStat[] = [];
  if (distanceM) {
    stats.push({
      kind: 'distance',
      measurement: formatMetric('distance', distanceM, activityType, format),
    });
  }
  stats.push({ kind: 'time', measurement: formatTimeMeasurement(durationSec) });
  if (pace) stats.push({ kind: 'pace', measurement: pace });
  if (energyKcal) {
    stats.push({
      kind: 'energy',
      measurement: formatMetric('energy', energyKcal, activityType, format),
    });
  }
  return stats;
}

export function listHeadlineTexts(summary: HeadlineValues, format: DisplayFormat): string[] {
  return getHeadlineStats(summary, format).map(({ measurement }) => joinMeasurement(measurement));
}
