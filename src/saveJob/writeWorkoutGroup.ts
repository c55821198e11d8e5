import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutAttributes, WorkoutContent } from '@/workout/model/workout';
import { getGroupWrites } from '@/workout/store/groupCalls';
import type { HealthStore } from '@/workout/store/healthStore';
import type { WriteStep } from './saveJob';

interface NewWorkout {
  saveId: string;
  /** A result of `normalizeForStore`. */
  content: WorkoutContent;
}

function getAttributes(content: WorkoutContent): WorkoutAttributes {
  const { series, summaryStats, route, ...attributes } = content;
  return attributes;
}

/**
 * Writes the workouts, then their samples, then their routes, and resolves their ids. A rejection
 * leaves what was already written, to be found by the save ids.
 */
export async function writeWorkoutGroup(
  store: HealthStore,
  workouts: readonly NewWorkout[],
  onStep?: (step: WriteStep) => void,
): Promise<string[]> {
  const writes = getGroupWrites(store);
  onStep?.('writingWorkout');
  const ids = await writes.writeWorkouts(
    workouts.map(({ saveId, content }) => ({ saveId, attributes: getAttributes(content) })),
  );
  const written = workouts.map(({ content }, index) => ({ ...content, id: ids[index] }));

  for (const kind of SAMPLED_METRIC_KINDS) {
    const parts = written.flatMap(({ id, activityType, series: { [kind]: series } }) =>
      series && store.capabilities.getMetricStorage(activityType, kind) === 'samples'
        ? [{ id, series }]
        : [],
    );
    if (parts.length === 0) continue;
    onStep?.('writingSamples');
    await writes.writeSamples(parts);
  }

  const routed = written.filter(({ route }) => route.length > 0);
  if (routed.length === 0) return ids;
  onStep?.('writingRoute');
  const routedIds = await writes.writeRoutes(routed);
  return written.map((workout) => routedIds[routed.indexOf(workout)] ?? workout.id);
}
