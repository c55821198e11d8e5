import type { WorkoutFigure } from '@/analysis/workoutFigures';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import type { MetricKind } from '@/types/metric';
import type { DisplayFormat } from '@/types/settings';
import type { WorkoutContent } from '@/types/workout';
import { formatClockRange } from '@/utils/dateFormat';
import { getPaceOrSpeedLabel, joinMeasurement } from '@/utils/metricFormat';
import { getSummaryFigures } from '@/utils/summaryFigures';
import { joinWithDots } from '@/utils/textFormat';
import { getActiveMs } from '@/utils/timeline';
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

/** "10.00 km · 50:00". */
export function formatMainFigures(figures: RepairFigures, format: DisplayFormat): string {
  const mainFigures = listPartFigures(figures, [], format).slice(0, 2);
  return joinWithDots(mainFigures.map((figure) => joinMeasurement(figure.measurement)));
}

/** "First part · Running" and "7:30–7:55 · 5.00 km · 25:00". */
export function describeSplitPart(
  title: string,
  part: WorkoutContent,
  format: DisplayFormat,
): { label: string; description: string } {
  const { activityType, totals, timeZone } = part;
  const figures = { activityType, totals, activeSec: getActiveMs(part) / 1000, stats: {} };
  return {
    label: joinWithDots([title, ACTIVITY_DEFINITIONS[activityType].label]),
    description: joinWithDots([
      formatClockRange(part, timeZone, format),
      formatMainFigures(figures, format),
    ]),
  };
}
