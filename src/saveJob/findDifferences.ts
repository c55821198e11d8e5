import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { WorkoutContent, WorkoutPart } from '@/workout/model/workout';
import { measureWorkoutPart, WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { isSameTotal } from '@/workout/series/isSameTotal';

/** A sum does not depend on the order in which the store returns simultaneous samples. */
function* sumValues({ route, series }: WorkoutContent, part: WorkoutPart): Task<number> {
  let sum = 0;
  if (part === 'route') {
    yield* forEachInBatches(route, ({ lat, lon }) => (sum += Math.abs(lat) + Math.abs(lon)));
  } else if (part !== 'effortScore') {
    yield* forEachInBatches(series[part]?.samples ?? [], ({ value }) => (sum += Math.abs(value)));
  }
  return sum;
}

/** Returns the names of the parts and attributes in which the two differ. */
export function* findDifferences(expected: WorkoutContent, actual: WorkoutContent): Task<string[]> {
  const differences: string[] = (
    ['activityType', 'startMs', 'endMs', 'timeZone', 'pauses', 'summaryStats'] as const
  ).filter((name) => JSON.stringify(expected[name]) !== JSON.stringify(actual[name]));
  if (expected.laps.length !== actual.laps.length) differences.push('laps');

  for (const part of WORKOUT_PARTS) {
    const expectedSize = measureWorkoutPart(expected, part);
    const { itemCount, total } = measureWorkoutPart(actual, part);
    if (itemCount !== expectedSize.itemCount) {
      differences.push(`${part} count: expected ${expectedSize.itemCount}, actual ${itemCount}`);
    } else if (
      !isSameTotal(Math.abs(total), Math.abs(expectedSize.total)) ||
      !isSameTotal(yield* sumValues(expected, part), yield* sumValues(actual, part))
    ) {
      differences.push(part);
    }
  }
  return differences;
}
