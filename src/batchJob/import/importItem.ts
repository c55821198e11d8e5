import { z } from 'zod';
import { WORKOUT_SOURCE_SCHEMA } from '@/formats/archives/workoutSource';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import { WORKOUT_LABEL_SCHEMA } from '../workoutLabel';

const ENTERED_VALUES_SCHEMA = z
  .object({ activityType: z.enum(ACTIVITY_TYPES), startMs: z.number(), durationMs: z.number() })
  .partial();

/** What a file does not state, and the athlete has entered in the review. */
export type EnteredValues = z.infer<typeof ENTERED_VALUES_SCHEMA>;

export const IMPORT_ITEM_SCHEMA = z.object({
  kind: z.literal('import'),
  workout: WORKOUT_LABEL_SCHEMA,
  source: WORKOUT_SOURCE_SCHEMA,
  enteredValues: ENTERED_VALUES_SCHEMA,
  /** The stored workout that the file completes. Null for a new workout. */
  workoutId: z.string().nullable(),
  /** True when the review found that the recording of that workout stopped early. */
  isCutShort: z.boolean().optional(),
});

export type ImportItem = z.infer<typeof IMPORT_ITEM_SCHEMA>;
