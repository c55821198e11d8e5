import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { AccessCheck } from './checkAccess';
import { findJobWorkouts, inspectVersions } from './inspectVersions';
import { listResultVersions, type JobRecord, type WorkoutVersion } from './journal/journalEntry';
import { isOwnWorkout } from './ownWorkouts';
import { readOriginals } from './readOriginals';
import type { WorkoutChanges } from './saveJob';
import { SaveJobError } from './SaveJobError';
import type { SaveServices } from './saveServices';
import { getSnapshotName, readSnapshot } from './snapshots';

export interface SavePlan extends WorkoutChanges {
  restoration?: {
    jobId: string;
    /** For each output, the workout that it brings back. */
    previousVersions: readonly WorkoutVersion[];
    /** Workouts that belong to the result and are in the store already. */
    existingSummaries: readonly WorkoutSummary[];
  };
}

/** A name or note is not an edit, so a restore keeps the current one where a workout has one. */
function keepCurrentTexts(
  outputs: readonly WorkoutContent[],
  originals: readonly WorkoutRecord[],
): WorkoutContent[] {
  const selectText = (output: WorkoutContent, field: 'title' | 'notes'): string | null => {
    const currentText = originals.find(({ content }) => content[field])?.content[field] ?? null;
    // The parts of a joined workout had texts of their own.
    return outputs.length > 1 ? (output[field] ?? currentText) : (currentText ?? output[field]);
  };
  return outputs.map((output) => ({
    ...output,
    title: selectText(output, 'title'),
    notes: selectText(output, 'notes'),
  }));
}

/** Plans the inverse of `job`: write back its missing originals, and remove its results. */
export async function planRestore(
  services: SaveServices,
  job: JobRecord,
  checkAccess: AccessCheck,
): Promise<SavePlan> {
  const { jobId } = job;
  const results = listResultVersions(job);
  const summariesByKey = await findJobWorkouts(services.healthStore, job, results);
  const removedSummaries = results.flatMap(({ key }) => summariesByKey.get(key) ?? []);
  const outputs: WorkoutContent[] = [];
  const previousVersions: WorkoutVersion[] = [];
  const existingSummaries: WorkoutSummary[] = [];

  const inspections = await inspectVersions(services, job, job.originals);
  for (const [index, { version, state, summary }] of inspections.entries()) {
    if (summary && (state === 'whole' || !isOwnWorkout(services.healthStore, summary))) {
      existingSummaries.push(summary);
      continue;
    }
    // An original whose delete was interrupted lacks samples, so its snapshot replaces it.
    if (summary) removedSummaries.push(summary);
    const snapshotName = getSnapshotName(jobId, index);
    const content = await readSnapshot(services, snapshotName).catch((cause: unknown) => {
      const message = `Reading snapshot ${snapshotName} failed`;
      throw new SaveJobError('snapshotDamaged', message, { cause });
    });
    outputs.push(content);
    previousVersions.push(version);
  }

  const originals = await readOriginals(services, removedSummaries, checkAccess);
  return {
    outputs: keepCurrentTexts(outputs, originals),
    originals,
    restoration: { jobId, previousVersions, existingSummaries },
  };
}
