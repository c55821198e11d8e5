import { z } from 'zod';
import { JOB_ID_SCHEMA } from '@/saveJob/journal/journalEntry';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { TrackFormat } from '@/types/services';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { WorkoutSummary } from '@/workout/model/workout';
import { IMPORT_ITEM_SCHEMA } from './import/importItem';
import { createWorkoutLabel, WORKOUT_LABEL_SCHEMA } from './workoutLabel';

const STORED_ITEM_SCHEMA = z.object({
  workout: WORKOUT_LABEL_SCHEMA,
  workoutId: z.string(),
  workoutKey: z.string(),
});

const EDIT_SCHEMA = z
  .object({
    activityType: z.enum(ACTIVITY_TYPES),
    offsetDays: z.int(),
    offsetMs: z.int(),
    timeZone: z.string(),
  })
  .partial();

const EDIT_ITEM_SCHEMA = STORED_ITEM_SCHEMA.extend({ kind: z.literal('edit'), edit: EDIT_SCHEMA });

export const BATCH_ITEM_SCHEMA = z.discriminatedUnion('kind', [
  IMPORT_ITEM_SCHEMA,
  EDIT_ITEM_SCHEMA,
  STORED_ITEM_SCHEMA.extend({ kind: z.literal('delete') }),
  STORED_ITEM_SCHEMA.extend({ kind: z.literal('export'), format: z.enum(['fit', 'gpx', 'tcx']) }),
  STORED_ITEM_SCHEMA.extend({ kind: z.literal('backup') }),
  // The workouts that were saved together have one job, which the first of their items undoes.
  z.object({ kind: z.literal('undo'), workout: WORKOUT_LABEL_SCHEMA, jobId: JOB_ID_SCHEMA }),
]);

/** One workout of a batch. It says where the samples are, and holds none. */
export type BatchItem = z.infer<typeof BATCH_ITEM_SCHEMA>;

export type BatchKind = BatchItem['kind'];

/** A field that is absent stays as it is. `offsetDays` and `offsetMs` move the start. */
export type WorkoutEdit = z.infer<typeof EDIT_SCHEMA>;

export type ExportItem = Extract<BatchItem, { kind: 'export' | 'backup' }>;

/** What can be done to workouts that are in the store. */
export type SelectionAction =
  | { kind: 'edit'; edit: WorkoutEdit }
  | { kind: 'export'; format: TrackFormat }
  | { kind: 'delete' }
  | { kind: 'backup' };

export function createSelectionItem(summary: WorkoutSummary, action: SelectionAction): BatchItem {
  const workout = createWorkoutLabel(summary);
  return { ...action, workout, workoutId: summary.id, workoutKey: getWorkoutKey(summary) };
}

export function isExportKind(kind: BatchKind): kind is ExportItem['kind'] {
  return kind === 'export' || kind === 'backup';
}
