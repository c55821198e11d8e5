import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { TimeRange } from '@/types/time';
import { mergeRanges } from '@/utils/timeRanges';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

/** HealthKit stores times as floating-point seconds, so an exact bound can miss the workout. */
const MARGIN_MS = 1000;
const MAX_QUERY_MS = 31 * millisecondsInDay;

export const WORKOUT_REF_SCHEMA = z.object({
  /** See `getWorkoutKey`. */
  key: z.string().min(1),
  startMs: z.number(),
  endMs: z.number(),
});

export type WorkoutRef = z.infer<typeof WORKOUT_REF_SCHEMA>;

/** Returns the save id, which is known before the write, or the id of another app's workout. */
export function getWorkoutKey({ id, saveId }: WorkoutSummary): string {
  return saveId ?? id;
}

export function createWorkoutRef(summary: WorkoutSummary): WorkoutRef {
  return { key: getWorkoutKey(summary), startMs: summary.startMs, endMs: summary.endMs };
}

export function listKeys(refs: readonly WorkoutRef[]): string[] {
  return refs.map((ref) => ref.key);
}

/** Workouts that are close in time share a query, which saves Health Connect's quota. */
function listQueryRanges(refs: readonly WorkoutRef[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const range of mergeRanges(refs)) {
    const previous = ranges.at(-1);
    if (previous && range.endMs - previous.startMs <= MAX_QUERY_MS) previous.endMs = range.endMs;
    else ranges.push(range);
  }
  return ranges;
}

/**
 * Resolves, by key, the workouts that the store lists at the times of `refs`. A workout that is not
 * among them can be hidden by a denied or limited read.
 */
export async function findWorkouts(
  store: HealthStore,
  refs: readonly WorkoutRef[],
): Promise<Map<string, WorkoutSummary>> {
  const summariesByKey = new Map<string, WorkoutSummary>();
  // The query covers the end too, because Android 13 may filter by it.
  for (const { startMs, endMs } of listQueryRanges(refs)) {
    const query = { fromMs: startMs - MARGIN_MS, toMs: endMs + MARGIN_MS };
    for (const summary of await store.listWorkouts(query)) {
      summariesByKey.set(getWorkoutKey(summary), summary);
    }
  }
  return summariesByKey;
}
