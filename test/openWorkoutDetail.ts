import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildRecordedRun } from './builders/workouts';
import { pressButton, renderApp, type RenderAppOptions } from './renderApp';

interface DetailOptions extends RenderAppOptions {
  healthStore?: InMemoryHealthStore;
  seedOptions?: Parameters<InMemoryHealthStore['seedWorkout']>[1];
  /** Runs after the list has loaded, and before its row is pressed. */
  beforeOpen?: (healthStore: InMemoryHealthStore, workoutId: string) => unknown;
}

/** Renders the app with one workout in the store, and opens it from the list. */
export async function openWorkoutDetail(
  content = buildRecordedRun(),
  {
    healthStore = new InMemoryHealthStore(),
    seedOptions,
    beforeOpen,
    ...renderOptions
  }: DetailOptions = {},
) {
  const workoutId = healthStore.seedWorkout(content, seedOptions);
  const services = await renderApp({ ...renderOptions, healthStore });
  await beforeOpen?.(healthStore, workoutId);
  await pressButton(new RegExp(`^${ACTIVITY_APPEARANCE[content.activityType].label}, `));
  return { ...services, healthStore };
}
