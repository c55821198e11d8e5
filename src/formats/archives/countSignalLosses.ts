import { filterInBatches, mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import { setSamples } from '@/workout/series/contentSeries';
import { sumSamples } from '@/workout/series/samples';
import { MAX_CONTINUOUS_DISTANCE_M } from '../normalize/detectPauses';
import { isNear } from './listedWorkout';

/** Each takes two binary searches. */
const PAUSE_BATCH_SIZE = 200;

/**
 * In a file, a long loss of signal looks like a pause. If the service's distance `listedM` includes
 * the pauses in which the athlete moved, this makes their time and their straight line count.
 */
export function* countSignalLosses(content: WorkoutContent, listedM: number): Task<WorkoutContent> {
  const { route, pauses, series, totals } = content;
  const recordedM = totals.distance ?? 0;
  if (route.length === 0 || isNear(listedM, recordedM)) return content;
  const steps = yield* mapInBatches(
    pauses,
    ({ startMs, endMs }) => ({
      startMs,
      endMs,
      value: getDistanceM(getPositionAtTime(route, startMs), getPositionAtTime(route, endMs)),
    }),
    PAUSE_BATCH_SIZE,
  );
  const isSignalLoss = (index: number): boolean => steps[index].value > MAX_CONTINUOUS_DISTANCE_M;
  const losses = yield* filterInBatches(steps, (_, index) => isSignalLoss(index));
  const distance = recordedM + (yield* sumSamples(losses));
  if (!isNear(listedM, distance)) return content;

  const counted = {
    ...content,
    pauses: yield* filterInBatches(pauses, (_, index) => !isSignalLoss(index)),
    totals: { ...totals, distance },
  };
  if (!series.distance) return counted;
  return setSamples(
    counted,
    'distance',
    yield* mergeSorted(series.distance.samples, losses, compareRanges),
  );
}
