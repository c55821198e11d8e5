import type { DraftWorkout, EditContext } from '@/types/draft';
import type { WorkoutChanges } from '@/types/saveJob';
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
