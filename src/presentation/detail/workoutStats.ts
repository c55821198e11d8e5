import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { MetricKind, StatsByKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { isEffortEstimated } from '@/workout/model/workoutParts';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  type Measurement,
} from '../format/metricFormat';

const MAX_TILE_COUNT = 6;
const ROUNDING_TOLERANCE = 1e-6;
const MAX_HEART_RATE_LABEL = 'Max HR';

export interface WorkoutStat {
  kind: MetricKind | 'pace' | 'time';
  label: string;
  measurement: Measurement;
}

interface HeaderStats {
  /** The distance, or the active time of a workout without one. */
  hero: WorkoutStat;
  /** The most important first. */
  tiles: WorkoutStat[];
}

/** Returns null for a constant series, such as a typed average: its maximum was never measured. */
export function getKnownMaximum({ avg, max }: { avg: number; max: number | null }): number | null {
  return max !== null && max - avg > ROUNDING_TOLERANCE ? max : null;
}

export function createTimeStat(label: string, durationMs: number): WorkoutStat {
  const measurement = { value: formatElapsedTime(durationMs / 1000), unit: '' };
  return { kind: 'time', label, measurement };
}

/** Returns every figure that can stand in the header or on a card, the most important first. */
export function listWorkoutStats(
  workout: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): WorkoutStat[] {
  const { activityType, totals, effortScore } = workout;
  const activeMs = getActiveMs(workout);
  const pace = formatPaceOrSpeed(totals.distance, activeMs / 1000, activityType, format);
  const createFigure = (
    kind: MetricKind,
    label: string,
    value: number | null | undefined,
  ): WorkoutStat | null =>
    value ? { kind, label, measurement: formatMetric(kind, value, activityType, format) } : null;

  const figures: (WorkoutStat | null)[] = [
    createFigure('distance', 'Distance', totals.distance),
    createTimeStat('Time', activeMs),
    pace && { kind: 'pace', label: getPaceOrSpeedLabel(activityType), measurement: pace },
    createFigure('elevation', 'Climb', totals.elevation),
    createFigure('heartRate', 'Avg HR', stats.heartRate?.avg),
    createFigure('energy', 'Energy', totals.energy),
    createFigure('effortScore', isEffortEstimated(workout) ? 'Est. effort' : 'Effort', effortScore),
    createFigure('power', 'Power', stats.power?.avg),
    createFigure('swimStrokes', 'Strokes', totals.swimStrokes),
    createFigure('steps', 'Steps', totals.steps),
    createFigure(
      'heartRate',
      MAX_HEART_RATE_LABEL,
      stats.heartRate && getKnownMaximum(stats.heartRate),
    ),
    createFigure('cadence', 'Cadence', stats.cadence?.avg),
  ];
  return figures.filter((figure) => figure !== null);
}

/** Omits the maximum heart rate, which its chart and the metric table give. */
export function getHeaderStats(
  workout: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): HeaderStats {
  const [hero, ...tiles] = listWorkoutStats(workout, stats, format).filter(
    ({ label }) => label !== MAX_HEART_RATE_LABEL,
  );
  return { hero, tiles: tiles.slice(0, MAX_TILE_COUNT) };
}

/** Returns what the header shows. Its pace counts as `speed` where it is shown as one. */
export function listHeaderKinds(
  workout: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): WorkoutStat['kind'][] {
  const { hero, tiles } = getHeaderStats(workout, stats, format);
  const isSpeedShown = ACTIVITY_DEFINITIONS[workout.activityType].paceStyle === 'speed';
  return [hero, ...tiles].map(({ kind }) => (kind === 'pace' && isSpeedShown ? 'speed' : kind));
}
