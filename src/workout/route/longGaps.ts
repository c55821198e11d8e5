import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';

/** A longer time between two points can be a pause with travel as well as a loss of signal. */
export const MAX_SHORT_GAP_MS = 10 * millisecondsInMinute;

/** Returns the times of over `MAX_SHORT_GAP_MS` between two points that count as active. */
export function* listLongGaps({
  route,
  pauses,
}: Pick<WorkoutContent, 'route' | 'pauses'>): Task<TimeRange[]> {
  const gaps: TimeRange[] = [];
  yield* forEachIndex(route.length - 1, (index) => {
    const startMs = route[index].timeMs;
    const endMs = route[index + 1].timeMs;
    if (endMs - startMs > MAX_SHORT_GAP_MS && getPausedMs(startMs, endMs, pauses) === 0)
      gaps.push({ startMs, endMs });
  });
  return gaps;
}
