import type { DisplayFormat } from '@/types/settings';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { MetricKind, StatsByKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { isEffortEstimated } from '@/workout/model/workoutParts';
import { formatTimeMeasurement } from '../format/durationFormat';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  type Measurement,
} from '../format/metricFormat';
import type { StatKind } from '../metricAppearance';

const MAX_TILE_COUNT = 6;
const ROUNDING_TOLERANCE = 1e-6;
const MAX_HEART_RATE_LABEL = 'Max HR';

export interface WorkoutStat {
  kind: StatKind;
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
  return { kind: 'time', label, measurement: formatTimeMeasurement(durationMs / 1000) };
}

/** Returns every stat that the header or a card can show, the most important first. */
export function listWorkoutStats(
  workout: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): WorkoutStat[] {
  const { activityType, totals, effortScore } = workout;
  const activeMs = getActiveMs(workout);
  const pace = formatPaceOrSpeed(totals.distance, activeMs / 1000, activityType, format);
  const createStat = (
    kind: MetricKind,
    label: string,
    value: number | null | undefined,
  ): WorkoutStat | null =>
    value ? { kind, label, measurement: formatMetric(kind, value, activityType, format) } : null;

  const candidates: (WorkoutStat | null)[] = [
    createStat('distance', 'Distance', totals.distance),
    createTimeStat('Time', activeMs),
    pace && { kind: 'pace', label: getPaceOrSpeedLabel(activityType), measurement: pace },
    createStat('elevation', 'Climb', totals.elevation),
    createStat('heartRate', 'Avg HR', stats.heartRate?.avg),
    createStat('energy', 'Energy', totals.energy),
    createStat('effortScore', isEffortEstimated(workout) ? 'Est. effort' : 'Effort', effortScore),
    createStat('power', 'Power', stats.power?.avg),
    createStat('swimStrokes', 'Strokes', totals.swimStrokes),
    createStat('steps', 'Steps', totals.steps),
    createStat(
      'heartRate',
      MAX_HEART_RATE_LABEL,
      stats.heartRate && getKnownMaximum(stats.heartRate),
    ),
    createStat('cadence', 'Cadence', stats.cadence?.avg),
  ];
  return candidates.filter((stat) => stat !== null);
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
