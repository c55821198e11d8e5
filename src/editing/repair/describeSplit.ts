import type { WorkoutFigure } from '@/analysis/workoutFigures';
import type { MetricKind } from '@/types/metric';
import type { DisplayFormat } from '@/types/settings';
import { getPaceOrSpeedLabel, joinMeasurement } from '@/utils/metricFormat';
import { getSummaryFigures } from '@/utils/summaryFigures';
import { joinWithDots } from '@/utils/textFormat';
import type { RepairFigures } from './repairFigures';

const MAX_FIGURE_COUNT = 3;

/** Returns the main figures of one part of a split, without those that its activity drops. */
export function listPartFigures(
  { activityType, activeSec, totals }: RepairFigures,
  droppedKinds: readonly MetricKind[],
  format: DisplayFormat,
): WorkoutFigure[] {
  const getTotal = (kind: 'distance' | 'energy'): number | null =>
    droppedKinds.includes(kind) ? null : (totals[kind] ?? null);
  const summary = {
    activityType,
    durationSec: activeSec,
    distanceM: getTotal('distance'),
    energyKcal: getTotal('energy'),
  };
  const pace = getPaceOrSpeedLabel(activityType);
  const labels = { distance: 'Distance', time: 'Time', pace, energy: 'Energy' };
  return getSummaryFigures(summary, format)
    .slice(0, MAX_FIGURE_COUNT)
    .map((figure) => ({ ...figure, label: labels[figure.kind] }));
}

/** "Now 10.00 km · 50:00". */
export function describeUnsplitWorkout(figures: RepairFigures, format: DisplayFormat): string {
  const mainFigures = listPartFigures(figures, [], format).slice(0, 2);
  return `Now ${joinWithDots(mainFigures.map((figure) => joinMeasurement(figure.measurement)))}`;
}
