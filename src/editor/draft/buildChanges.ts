import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { Task } from '@/utils/task';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from './draft';
import { addManualSeries } from './manualStats';

/** Returns the workouts that saving `draft` writes (two after a split) and those it replaces. */
export function* buildChanges(
  draft: DraftWorkout,
  capabilities: StoreCapabilities,
): Task<WorkoutChanges> {
  const { secondPart, originals } = draft;
  const content = yield* addManualSeries(draft, capabilities);
  return { outputs: secondPart ? [content, secondPart] : [content], originals };
}
