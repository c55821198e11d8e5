import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRange, getDurationMs, hasDuration } from '@/utils/timeRanges';
import { getActiveMs } from '@/workout/model/timeline';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import type { ImportedTrack } from '../track';
import { isNear, toWorkoutContent, type ListedWorkout } from './listedWorkout';

/** A start without seconds is exact only if the file starts in that minute. */
function getExactStartMs(track: ImportedTrack, row: ListedWorkout): number | null {
  if (row.startMs === null || !row.lacksSeconds) return row.startMs;
  const minuteStartMs = track.startMs - (track.startMs % millisecondsInMinute);
  return row.startMs === minuteStartMs ? track.startMs : null;
}

/**
 * Returns the part of `track` to which the athlete cropped it in the service, or null. A corrected
 * time changes `row` too, so its range counts only if the recording has the row's distance in it.
 */
export function* findCropRange(track: ImportedTrack, row: ListedWorkout): Task<TimeRange | null> {
  const startMs = getExactStartMs(track, row);
  const listedM = row.totals.distance;
  const recordedM = track.totals.distance;
  if (startMs === null || track.timing !== 'real' || !listedM || !recordedM) return null;
  const range = clipRange({ startMs, endMs: startMs + row.elapsedMs }, track);
  // The elapsed time of some rows leaves out the pauses.
  const isWhole =
    isNear(listedM, recordedM) &&
    [getDurationMs(track), getActiveMs(track)].some((timeMs) =>
      isNear(getDurationMs(range), timeMs),
    );
  if (isWhole || !hasDuration(range)) return null;

  const curve = yield* createTotalCurve(toWorkoutContent(track), 'distance');
  return curve.resolution === 'fine' && isNear(listedM, getAmountInRange(curve, range))
    ? range
    : null;
}
