import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getDistanceInRange, type DistanceTrack } from '@/workout/series/distanceTrack';
import { measureSegments, type WorkoutSegment } from './segments';

const LAP_TIME_TOLERANCE_MS = 5000;

/** Many devices write one lap for a workout in which the lap button was never pressed. */
function isWholeWorkoutOneLap(content: WorkoutContent): boolean {
  const { laps, pauses } = content;
  if (laps.length !== 1) return false;
  return getActiveMs(content) - getActiveMs({ ...laps[0], pauses }) <= LAP_TIME_TOLERANCE_MS;
}

/** A lap without a stored distance takes it from `track`. */
export function* computeLaps(
  content: WorkoutContent,
  track: DistanceTrack | null,
  format: DisplayFormat,
): Task<WorkoutSegment[]> {
  if (isWholeWorkoutOneLap(content)) return [];
  const boundsList = content.laps.map((lap, index) => ({
    ...lap,
    label: String(index + 1),
    distanceM: lap.distanceM ?? (track && getDistanceInRange(track, lap)),
  }));
  return yield* measureSegments(boundsList, content, format);
}
