import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

/** Runs in place of each asynchronous native call. `runCall` performs the call itself. */
export type CallInterceptor = (
  callName: string,
  runCall: () => Promise<unknown>,
) => Promise<unknown>;

/** One health store implementation with the state behind it. Access is granted at the start. */
export interface StoreHarness {
  /** Returns a new adapter over the same native state, as after a restart of the app. */
  createStore(): HealthStore;
  /** Adds a workout that another app wrote, and resolves its id. */
  seedForeignWorkout(content: WorkoutContent): Promise<string>;
  /** Null removes the interceptor. */
  setCallInterceptor(interceptor: CallInterceptor | null): void;
  /** Counts every stored workout, sample, route and record, which exposes orphans. */
  countNativeObjects(): number;
}
