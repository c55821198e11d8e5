import type { WorkoutContent, WorkoutPart } from '@/workout/model/workout';
import type { CheckTarget } from '@dev/storeCheck/storeScenario';

/** Runs in place of each asynchronous native call. `runCall` performs the call itself. */
export type CallInterceptor = (
  callName: string,
  runCall: () => Promise<unknown>,
) => Promise<unknown>;

/** One health store implementation with the state behind it. Access is granted at the start. */
export interface StoreHarness extends CheckTarget {
  /** Adds a workout that another app wrote, and resolves its id. */
  seedForeignWorkout(content: WorkoutContent): Promise<string>;
  /**
   * Deletes any app's workout as the health app does. Apple Health deletes its samples and route
   * too; Health Connect leaves the samples.
   */
  deleteExternally(id: string): void;
  /** Turns reading and writing `part` on or off, as the athlete does in the system settings. */
  setAccess(part: WorkoutPart | 'workout', isGranted: boolean): void;
  /**
   * Refuses calls after `callCount` more, until the quota is set again. HealthKit has no quota: it
   * locks instead, which refuses reads and deletes with `locked`.
   */
  setQuota(callCount: number): void;
  /** Null removes the interceptor. */
  setCallInterceptor(interceptor: CallInterceptor | null): void;
  /** Counts every stored workout, sample, route and record, which exposes orphans. */
  countNativeObjects(): number;
}
