import { interpolateTable } from '@/utils/math';
import { createRandomSource } from './random';
import type { WorkoutPlan } from './workoutPlan';

const STEP_COUNT = 160;
const PROGRESS_STEPS = Array.from({ length: STEP_COUNT + 1 }, (_, index) => index / STEP_COUNT);
const BASE_ALTITUDE_M = 410;
/** A 10% climb makes a step take 35% longer, and the same descent saves only 12%. */
const CLIMB_SLOWDOWN = 3.5;
const DESCENT_SPEEDUP = 1.2;

/** The terrain of a workout and how fast it is covered. Progress runs from 0 to 1. */
export interface Course {
  getAltitudeM: (progress: number) => number;
  getActiveSec: (progress: number) => number;
  getProgress: (activeSec: number) => number;
}

function createAltitudes({ seed, totals }: WorkoutPlan): number[] {
  const getRandom = createRandomSource(seed);
  const waves = [1, 2, 3, 5, 8].map((frequency) => ({ frequency, phase: getRandom(0, 7) }));
  const heights = PROGRESS_STEPS.map((progress) =>
    waves.reduce(
      (sum, { frequency, phase }) =>
        sum + Math.sin(2 * Math.PI * frequency * progress + phase) / frequency,
      0,
    ),
  );
  const totalRise = heights
    .slice(1)
    .reduce((sum, height, index) => sum + Math.max(height - heights[index], 0), 0);
  const minHeight = Math.min(...heights);
  return heights.map(
    (height) => BASE_ALTITUDE_M + ((height - minHeight) * (totals.elevation ?? 0)) / totalRise,
  );
}

export function createCourse(plan: WorkoutPlan): Course {
  const altitudes = createAltitudes(plan);
  const stepLengthM = (plan.totals.distance ?? 1) / STEP_COUNT;
  const getRandom = createRandomSource(plan.seed);
  let totalCost = 0;
  let paceDrift = 0;
  const costs = altitudes.map((altitudeM, index) => {
    if (index === 0) return 0;
    const grade = (altitudeM - altitudes[index - 1]) / stepLengthM;
    paceDrift = 0.8 * paceDrift + getRandom(-0.025, 0.025);
    totalCost += 1 + paceDrift + grade * (grade > 0 ? CLIMB_SLOWDOWN : DESCENT_SPEEDUP);
    return totalCost;
  });
  const activeSecs = costs.map((cost) => (cost / totalCost) * plan.activeSec);
  return {
    getAltitudeM: (progress) => interpolateTable(PROGRESS_STEPS, altitudes, progress),
    getActiveSec: (progress) => interpolateTable(PROGRESS_STEPS, activeSecs, progress),
    getProgress: (activeSec) => interpolateTable(activeSecs, PROGRESS_STEPS, activeSec),
  };
}
