import { z } from 'zod';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { WORKOUT_REF_SCHEMA } from '../workoutRef';

/** A job's id names its snapshot directory. */
export const JOB_ID_SCHEMA = z.string().regex(/^[\w-]+$/);
export const ACTION_SCHEMA = z.enum(['save', 'delete', 'restore']);

const PART_SCHEMA = z.enum(WORKOUT_PARTS);
const PART_COUNTS_SCHEMA = z.partialRecord(PART_SCHEMA, z.int());

/** The number of samples or points of each part that a workout has. */
export type PartCounts = z.infer<typeof PART_COUNTS_SCHEMA>;

const VERSION_SCHEMA = WORKOUT_REF_SCHEMA.extend({
  /** What the workout has when it is whole. Null for an output that must never count as whole. */
  partCounts: PART_COUNTS_SCHEMA.nullable(),
  isFixed: z.boolean(),
});

/** One workout that a job writes, removes or depends on. */
export type WorkoutVersion = z.infer<typeof VERSION_SCHEMA>;

const JOB_SCHEMA = z.object({
  jobId: JOB_ID_SCHEMA,
  action: ACTION_SCHEMA,
  batchId: z.string().optional(),
  /** The store's answer when the job began. */
  isHistoryLimited: z.boolean(),
  /** `previousKey` is the key that a restored workout had before. */
  outputs: z.array(
    VERSION_SCHEMA.extend({
      previousKey: z.string().optional(),
      trailingGapMs: z.number().optional(),
    }),
  ),
  /** In the order of the job's snapshots. */
  originals: z.array(VERSION_SCHEMA.extend({ isOwn: z.boolean() })),
  /** For a restore: the job that it undoes, and that job's originals which are still in the store. */
  restoration: z.object({ jobId: JOB_ID_SCHEMA, existing: z.array(VERSION_SCHEMA) }).optional(),
});

export type JobRecord = z.infer<typeof JOB_SCHEMA>;

export const PENDING_ENTRY_SCHEMA = JOB_SCHEMA.extend({
  /** `reporting` has ended without a whole version in the store, and the athlete must be told. */
  step: z.enum(['preparing', 'writing', 'verifying', 'removing', 'reporting']),
});

export type PendingEntry = z.infer<typeof PENDING_ENTRY_SCHEMA>;

export const FINISHED_ENTRY_SCHEMA = JOB_SCHEMA.extend({
  /** Orders the entries, whatever the clock said. */
  sequenceNumber: z.int(),
  finishedAtMs: z.number(),
  /** The start of the period for which the snapshots are kept. */
  retainedFromMs: z.number(),
  /** True when the job ended without a whole version in the store. */
  isIncomplete: z.boolean(),
});

export type FinishedEntry = z.infer<typeof FINISHED_ENTRY_SCHEMA>;

export const SAVED_WORKOUT_SCHEMA = z.object({
  /** The parts that were written. Null if version 1 wrote them. */
  parts: z.array(PART_SCHEMA).nullable(),
  /** See `getTrailingGapMs`. By it, an import recognizes the recording of a truncated file. */
  trailingGapMs: z.number().optional(),
  /** True when the workout replaced another. */
  isFixed: z.boolean(),
});

export type SavedWorkout = z.infer<typeof SAVED_WORKOUT_SCHEMA>;

/** Returns the workouts that the athlete has in place of the originals when the job succeeds. */
export function listResultVersions({ outputs, restoration }: JobRecord): WorkoutVersion[] {
  return [...outputs, ...(restoration?.existing ?? [])];
}

export function listAllVersions(job: JobRecord): WorkoutVersion[] {
  return [...job.originals, ...listResultVersions(job)];
}

/** Returns the outputs that may be incomplete, which the athlete must not see or edit. */
export function listUnverifiedOutputs({ step, outputs }: PendingEntry): WorkoutVersion[] {
  return step === 'writing' || step === 'verifying' ? outputs : [];
}
