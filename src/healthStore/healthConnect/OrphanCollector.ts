import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { KeyValueStorage } from '@/types/services';
import { StoredTable } from '@/utils/StoredTable';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { TIME_RANGE_SCHEMA } from '@/workout/model/schemas';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { WorkoutQuery } from '@/workout/store/healthStore';
import type { AdapterContext } from './adapterContext';
import { parseSaveId } from './clientRecordIds';
import { deleteSamples } from './deleteWorkout';
import type { GrantedPermissions } from './permissions';

// Each workout takes about 20 calls, so a deleted history would otherwise exhaust the quota.
const MAX_WORKOUTS_PER_LISTING = 5;
const MAX_WORKOUTS_PER_LAUNCH = 25;

/** A limited history starts 30 days before the first grant, so it always has the days since this. */
const ALWAYS_READABLE_MS = 29 * millisecondsInDay;

const SESSION_SCHEMA = TIME_RANGE_SCHEMA.extend({ activityType: z.enum(ACTIVITY_TYPES) });

type TrackedSession = z.infer<typeof SESSION_SCHEMA>;

function ignoreError(): void {}

/**
 * Deleting an exercise in Health Connect leaves its distance, steps and calories, which keep
 * counting. This deletes them for each workout of this app that is deleted. No method rejects: a
 * later listing repeats what failed.
 */
export class OrphanCollector {
  /** The sessions of this app that are not known to be deleted, by save id. */
  private readonly sessions: StoredTable<TrackedSession>;
  private attemptCount = 0;

  constructor(
    private readonly context: AdapterContext,
    storage: KeyValueStorage,
  ) {
    this.sessions = new StoredTable(
      { storage, yieldControl: context.yieldControl },
      { name: 'lapwright.ownSessions', version: 1, schema: SESSION_SCHEMA },
    );
  }

  async trackWorkout(
    saveId: string,
    { startMs, endMs, activityType }: TrackedSession,
  ): Promise<void> {
    if (this.sessions.getValue(saveId)) return;
    await this.sessions.setValue(saveId, { startMs, endMs, activityType }).catch(ignoreError);
  }

  untrackWorkouts(saveIds: readonly string[]): Promise<void> {
    return this.sessions.deleteValues(saveIds).catch(ignoreError);
  }

  /** `summaries` is the result of `query`. */
  async collectOrphans(
    { fromMs = -Infinity, toMs = Infinity, limit }: WorkoutQuery,
    summaries: readonly WorkoutSummary[],
    permissions: GrantedPermissions,
  ): Promise<void> {
    await this.sessions.loadRows().catch(ignoreError);
    for (const summary of summaries) {
      if (summary.saveId) await this.trackWorkout(summary.saveId, summary);
    }

    const oldestMs = summaries.at(-1)?.startMs ?? Infinity;
    const coveredFromMs = Math.max(
      summaries.length === limit ? oldestMs + 1 : fromMs,
      this.getReadableFromMs(permissions),
    );
    const listedSaveIds = new Set(summaries.map((summary) => summary.saveId));
    const missingEntries = [...this.sessions.getRows()].filter(
      ([saveId, { startMs }]) =>
        startMs >= coveredFromMs && startMs <= toMs && !listedSaveIds.has(saveId),
    );
    for (const [saveId, session] of missingEntries.slice(0, MAX_WORKOUTS_PER_LISTING)) {
      if (this.attemptCount === MAX_WORKOUTS_PER_LAUNCH) return;
      this.attemptCount += 1;
      await this.deleteOrphans(saveId, session).catch(ignoreError);
    }
  }

  /** An earlier session that is not listed may be hidden rather than deleted. */
  private getReadableFromMs({ isHistoryLimited }: GrantedPermissions): number {
    return isHistoryLimited ? this.context.getNowMs() - ALWAYS_READABLE_MS : -Infinity;
  }

  /** Confirms that the session is deleted, because a listing can miss one that changed meanwhile. */
  private async deleteOrphans(saveId: string, session: TrackedSession): Promise<void> {
    const { client, packageName } = this.context;
    const range = { startMs: session.startMs, endMs: session.endMs + 1 };
    for await (const { records } of client.readPages('ExerciseSession', range, packageName)) {
      if (records.some(({ metadata }) => parseSaveId(metadata.clientRecordId) === saveId)) return;
    }
    const permissions = await client.getPermissions();
    permissions.requireAccess('read', 'ExerciseSession');
    if (session.startMs < this.getReadableFromMs(permissions)) return;
    await deleteSamples(this.context, permissions, [{ ...session, saveId }]);
    await this.untrackWorkouts([saveId]);
  }
}
