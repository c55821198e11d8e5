import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import type { WriteStep } from './saveJob';

/**
 * Writes a result of `normalizeForStore`: the workout, then its samples, then its route. Resolves
 * the workout's id. A rejection leaves what was already written, to be found by `saveId`.
 */
export async function writeWorkoutContent(
  store: HealthStore,
  saveId: string,
  { series, summaryStats, route, ...attributes }: WorkoutContent,
  onStep?: (step: WriteStep) => void,
): Promise<string> {
  onStep?.('writingWorkout');
  const id = await store.writeWorkout(saveId, attributes);

  for (const kind of SAMPLED_METRIC_KINDS) {
    const storage = store.capabilities.getMetricStorage(attributes.activityType, kind);
    if (!series[kind] || storage !== 'samples') continue;
    onStep?.('writingSamples');
    await store.writeSamples(id, series[kind]);
  }

  if (route.length === 0) return id;
  onStep?.('writingRoute');
  return store.writeRoute(id, route);
}
