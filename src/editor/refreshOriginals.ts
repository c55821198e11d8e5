import type { YieldControl } from '@/types/time';
import type { WorkoutPart, WorkoutRecord } from '@/workout/model/workout';
import { measureWorkoutPart, WORKOUT_PARTS } from '@/workout/model/workoutParts';
import type { HealthStore } from '@/workout/store/healthStore';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import type { DraftController } from './form/DraftController';

/** Revoked access makes a read smaller, and the earlier one is then the better basis for a copy. */
function hasMoreData(record: WorkoutRecord, earlier: WorkoutRecord): boolean {
  const getGrowth = (part: WorkoutPart): number => {
    const [size, earlierSize] = [record, earlier].map(({ content }) =>
      measureWorkoutPart(content, part),
    );
    const readability =
      Number(part in earlier.unreadableParts) - Number(part in record.unreadableParts);
    return (
      size.itemCount - earlierSize.itemCount ||
      readability ||
      Math.abs(size.total - earlierSize.total)
    );
  };
  const growths = WORKOUT_PARTS.map(getGrowth);
  return growths.some((growth) => growth > 0) && growths.every((growth) => growth >= 0);
}

/** Reads each original again, and replays the commands on one that has gained data. */
export async function refreshOriginals(
  controller: DraftController,
  store: HealthStore,
  yieldControl: YieldControl,
): Promise<void> {
  for (const original of controller.getState().history.draft.originals) {
    const record = await readWorkoutRecord(store, original.summary.id, yieldControl);
    if (hasMoreData(record, original)) await controller.replaceOriginal(record);
  }
}
