import type { HealthKitExtras } from '@/healthStore/healthKit/nativeTypes';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

/** The store that is checked: a phone's own, or an adapter over a fake. */
export interface CheckTarget {
  /** Returns a new adapter, as after a restart of the app. */
  createStore(): HealthStore;
  /** Finds samples that outlived their HealthKit workout, which the adapter cannot. */
  getNativeSamples?: HealthKitExtras['getSamples'];
}

interface SavedWorkout {
  id: string;
  saveId: string;
  /** The content after the store's limits were applied, which a read must return. */
  written: WorkoutContent;
}

export interface ScenarioContext extends CheckTarget {
  store: HealthStore;
  /** Writes a workout that is deleted after the scenario. */
  saveWorkout(content: WorkoutContent, saveId?: string): Promise<SavedWorkout>;
  /** Reads through a new adapter, so that nothing comes from the memory of the one that wrote. */
  readContent(id: string): Promise<WorkoutContent>;
}

export interface Observation {
  actual: unknown;
  expected: unknown;
}

export interface StoreScenario {
  assumption: string;
  /** Undefined for an assumption that no call can test. */
  run?(context: ScenarioContext): Promise<Observation>;
}

export interface ScenarioResult {
  /** `notRun` is for an error that says nothing about the assumption, such as a spent quota. */
  outcome: 'held' | 'notHeld' | 'notRun' | 'manual';
  detail?: string;
}
