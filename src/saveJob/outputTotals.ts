import { z } from 'zod';
import { parseStoredJson } from '@/utils/storedJson';
import type { WorkoutContent } from '@/workout/model/workout';
import { listParts, measureWorkoutPart, WORKOUT_PARTS } from '@/workout/model/workoutParts';
import type { JobRecord } from './journal/journalEntry';
import type { StoreServices } from './saveServices';

// A postponed read-back compares these totals before it deletes an original. They are health
// values, so they are kept with the job's snapshots and not in the journal.

const PART_TOTALS_SCHEMA = z.partialRecord(z.enum(WORKOUT_PARTS), z.number());

export type PartTotals = z.infer<typeof PART_TOTALS_SCHEMA>;

function isReplacement({ outputs, originals }: JobRecord): boolean {
  return outputs.length > 0 && originals.length > 0;
}

function getTotalsPath({ jobId }: JobRecord): string {
  return `${jobId}/totals.json`;
}

function getPartTotals(content: WorkoutContent): PartTotals {
  return Object.fromEntries(
    listParts(content).map((part) => [part, measureWorkoutPart(content, part).total]),
  );
}

export async function writeOutputTotals(
  { snapshotFiles }: StoreServices,
  job: JobRecord,
  outputs: readonly WorkoutContent[],
): Promise<void> {
  if (!isReplacement(job)) return;
  await snapshotFiles.writeFile(getTotalsPath(job), JSON.stringify(outputs.map(getPartTotals)));
}

/** Resolves the totals in the order of `job.outputs`, or null if their file cannot be read. */
export async function readOutputTotals(
  { snapshotFiles }: StoreServices,
  job: JobRecord,
): Promise<PartTotals[] | null> {
  if (!isReplacement(job)) return [];
  const text = await snapshotFiles.readFile(getTotalsPath(job)).catch(() => null);
  return parseStoredJson(text, z.array(PART_TOTALS_SCHEMA));
}
