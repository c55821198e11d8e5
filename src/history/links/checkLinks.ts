import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import type { JournalServices } from '@/saveJob/saveServices';
import {
  createWorkoutRef,
  findWorkouts,
  getWorkoutKey,
  listKeys,
  type WorkoutRef,
} from '@/saveJob/workoutRef';
import { filterInBatches, forEachInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import type { ReplacementLink, ReplacementLinkTable } from './ReplacementLinkTable';

/** A workout that starts at or after its bound, and that the store does not list, is deleted. */
interface ReadableBounds {
  ownFromMs: number;
  foreignFromMs: number;
}

/**
 * HealthKit hides a denied read, and neither store says where a limited history starts. Another
 * app's workout that the store still lists proves that reading is allowed from its start on.
 */
async function readBounds(
  store: HealthStore,
  oldestForeignSummary: WorkoutSummary | undefined,
): Promise<ReadableBounds> {
  const { state, isHistoryLimited } = await store.getAccessStatus();
  if (state !== 'granted') return { ownFromMs: Infinity, foreignFromMs: Infinity };
  if (!isHistoryLimited && store.capabilities.platform !== 'healthKit') {
    return { ownFromMs: -Infinity, foreignFromMs: -Infinity };
  }
  const ref = oldestForeignSummary && createWorkoutRef(oldestForeignSummary);
  const isListed = ref !== undefined && (await findWorkouts(store, [ref])).has(ref.key);
  if (!isHistoryLimited) {
    return { ownFromMs: -Infinity, foreignFromMs: isListed ? -Infinity : Infinity };
  }
  const fromMs = isListed ? ref.startMs : Infinity;
  return { ownFromMs: fromMs, foreignFromMs: fromMs };
}

/**
 * Brings the links in line with what the athlete has deleted in the health app. `summaries`, the
 * loaded history, only selects the links to check, so that a history which agrees costs no query.
 * The caller must hold the job lock.
 */
export async function checkLinks(
  { healthStore, journal, yieldControl }: JournalServices,
  links: ReplacementLinkTable,
  summaries: readonly WorkoutSummary[],
): Promise<void> {
  const listedKeys = new Set<string>();
  await runTask(
    forEachInBatches(summaries, (summary) => listedKeys.add(getWorkoutKey(summary))),
    yieldControl,
  );
  const listSavedCopies = ({ copies }: ReplacementLink): WorkoutRef[] =>
    copies.filter(({ key }) => journal.savedWorkouts.getValue(key));
  const isOutdated = (link: ReplacementLink): boolean =>
    link.removedAtMs === null
      ? [link.original, ...listSavedCopies(link)].some(({ key }) => !listedKeys.has(key))
      : listedKeys.has(link.original.key);
  const outdatedLinks = await runTask(
    filterInBatches(links.listValues(), isOutdated),
    yieldControl,
  );
  if (outdatedLinks.length === 0) return;

  const oldestForeign = summaries.filter((summary) => !isOwnWorkout(healthStore, summary)).at(-1);
  const initialBounds = await readBounds(healthStore, oldestForeign);
  const checkedLinks = outdatedLinks.filter(
    ({ original }) =>
      listedKeys.has(original.key) || original.startMs >= initialBounds.foreignFromMs,
  );
  const refs = checkedLinks.flatMap((link) => [link.original, ...listSavedCopies(link)]);
  const summariesByKey = await findWorkouts(healthStore, refs);
  // Access can have changed during the queries.
  const { ownFromMs, foreignFromMs } = await readBounds(healthStore, oldestForeign);
  const isDeleted = ({ key, startMs }: WorkoutRef, readableFromMs: number): boolean =>
    !summariesByKey.has(key) && startMs >= readableFromMs;

  for (const link of checkedLinks) {
    const { original, removedAtMs } = link;
    if (removedAtMs === null && isDeleted(original, foreignFromMs)) {
      await links.markRemoved(original.key);
    } else if (removedAtMs !== null && summariesByKey.has(original.key)) {
      await links.setValue(original.key, { ...link, removedAtMs: null });
    }
    const deletedKeys = listKeys(
      listSavedCopies(link).filter((copy) => isDeleted(copy, ownFromMs)),
    );
    await journal.savedWorkouts.deleteValues(deletedKeys);
    await links.recordDeletedCopies(deletedKeys);
  }
}
