import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { WorkoutLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { measureSegments, type WorkoutSegment } from './segments';

/** A shorter lap is the time between the last automatic lap and Stop, or a double press. */
const MIN_WHOLE_LAP_MS = 10_000;
const MAX_REST_DISTANCE_M = 10;

/**
 * Numbers `laps`, and gives one without a stored distance that of `distanceCurve`. A rest has no
 * number, distance or pace.
 */
export function* measureLaps(
  laps: readonly WorkoutLap[],
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  const isMeasured = distanceCurve.resolution !== 'none';
  let lapNumber = 0;
  const boundsList = yield* mapInBatches(laps, (lap) => {
    const { startMs, endMs } = lap;
    if (lap.kind === 'rest')
      return { startMs, endMs, label: 'Rest', distanceM: null, isRest: true };
    lapNumber += 1;
    return {
      startMs,
      endMs,
      label: String(lapNumber),
      distanceM: lap.distanceM ?? (isMeasured ? getAmountInRange(distanceCurve, lap) : null),
      isRemainder: endMs - startMs < MIN_WHOLE_LAP_MS,
    };
  });
  return yield* measureSegments(boundsList, content, format);
}

/** Returns the rests that the device marked, except those through which the athlete kept moving. */
export function listStandingRests(
  { laps }: WorkoutContent,
  distanceCurve: TotalCurve,
): Task<TimeRange[]> {
  return filterInBatches(
    laps,
    (lap) => lap.kind === 'rest' && getAmountInRange(distanceCurve, lap) <= MAX_REST_DISTANCE_M,
  );
}
