import { planRun } from '@dev/sampleData/planTemplates';
import { createSeedContent, createWorkoutSeed } from '@dev/sampleData/workoutSeed';
import { START_MS } from './workouts';

/** Returns a generated run at 5:00 /km, with a lap every 2 km. */
export function buildSampleRun(distanceKm: number, overrides = {}) {
  return createSeedContent(
    createWorkoutSeed({
      ...planRun(distanceKm, 300, 10),
      lapDistanceM: 2000,
      seed: 1,
      startMs: START_MS,
      ...overrides,
    }),
  );
}
