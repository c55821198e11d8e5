import type { MetricKind } from '@/types/metric';
import type { WorkoutContent, WorkoutPart } from '@/types/workout';

/** A total of zero without samples counts as absent. */
export function hasWorkoutPart(content: WorkoutContent, part: WorkoutPart): boolean {
  if (part === 'route') return content.route.length > 0;
  if (part === 'effortScore') return content.effortScore !== null;
  const totals: Partial<Record<MetricKind, number>> = content.totals;
  return Boolean(content.series[part] ?? totals[part]);
}
