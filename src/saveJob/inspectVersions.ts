import type { WorkoutSummary } from '@/workout/model/workout';
import { readStoredRecords } from '@/workout/store/groupCalls';
import type { HealthStore } from '@/workout/store/healthStore';
import { requireAccess } from './checkAccess';
import type { JobRecord, WorkoutVersion } from './journal/journalEntry';
import type { PartTotals } from './outputTotals';
import { SaveJobError } from './SaveJobError';
import type { StoreServices } from './saveServices';
import { getCompleteness, type Completeness } from './verifyWorkout';
import { findWorkouts, type WorkoutRef } from './workoutRef';

export type Inspection = { version: WorkoutVersion } & (
  { state: 'missing'; summary?: undefined } | { state: Completeness; summary: WorkoutSummary }
);

/** Like `findWorkouts`, but rejects when a change of access since `job` began may hide one. */
export async function findJobWorkouts(
  store: HealthStore,
  job: JobRecord,
  refs: readonly WorkoutRef[],
): Promise<Map<string, WorkoutSummary>> {
  const summariesByKey = await findWorkouts(store, refs);
  const missingRefs = refs.filter(({ key }) => !summariesByKey.has(key));
  if (missingRefs.length === 0) return summariesByKey;

  // The check follows the query, because HealthKit answers one that lost its access with no data.
  const { isHistoryLimited } = await requireAccess(store);
  if (isHistoryLimited && !job.isHistoryLimited) {
    const toMs = Math.min(...missingRefs.map((ref) => ref.startMs));
    if ((await store.listWorkouts({ toMs, limit: 1 })).length === 0) {
      throw new SaveJobError(
        'accessDenied',
        `The readable history may start after workout ${missingRefs[0].key}`,
      );
    }
  }
  return summariesByKey;
}

/** Reads each of `versions` from the store, and compares it with its counts and any totals. */
export async function inspectVersions(
  { healthStore, yieldControl }: StoreServices,
  job: JobRecord,
  versions: readonly WorkoutVersion[],
  totalsByVersion: readonly PartTotals[] = [],
): Promise<Inspection[]> {
  const summariesByKey = await findJobWorkouts(healthStore, job, versions);
  const countedSummaries = versions
    .filter(({ partCounts }) => partCounts)
    .flatMap(({ key }) => summariesByKey.get(key) ?? []);
  const records = await readStoredRecords(healthStore, countedSummaries, yieldControl);
  const inspectVersion = async (version: WorkoutVersion): Promise<Inspection> => {
    const summary = summariesByKey.get(version.key);
    if (!summary) return { version, state: 'missing' };
    if (!version.partCounts) return { version, summary, state: 'partial' };
    const record = records[countedSummaries.indexOf(summary)];
    const totals = totalsByVersion.at(versions.indexOf(version));
    const state = await getCompleteness(healthStore, record, version.partCounts, totals);
    return { version, summary: record.summary, state };
  };

  const inspections: Inspection[] = [];
  for (const version of versions) inspections.push(await inspectVersion(version));
  return inspections;
}
