import type { MetricKind, SeriesMetricKind } from './metric';
import { METRIC_KINDS, SERIES_METRIC_KINDS } from './metrics';
import type { WorkoutAttributes, WorkoutContent, WorkoutPart } from './workout';

export const WORKOUT_PARTS: readonly WorkoutPart[] = [...METRIC_KINDS, 'route'];

interface PartSize {
  /** The number of samples or points. */
  itemCount: number;
  /** The total or the effort score; zero for a part that has neither. */
  total: number;
}

export function isSeriesKind(kind: string): kind is SeriesMetricKind {
  return SERIES_METRIC_KINDS.some((seriesKind) => seriesKind === kind);
}

export function measureWorkoutPart(content: WorkoutContent, part: WorkoutPart): PartSize {
  if (part === 'route') return { itemCount: content.route.length, total: 0 };
  if (part === 'effortScore') return { itemCount: 0, total: content.effortScore ?? 0 };
  const totals: Partial<Record<MetricKind, number>> = content.totals;
  return { itemCount: content.series[part]?.samples.length ?? 0, total: totals[part] ?? 0 };
}

export function hasWorkoutPart(content: WorkoutContent, part: WorkoutPart): boolean {
  const { itemCount, total } = measureWorkoutPart(content, part);
  return itemCount > 0 || total > 0;
}

export function isEffortEstimated({
  effortScore,
  estimatedEffortScore,
}: WorkoutAttributes): boolean {
  return effortScore === estimatedEffortScore;
}

export function listParts(content: WorkoutContent): WorkoutPart[] {
  return WORKOUT_PARTS.filter(
    (part) => hasWorkoutPart(content, part) || part in content.summaryStats,
  );
}
