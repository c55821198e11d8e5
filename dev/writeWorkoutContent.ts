import { writeWorkoutGroup } from '@/saveJob/writeWorkoutGroup';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';

export async function writeWorkoutContent(
  store: HealthStore,
  saveId: string,
  content: WorkoutContent,
): Promise<string> {
  const [id] = await writeWorkoutGroup(store, [{ saveId, content }]);
  return id;
}
