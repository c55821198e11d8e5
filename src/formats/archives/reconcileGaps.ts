import { filterInBatches, mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { fixSection } from '@/workout/edits/fixSection';
import type { WorkoutContent } from '@/workout/model/workout';
import { listLongGaps } from '@/workout/route/longGaps';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import { setSamples } from '@/workout/series/contentSeries';
import { sumSamples } from '@/workout/series/samples';
import { MAX_CONTINUOUS_DISTANCE_M } from '../normalize/detectPauses';
import { isNear } from './listedWorkout';

/** Each takes two binary searches. */
const PAUSE_BATCH_SIZE = 200;

/** Makes the pauses in which the athlete moved count, with their straight lines, if that gives `listedM`. */
function* countSignalLosses(content: WorkoutContent, listedM: number): Task<WorkoutContent> {
  const { route, pauses, series, totals } = content;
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
  const distance = (totals.distance ?? 0) + (yield* sumSamples(losses));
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

/** Makes the route's long gaps pauses, if the rest of its distance is `listedM`. */
function* pauseLongGaps(content: WorkoutContent, listedM: number): Task<WorkoutContent> {
  let paused = content;
  for (const gap of yield* listLongGaps(content))
    paused = (yield* fixSection(paused, gap, { method: 'pause' }))?.content ?? paused;
  return isNear(listedM, paused.totals.distance ?? 0) ? paused : content;
}

/**
 * In a file, a loss of signal and a pause with travel look alike. The service's distance `listedM`
 * can tell which of them a gap was.
 */
export function* reconcileGaps(content: WorkoutContent, listedM: number): Task<WorkoutContent> {
  const recordedM = content.totals.distance ?? 0;
  if (content.route.length === 0 || listedM === 0 || isNear(listedM, recordedM)) return content;
  return listedM > recordedM
    ? yield* countSignalLosses(content, listedM)
    : yield* pauseLongGaps(content, listedM);
}
