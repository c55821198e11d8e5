import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { fitSportDistances, hasSportDistances } from '@/workout/series/sportDistances';

/** Where the sports' samples make up a distance that has changed, they change with it. */
export function* followSportDistances(
  before: WorkoutContent,
  edited: WorkoutContent,
): Task<WorkoutContent> {
  const isChanged =
    edited.series.distance !== before.series.distance ||
    edited.totals.distance !== before.totals.distance;
  return isChanged && [before, edited].some(hasSportDistances)
    ? yield* fitSportDistances(edited)
    : edited;
}
