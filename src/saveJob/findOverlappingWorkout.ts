import { MAX_DURATION_MS } from '@/constants/metrics';
import type { HealthStore } from '@/types/healthStore';
import type { TimeRange } from '@/types/time';
import type { WorkoutSummary } from '@/types/workout';
import { getOverlapMs } from '@/utils/timeline';

/** Consecutive workouts from two devices can overlap by less than this. */
const MIN_OVERLAP_MS = 60_000;

/** Resolves the stored workout that shares the most time with `range`. */
export async function findOverlappingWorkout(
  store: HealthStore,
  range: TimeRange,
): Promise<WorkoutSummary | null> {
  const { startMs, endMs } = range;
  const minOverlapMs = Math.min(MIN_OVERLAP_MS, endMs - startMs);
  const summaries = await store.listWorkouts({ fromMs: startMs - MAX_DURATION_MS, toMs: endMs });
  const overlappingSummaries = summaries
    .filter((summary) => getOverlapMs(summary, range) >= minOverlapMs)
    .sort((first, second) => getOverlapMs(second, range) - getOverlapMs(first, range));
  return overlappingSummaries.at(0) ?? null;
}
