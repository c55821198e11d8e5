import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import type { Settings } from '@/types/settings';
import { buildRecordedRun } from './builders/workouts';
import { pressButton, renderApp } from './renderApp';

interface DetailOptions {
  healthStore?: InMemoryHealthStore;
  seedOptions?: Parameters<InMemoryHealthStore['seedWorkout']>[1];
  settings?: Partial<Settings>;
  /** Runs after the list has loaded, and before its row is pressed. */
  beforeOpen?: (healthStore: InMemoryHealthStore, workoutId: string) => unknown;
}

/** Renders the app with one workout in the store, and opens it from the list. */
export async function openWorkoutDetail(
  content = buildRecordedRun(),
  {
    healthStore = new InMemoryHealthStore(),
    seedOptions,
    settings,
    beforeOpen,
  }: DetailOptions = {},
) {
  const workoutId = healthStore.seedWorkout(content, seedOptions);
  await renderApp({ healthStore, settings });
  await beforeOpen?.(healthStore, workoutId);
  await pressButton(new RegExp(`^${ACTIVITY_DEFINITIONS[content.activityType].label}, `));
  return healthStore;
}
