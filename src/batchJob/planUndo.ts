import { groupBatchJobs } from '@/saveJob/batchRestorePoints';
import type { FinishedEntry, WorkoutVersion } from '@/saveJob/journal/journalEntry';
import { listSuccessors } from '@/saveJob/journal/successors';
import type { SaveServices } from '@/saveJob/saveServices';
import { getSnapshotName, readSnapshotSummary } from '@/saveJob/snapshots';
import { getWorkoutKey, listKeys } from '@/saveJob/workoutRef';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { BatchItem } from './batchItem';
import type { BatchServices } from './batchServices';
import { createWorkoutLabel, type WorkoutLabel } from './workoutLabel';

export interface UndoPlan {
  items: BatchItem[];
  /** The workouts that were changed again since the batch. They stay as they are. */
  editedWorkouts: WorkoutLabel[];
}

/** The journal has only the times of a workout. */
function createTimesLabel({ startMs, endMs }: WorkoutVersion): WorkoutLabel {
  const durationSec = (endMs - startMs) / 1000;
  return {
    activityType: 'other',
    startMs,
    timeZone: null,
    title: null,
    durationSec,
    distanceM: null,
  };
}

function readOriginalLabel(
  services: SaveServices,
  job: FinishedEntry,
  key: string,
): Promise<WorkoutLabel> {
  const index = listKeys(job.originals).indexOf(key);
  return readSnapshotSummary(services, getSnapshotName(job.jobId, index)).then(
    createWorkoutLabel,
    () => createTimesLabel(job.originals[index]),
  );
}

/** Adds a job that replaced or deleted workouts. It is undone whole or not at all. */
async function addChangedWorkouts(
  services: SaveServices,
  plan: UndoPlan,
  job: FinishedEntry,
): Promise<void> {
  const isEdited = listSuccessors(services.journal, job).length > 0;
  for (const { key } of job.originals) {
    const workout = await readOriginalLabel(services, job, key);
    if (isEdited) plan.editedWorkouts.push(workout);
    else plan.items.push({ kind: 'undo', workout, jobId: job.jobId });
  }
}

/** Adds a job that wrote new workouts. One that has been deleted since needs no undoing. */
async function addNewWorkouts(
  services: SaveServices,
  plan: UndoPlan,
  job: FinishedEntry,
  summariesByKey: ReadonlyMap<string, WorkoutSummary>,
): Promise<void> {
  const successors = listSuccessors(services.journal, job);
  for (const output of job.outputs) {
    const successor = successors.find(({ originals }) => listKeys(originals).includes(output.key));
    if (!successor) {
      const workout = createWorkoutLabel(
        summariesByKey.get(output.key) ?? createTimesLabel(output),
      );
      plan.items.push({ kind: 'undo', workout, jobId: job.jobId });
    } else if (successor.outputs.length > 0) {
      plan.editedWorkouts.push(await readOriginalLabel(services, successor, output.key));
    }
  }
}

/** Plans the batch that undoes batch `batchId`. `summaries`, the loaded history, only gives labels. */
export function planUndo(
  { runner, saveServices }: BatchServices,
  batchId: string,
  summaries: readonly WorkoutSummary[],
): Promise<UndoPlan> {
  return runner.runExclusively(async () => {
    const summariesByKey = new Map(summaries.map((summary) => [getWorkoutKey(summary), summary]));
    const plan: UndoPlan = { items: [], editedWorkouts: [] };
    for (const job of (await groupBatchJobs(saveServices)).get(batchId) ?? []) {
      if (job.originals.length > 0) await addChangedWorkouts(saveServices, plan, job);
      else await addNewWorkouts(saveServices, plan, job, summariesByKey);
      await saveServices.yieldControl();
    }
    return plan;
  });
}
