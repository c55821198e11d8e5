import { z } from 'zod';
import { WORKOUT_LABEL_SCHEMA } from '../workoutLabel';

export const IMPORT_ITEM_SCHEMA = z.object({
  kind: z.literal('import'),
  workout: WORKOUT_LABEL_SCHEMA,
  /** A file in the directory of the batch. */
  fileName: z.string(),
  /** Among the workouts of that file. */
  trackIndex: z.int(),
});

export type ImportItem = z.infer<typeof IMPORT_ITEM_SCHEMA>;
