import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import { isLapOrRest, isPoolLength, type WorkoutLap } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { measureSegments, type WorkoutSegment } from './segments';

const LAP_TIME_TOLERANCE_MS = 5000;

/** Many devices write one lap for a workout in which the lap button was never pressed. */
function isWholeWorkoutOneLap(laps: readonly WorkoutLap[], content: WorkoutContent): boolean {
  const { pauses } = content;
  if (laps.length !== 1) return false;
  return getActiveMs(content) - getActiveMs({ ...laps[0], pauses }) <= LAP_TIME_TOLERANCE_MS;
}

/** A lap without a stored distance takes it from `distanceCurve`. */
export function* computeLaps(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  const laps = content.laps.filter(content.laps.some(isLapOrRest) ? isLapOrRest : isPoolLength);
  if (isWholeWorkoutOneLap(laps, content)) return [];
  const isMeasured = distanceCurve.resolution !== 'none';
  const boundsList = laps.map((lap, index) => ({
    ...lap,
    label: String(index + 1),
    distanceM: lap.distanceM ?? (isMeasured ? getAmountInRange(distanceCurve, lap) : null),
  }));
  return yield* measureSegments(boundsList, content, format);
}
