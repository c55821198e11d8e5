import type { WorkoutSummary } from '@/workout/model/workout';
import type { WorkoutQuery } from '@/workout/store/healthStore';
import type { AdapterContext } from './adapterContext';
import { parseSaveId } from './clientRecordIds';
import { deleteSamples } from './deleteWorkout';
import type { GrantedPermissions } from './permissions';

/** Each workout takes about 20 calls, so a deleted history would otherwise exhaust the quota. */
const MAX_WORKOUTS_PER_LISTING = 5;

/**
 * Deleting an exercise in Health Connect leaves its distance, steps and calories, which keep
 * counting. This deletes them for each workout of this app that was listed and is now gone.
 */
export class OrphanCollector {
  private readonly workoutsBySaveId = new Map<string, WorkoutSummary>();
  private wasHistoryLimited = false;

  constructor(private readonly context: AdapterContext) {}

  untrackWorkout(saveId: string): void {
    this.workoutsBySaveId.delete(saveId);
  }

  /** `summaries` is the result of `query`. Never rejects: a later listing repeats what failed. */
  async collectOrphans(
    { fromMs = -Infinity, toMs = Infinity, limit }: WorkoutQuery,
    summaries: readonly WorkoutSummary[],
    permissions: GrantedPermissions,
  ): Promise<void> {
    // A workout that a new limit hides is not gone.
    if (permissions.isHistoryLimited !== this.wasHistoryLimited) this.workoutsBySaveId.clear();
    this.wasHistoryLimited = permissions.isHistoryLimited;

    const oldestMs = summaries.at(-1)?.startMs ?? Infinity;
    const coveredFromMs = summaries.length === limit ? oldestMs + 1 : fromMs;
    const listedSaveIds = new Set(summaries.map((summary) => summary.saveId));
    const missingEntries = [...this.workoutsBySaveId].filter(
      ([saveId, { startMs }]) =>
        startMs >= coveredFromMs && startMs <= toMs && !listedSaveIds.has(saveId),
    );
    for (const summary of summaries) {
      if (summary.saveId) this.workoutsBySaveId.set(summary.saveId, summary);
    }
    for (const [saveId, workout] of missingEntries.slice(0, MAX_WORKOUTS_PER_LISTING)) {
      await this.deleteOrphans(saveId, workout).catch(() => undefined);
    }
  }

  /** Confirms that the session is gone, because a listing can miss one that changed meanwhile. */
  private async deleteOrphans(saveId: string, workout: WorkoutSummary): Promise<void> {
    const { client, packageName } = this.context;
    const range = { startMs: workout.startMs, endMs: workout.endMs + 1 };
    for await (const { records } of client.readPages('ExerciseSession', range, packageName)) {
      if (records.some(({ metadata }) => parseSaveId(metadata.clientRecordId) === saveId)) return;
    }
    const permissions = await client.getPermissions();
    if (permissions.isHistoryLimited !== this.wasHistoryLimited) return;
    await deleteSamples(this.context, permissions, [workout]);
    this.untrackWorkout(saveId);
  }
}
