import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { planRun } from './planTemplates';
import { getScheduledMs } from './sampleHistory';
import { RECORDERS } from './workoutPlan';
import { createWorkoutSeed } from './workoutSeed';

/** The same run, saved by two apps. */
function createDuplicates(nowMs: number): WorkoutSeed[] {
  const startMs = getScheduledMs(nowMs, 6, 8, 5);
  return [
    createWorkoutSeed({ ...planRun(7.42, 322, 9), seed: 9001, startMs }),
    createWorkoutSeed({
      ...planRun(7.38, 323, 9),
      seed: 9001,
      startMs: startMs + 12_000,
      recorder: RECORDERS.lapwright,
      levels: {},
    }),
  ];
}

/** One run whose recording was ended by accident and started again three minutes later. */
function createTwoParts(nowMs: number): WorkoutSeed[] {
  const firstPart = createWorkoutSeed({
    ...planRun(4.3, 318, 10),
    seed: 9002,
    startMs: getScheduledMs(nowMs, 13, 9, 20),
  });
  const startMs = firstPart.attributes.endMs + 180_000;
  return [firstPart, createWorkoutSeed({ ...planRun(6.1, 321, 12), seed: 9003, startMs })];
}

/** Returns recent workouts with each fault that the repair tools fix. */
export function createProblemWorkouts(nowMs: number): WorkoutSeed[] {
  return [...createDuplicates(nowMs), ...createTwoParts(nowMs)];
}
