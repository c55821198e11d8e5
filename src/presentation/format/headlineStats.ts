import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { WorkoutSummary } from '@/workout/model/workout';
import { formatMetric, formatPaceOrSpeed, type Measurement } from './metricFormat';

interface HeadlineStat {
  kind: 'distance' | 'time' | 'pace' | 'energy';
  measurement: Measurement;
}

/** Returns the figures that a workout has, the most important first. Time is always among them. */
export function getHeadlineStats(
  summary: Pick<WorkoutSummary, 'activityType' | 'distanceM' | 'durationSec' | 'energyKcal'>,
  format: DisplayFormat,
): HeadlineStat[] {
  const { activityType, distanceM, durationSec, energyKcal } = summary;
  const pace = formatPaceOrSpeed(distanceM, durationSec, activityType, format);
  const figures: HeadlineStat[] = [];
  if (distanceM) {
    figures.push({
      kind: 'distance',
      measurement: formatMetric('distance', distanceM, activityType, format),
    });
  }
  figures.push({ kind: 'time', measurement: { value: formatElapsedTime(durationSec), unit: '' } });
  if (pace) figures.push({ kind: 'pace', measurement: pace });
  if (energyKcal) {
    figures.push({
      kind: 'energy',
      measurement: formatMetric('energy', energyKcal, activityType, format),
    });
  }
  return figures;
}
