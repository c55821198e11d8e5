import { z } from 'zod';
import { mergeRanges } from '@/utils/timeRanges';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

/** HealthKit stores times as floating-point seconds, so an exact bound can miss the workout. */
const MARGIN_MS = 1000;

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
  for (const { startMs, endMs } of mergeRanges(refs)) {
    const query = { fromMs: startMs - MARGIN_MS, toMs: endMs + MARGIN_MS };
    for (const summary of await store.listWorkouts(query)) {
      summariesByKey.set(getWorkoutKey(summary), summary);
    }
  }
  return summariesByKey;
}
