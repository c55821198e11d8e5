import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { isLapOrRest, isPoolLength, type WorkoutLap } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { measureSegments, type WorkoutSegment } from './segments';

const LAP_TIME_TOLERANCE_MS = 5000;
/** A shorter lap is the time between the last automatic lap and Stop, or a double press. */
const MIN_WHOLE_LAP_MS = 10_000;
const MAX_REST_DISTANCE_M = 10;

/** Many devices write one lap for a workout in which the lap button was never pressed. */
function isWholeWorkoutOneLap(laps: readonly WorkoutLap[], content: WorkoutContent): boolean {
  const { pauses } = content;
  if (laps.length !== 1) return false;
  return getActiveMs(content) - getActiveMs({ ...laps[0], pauses }) <= LAP_TIME_TOLERANCE_MS;
}

/**
 * A lap without a stored distance takes it from `distanceCurve`. A lap of 0 m among laps with a
 * distance is a rest.
 */
export function* measureLaps(
  laps: readonly WorkoutLap[],
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  if (isWholeWorkoutOneLap(laps, content)) return [];
  const isMeasured = distanceCurve.resolution !== 'none';
  const distancesM = yield* mapInBatches(
    laps,
    (lap) => lap.distanceM ?? (isMeasured ? getAmountInRange(distanceCurve, lap) : null),
  );
  const hasDistance = distancesM.some(Boolean);
  const boundsList = yield* mapInBatches(laps, ({ startMs, endMs, kind }, index) => ({
    startMs,
    endMs,
    label: String(index + 1),
    distanceM: distancesM[index],
    isRest: kind === 'rest' || (hasDistance && distancesM[index] === 0),
    isRemainder: endMs - startMs < MIN_WHOLE_LAP_MS,
  }));
  return yield* measureSegments(boundsList, content, format);
}

/** Returns the laps and rests, or without any the pool lengths. */
export function computeLaps(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  const laps = content.laps.filter(content.laps.some(isLapOrRest) ? isLapOrRest : isPoolLength);
  return measureLaps(laps, content, distanceCurve, format);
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
