import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { DraftWorkout, EditContext } from './draft';
import { addManualSeries } from './manualStats';

/** Returns the workouts that saving `draft` writes (two after a split) and those it replaces. */
export async function buildChanges(
  draft: DraftWorkout,
  context: EditContext,
): Promise<WorkoutChanges> {
  const { secondPart, originals } = draft;
  const content = await addManualSeries(draft, context);
  return { outputs: secondPart ? [content, secondPart] : [content], originals };
}
