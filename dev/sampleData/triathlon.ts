import { completeTask } from '@/utils/task';
import { convertToLeg } from '@/workout/edits/convertToLeg';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import type { WorkoutContent } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { WorkoutSeed } from '../fakes/InMemoryHealthStore';
import { planRide, planRun, planSwim, type PlanStats } from './planTemplates';
import { getScheduledMs } from './sampleHistory';
import { RECORDERS, type WorkoutPlan } from './workoutPlan';
import { createSeedContent, createWorkoutSeed } from './workoutSeed';

const SEED = 9010;
const TRANSITIONS_SEC = [0, 185, 72];

/** An Olympic distance. */
const LEG_PLANS: readonly PlanStats[] = [
  { ...planSwim(15, 112), activityType: 'openWaterSwimming' },
  planRide(40, 32, 6),
  planRun(10, 295, 3),
];

function createLeg(plan: WorkoutPlan, capabilities: StoreCapabilities): WorkoutContent {
  const content = createSeedContent(createWorkoutSeed(plan));
  return completeTask(convertToLeg(content, 'other', capabilities));
}

/** Today's triathlon, as an Apple Watch stores it: one workout whose transitions are active time. */
export function createTriathlon(nowMs: number, capabilities: StoreCapabilities): WorkoutSeed {
  const recorder = RECORDERS.appleWatch;
  const legs: WorkoutContent[] = [];
  for (const [index, stats] of LEG_PLANS.entries()) {
    const previousEndMs = legs.at(-1)?.endMs ?? getScheduledMs(nowMs, 0, 9, 15);
    const startMs = previousEndMs + TRANSITIONS_SEC[index] * 1000;
    legs.push(createLeg({ ...stats, recorder, seed: SEED + index, startMs }, capabilities));
  }
  const { series, route, summaryStats, ...attributes } = legs.reduce((joined, leg) =>
    completeTask(joinWorkouts(joined, leg, 'other', capabilities)),
  );
  return {
    source: recorder.source,
    attributes: { ...attributes, pauses: [] },
    uncopyableParts: ['multisportLegs'],
    createRecording: () => ({ series, route }),
  };
}
