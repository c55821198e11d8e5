import type { TimeRange } from '@/types/time';
import { getOverlapMs } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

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
