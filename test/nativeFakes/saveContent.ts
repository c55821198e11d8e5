import { randomUUID } from 'node:crypto';
import { completeTask } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { writeWorkoutContent } from '@dev/writeWorkoutContent';

interface SavedContent {
  id: string;
  saveId: string;
  /** The content after the store's limits were applied, which a read must return. */
  written: WorkoutContent;
}

/** Writes a workout through the store's own methods, without a save job around them. */
export async function saveContent(
  store: HealthStore,
  content: WorkoutContent,
): Promise<SavedContent> {
  const { content: written } = completeTask(normalizeForStore(content, store.capabilities));
  const saveId = randomUUID();
  return { id: await writeWorkoutContent(store, saveId, written), saveId, written };
}
