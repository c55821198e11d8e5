import type { MetricKind, SeriesStats, StatsByKind } from '@/types/metric';
import type { DisplayFormat } from '@/types/settings';
import type { WorkoutAttributes } from '@/types/workout';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  type Measurement,
} from '@/utils/metricFormat';
import { formatElapsedTime } from '@/utils/numberFormat';
import { getActiveMs } from '@/utils/timeline';

const MAX_TILE_COUNT = 6;
const ROUNDING_TOLERANCE = 1e-6;

export interface WorkoutFigure {
  kind: MetricKind | 'pace' | 'time';
  label: string;
  measurement: Measurement;
}

interface HeaderFigures {
  /** The distance, or the active time of a workout without one. */
  hero: WorkoutFigure;
  /** The most important first. */
  tiles: WorkoutFigure[];
}

/** Returns null for a constant series, such as a typed average: its maximum was never measured. */
export function getKnownMaximum({ avg, max }: SeriesStats): number | null {
  return max - avg > ROUNDING_TOLERANCE ? max : null;
}

export function createTimeFigure(label: string, durationMs: number): WorkoutFigure {
  const measurement = { value: formatElapsedTime(durationMs / 1000), unit: '' };
  return { kind: 'time', label, measurement };
}

export function getHeaderFigures(
  workout: WorkoutAttributes,
  stats: StatsByKind,
  format: DisplayFormat,
): HeaderFigures {
  const { activityType, totals, effortScore } = workout;
  const activeMs = getActiveMs(workout);
  const pace = formatPaceOrSpeed(totals.distance, activeMs / 1000, activityType, format);
  const createFigure = (
    kind: MetricKind,
    label: string,
    value: number | null | undefined,
  ): WorkoutFigure | null =>
    value ? { kind, label, measurement: formatMetric(kind, value, activityType, format) } : null;

  const figures: (WorkoutFigure | null)[] = [
    createFigure('distance', 'Distance', totals.distance),
    createTimeFigure('Time', activeMs),
    pace && { kind: 'pace', label: getPaceOrSpeedLabel(activityType), measurement: pace },
    createFigure('elevation', 'Climb', totals.elevation),
    createFigure('heartRate', 'Avg HR', stats.heartRate?.avg),
    createFigure('energy', 'Energy', totals.energy),
    createFigure('effortScore', 'Effort', effortScore),
    createFigure('power', 'Power', stats.power?.avg),
    createFigure('swimStrokes', 'Strokes', totals.swimStrokes),
    createFigure('steps', 'Steps', totals.steps),
    createFigure('heartRate', 'Max HR', stats.heartRate && getKnownMaximum(stats.heartRate)),
  ];
  const [hero, ...tiles] = figures.filter((figure) => figure !== null);
  return { hero, tiles: tiles.slice(0, MAX_TILE_COUNT) };
}
