import { completeTask } from '@/utils/task';
import { setTotals } from '@/workout/edits/setTotal';
import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { addDeviceErrors } from './deviceErrors';
import { planRide } from './planTemplates';
import { createRandomSource } from './random';
import { getScheduledMs } from './sampleHistory';
import { RECORDERS } from './workoutPlan';
import { createSeedContent, createWorkoutSeed } from './workoutSeed';

const SEED = 9002;
const WATCH_TOTALS = { distance: 29_900, energy: 702, elevation: 328 };

/** One ride on a bike computer without heart rate, and on a watch whose clock is 12 s ahead. */
export function createTwoDeviceRide(nowMs: number): WorkoutSeed[] {
  const plan = {
    ...planRide(30.37, 26.5, 10),
    seed: SEED,
    startMs: getScheduledMs(nowMs, 19, 15, 40),
  };
  const { heartRate, ...computerLevels } = plan.levels;
  const watchSeed = createWorkoutSeed({
    ...plan,
    startMs: plan.startMs + 12_000,
    recorder: RECORDERS.appleWatch,
    levels: { heartRate },
  });

  const recorded = addDeviceErrors(createSeedContent(watchSeed), createRandomSource(SEED));
  const { series, route } = completeTask(setTotals(recorded, WATCH_TOTALS));

  return [
    createWorkoutSeed({ ...plan, levels: computerLevels, lapDistanceM: 5000 }),
    {
      ...watchSeed,
      attributes: { ...watchSeed.attributes, totals: WATCH_TOTALS },
      createRecording: () => ({ series, route }),
    },
  ];
}
