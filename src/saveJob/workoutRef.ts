import { z } from 'zod';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

/** HealthKit stores times as floating-point seconds, so an exact bound can miss the workout. */
const START_MARGIN_MS = 1000;

export const WORKOUT_REF_SCHEMA = z.object({
  /** The save id, which is known before the write; the store's id for another app's workout. */
  key: z.string().min(1),
  startMs: z.number(),
  endMs: z.number(),
});

export type WorkoutRef = z.infer<typeof WORKOUT_REF_SCHEMA>;

export function createWorkoutRef({ id, saveId, startMs, endMs }: WorkoutSummary): WorkoutRef {
  return { key: saveId ?? id, startMs, endMs };
}

export async function findWorkout(
  store: HealthStore,
  { key, startMs }: WorkoutRef,
): Promise<WorkoutSummary | undefined> {
  const summaries = await store.listWorkouts({
    fromMs: startMs - START_MARGIN_MS,
    toMs: startMs + START_MARGIN_MS,
  });
  return summaries.find((summary) => createWorkoutRef(summary).key === key);
}
