import type { TimeRange } from '@/types/time';
import { getOverlapMs } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import type { WorkoutChanges } from './saveJob';

/** Consecutive workouts from two devices can overlap by less than this. */
const MIN_OVERLAP_MS = 60_000;

function isOverlapping(summary: TimeRange, range: TimeRange): boolean {
  return getOverlapMs(summary, range) >= Math.min(MIN_OVERLAP_MS, range.endMs - range.startMs);
}

/** Resolves the stored workout that an output overlaps the most, among those that no original did. */
export async function findOverlappingWorkout(
  store: HealthStore,
  { outputs, originals }: WorkoutChanges,
): Promise<WorkoutSummary | null> {
  const isKnown = (summary: WorkoutSummary): boolean =>
    originals.some((original) => isOverlapping(summary, original.summary));
  for (const output of outputs) {
    const summaries = await store.listWorkouts({
      fromMs: output.startMs - MAX_DURATION_MS,
      toMs: output.endMs,
    });
    const [mostOverlapping] = summaries
      .filter((summary) => isOverlapping(summary, output) && !isKnown(summary))
      .sort((first, second) => getOverlapMs(second, output) - getOverlapMs(first, output));
    if (mostOverlapping) return mostOverlapping;
  }
  return null;
}
